import { z } from 'zod';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import { ACTIVITY_IDS } from '@/core/activities/ids';
import type { SessionRecord } from '@/core/schemas/session';
import { getRankingValue, getUnrankedReason, isStandardMode } from '@/core/session/ranking';

import { publicPlayerSchema } from './publicPlayer';

export const LEADERBOARD_ROW_COUNT = 50;
export const LEADERBOARD_PERIODS = ['daily', 'weekly', 'allTime'] as const;
export const LEADERBOARD_SCOPES = ['everyone', 'friends'] as const;
export const RANKED_ACTIVITY_IDS = ACTIVITY_IDS.filter(
  (id) => ACTIVITY_DEFINITIONS[id].standardMode !== null,
);

export const rankedActivitySchema = z.enum(RANKED_ACTIVITY_IDS);

/** A player's result. `targetId` opens a PK against it. */
export const playerRecordSchema = z.object({
  player: publicPlayerSchema,
  value: z.int(),
  targetId: z.string(),
});
export const leaderboardRowSchema = playerRecordSchema.extend({ rank: z.int() });

export type LeaderboardPeriod = (typeof LEADERBOARD_PERIODS)[number];
export type LeaderboardScope = (typeof LEADERBOARD_SCOPES)[number];
export type PlayerRecord = z.infer<typeof playerRecordSchema>;
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;

/** Whether leaderboards and PK take the session. */
export function isCompetitiveSession(session: SessionRecord): boolean {
  return isStandardMode(session) && getUnrankedReason(session) === null;
}

/** Whether the session can stand on a leaderboard and be played against. */
export function isRecordSession(session: SessionRecord): boolean {
  return isCompetitiveSession(session) && getRankingValue(session) > 0;
}
