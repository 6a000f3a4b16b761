import type { ComponentType } from 'react';

import { LeaderboardSegment } from '@/components/leaderboard/LeaderboardSegment';
import { PkSegment } from '@/components/pk/PkSegment';

/** In display order. A segment's label is the translation `compete.segments.<key>`. */
export const COMPETE_SEGMENTS: Record<string, ComponentType> = {
  pk: PkSegment,
  leaderboard: LeaderboardSegment,
};
