import { z } from 'zod';

import { progressRefusalSchema, progressSchema } from '@/core/arena/progress';
import {
  pastMatchSchema,
  roomCodeSchema,
  roomOptionsSchema,
  roomSchema,
  roomSummarySchema,
} from '@/core/arena/room';

import { emptySchema, type EndpointTable } from './endpointDefinition';

const roomKeySchema = z.object({ code: roomCodeSchema });
const entrySchema = roomKeySchema.extend({ rulesVersion: z.int() });

export const ARENA_ENDPOINTS = {
  listArenaRooms: {
    input: emptySchema,
    output: z.object({ ownRooms: z.array(roomSummarySchema), openRooms: z.array(roomSummarySchema) }),
  },
  getArenaHistory: { input: emptySchema, output: z.object({ matches: z.array(pastMatchSchema) }) },
  /** `room` is null until the caller has joined. */
  getArenaRoom: {
    input: roomKeySchema,
    output: z.object({ summary: roomSummarySchema, room: roomSchema.nullable() }),
  },
  /** A repeated `requestId` returns its open lobby. With other options, the caller leaves that for a new one. */
  createArenaRoom: {
    input: roomOptionsSchema
      .extend({ requestId: z.uuid().optional() })
      .refine(({ visibility, teamId }) => (visibility === 'team') === (teamId !== null), {
        error: 'teamId must be set exactly when visibility is "team".',
      }),
    output: roomKeySchema,
  },
  joinArenaRoom: { input: entrySchema, output: roomKeySchema },
  /** Has no effect once the match has started. */
  leaveArenaRoom: { input: roomKeySchema, output: emptySchema },
  startArenaMatch: { input: roomKeySchema, output: emptySchema },
  /** A refused count is no error, so that its sender still receives the ranking. */
  reportArenaStatus: {
    input: roomKeySchema.extend({ isFramed: z.boolean(), progress: progressSchema.optional() }),
    output: z.object({ room: roomSchema, refusal: progressRefusalSchema.nullable() }),
  },
  /** Joins the rematch of a finished room, which the first member to call creates. */
  joinArenaRematch: { input: entrySchema, output: roomKeySchema },
} satisfies EndpointTable;
