import { z } from 'zod';

import { playerRecordSchema, rankedActivitySchema } from '@/core/competition/leaderboard';
import { CHALLENGE_CODE_FORMAT, pkMatchSchema, pkTargetSchema, pkTotalsSchema } from '@/core/competition/pk';
import { publicPlayerSchema } from '@/core/competition/publicPlayer';
import { createShortCodeSchema } from '@/core/competition/shortCode';
import { activityIdSchema } from '@/core/schemas/session';

import { documentIdSchema, emptySchema, type EndpointTable } from './endpointDefinition';

const challengeCodeSchema = createShortCodeSchema(CHALLENGE_CODE_FORMAT);

export const PK_ENDPOINTS = {
  getPkOverview: {
    input: emptySchema,
    output: z.object({
      /** Each `targetId` is the challenge's code. */
      challenges: z.array(playerRecordSchema.extend({ activity: activityIdSchema })),
      totals: pkTotalsSchema,
      friendRequestCount: z.int(),
    }),
  },
  getPkOpponents: {
    input: z.object({ activity: rankedActivitySchema }),
    output: z.object({
      ownBest: playerRecordSchema.nullable(),
      friends: z.array(playerRecordSchema),
      nearby: z.array(playerRecordSchema),
    }),
  },
  getPkTarget: { input: z.object({ targetId: z.string() }), output: pkTargetSchema },
  getPkHistory: {
    input: emptySchema,
    output: z.object({ totals: pkTotalsSchema, matches: z.array(pkMatchSchema) }),
  },
  /** Returns the challenge of one of the caller's sessions, which the first call creates. */
  openChallenge: {
    input: z.object({ sessionId: z.uuid() }),
    output: z.object({
      code: challengeCodeSchema,
      friends: z.array(z.object({ player: publicPlayerSchema, isInvited: z.boolean() })),
    }),
  },
  sendChallenge: {
    input: z.object({ code: challengeCodeSchema, friendId: documentIdSchema }),
    output: emptySchema,
  },
  dismissChallenge: { input: z.object({ code: challengeCodeSchema }), output: emptySchema },
} satisfies EndpointTable;
