import { z } from 'zod';

import {
  LEADERBOARD_PERIODS,
  LEADERBOARD_SCOPES,
  leaderboardRowSchema,
  rankedActivitySchema,
} from '@/core/competition/leaderboard';

import { emptySchema, type EndpointTable } from './endpointDefinition';

export const LEADERBOARD_ENDPOINTS = {
  getLeaderboard: {
    input: z.object({
      activity: rankedActivitySchema,
      period: z.enum(LEADERBOARD_PERIODS),
      scope: z.enum(LEADERBOARD_SCOPES),
    }),
    output: z.object({
      rows: z.array(leaderboardRowSchema),
      ownRow: leaderboardRowSchema.nullable(),
      /** Null for the all-time board. */
      endMs: z.number().nullable(),
    }),
  },
  /** Applies the stored profile's `isHidden` to the caller's existing entries. */
  syncBoardVisibility: { input: emptySchema, output: emptySchema },
} satisfies EndpointTable;
