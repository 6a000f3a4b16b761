import { z } from 'zod';

import { FRIEND_ACTIONS, FRIEND_CODE_FORMAT, RELATIONS } from '@/core/competition/friends';
import { publicPlayerSchema } from '@/core/competition/publicPlayer';
import { createShortCodeSchema } from '@/core/competition/shortCode';

import { documentIdSchema, emptySchema, type EndpointTable } from './endpointDefinition';

const codeInputSchema = z.object({ code: createShortCodeSchema(FRIEND_CODE_FORMAT) });
const codeOwnerSchema = z.object({ player: publicPlayerSchema, relation: z.enum(RELATIONS).nullable() });

export const FRIEND_ENDPOINTS = {
  /** The first call creates the caller's friend code. */
  getFriends: {
    input: emptySchema,
    output: z.object({ code: z.string(), players: z.record(z.enum(RELATIONS), z.array(publicPlayerSchema)) }),
  },
  getFriendCodeOwner: { input: codeInputSchema, output: codeOwnerSchema },
  /** A request to someone who has sent one accepts theirs. */
  requestFriend: { input: codeInputSchema, output: codeOwnerSchema },
  updateFriend: {
    input: z.object({ userId: documentIdSchema, action: z.enum(FRIEND_ACTIONS) }),
    output: emptySchema,
  },
} satisfies EndpointTable;
