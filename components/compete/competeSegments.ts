import type { ComponentType } from 'react';

import { ArenaSegment } from '@/components/arena/ArenaSegment';
import { LeaderboardSegment } from '@/components/leaderboard/LeaderboardSegment';
import { PkSegment } from '@/components/pk/PkSegment';
import { TeamsSegment } from '@/components/teams/TeamsSegment';

/** In display order. A segment's label is the translation `compete.segments.<key>`. */
export const COMPETE_SEGMENTS: Record<string, ComponentType> = {
  pk: PkSegment,
  arena: ArenaSegment,
  leaderboard: LeaderboardSegment,
  teams: TeamsSegment,
};
