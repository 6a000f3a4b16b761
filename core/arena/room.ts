import { z } from 'zod';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import { ACTIVITY_IDS } from '@/core/activities/ids';
import { documentIdSchema } from '@/core/api/endpointDefinition';
import { publicPlayerSchema } from '@/core/competition/publicPlayer';
import { createShortCodeSchema, type ShortCodeFormat } from '@/core/competition/shortCode';
import { TIMED_TARGETS_SEC } from '@/core/schemas/session';

export const ROOM_CODE_FORMAT: ShortCodeFormat = { length: 6, linkPath: 'arena' };
export const MIN_PLAYER_COUNT = 2;
export const MAX_PLAYER_COUNT = 20;
export const ROOM_VISIBILITIES = ['public', 'team', 'private'] as const;
export const ARENA_ACTIVITY_IDS = ACTIVITY_IDS.filter((id) =>
  ACTIVITY_DEFINITIONS[id].modes.includes('timed'),
);
/** Differs between two releases whenever one seed could give them different games. */
export const ARENA_RULES_VERSION = ARENA_ACTIVITY_IDS.reduce(
  (sum, id) => sum + ACTIVITY_DEFINITIONS[id].rulesVersion,
  0,
);

export const roomCodeSchema = createShortCodeSchema(ROOM_CODE_FORMAT);

export const roomOptionsSchema = z.object({
  activity: z.enum(ARENA_ACTIVITY_IDS),
  durationSec: z.literal(TIMED_TARGETS_SEC),
  maxPlayers: z.int().min(MIN_PLAYER_COUNT).max(MAX_PLAYER_COUNT),
  visibility: z.enum(ROOM_VISIBILITIES),
  teamId: documentIdSchema.nullable(),
  rulesVersion: z.int(),
});

const roomBaseSchema = roomOptionsSchema.omit({ teamId: true }).extend({
  code: roomCodeSchema,
  /** `running` includes the countdown and the wait for final counts. */
  state: z.enum(['waiting', 'running', 'finished', 'expired']),
});

/** What a user learns of a room before joining it. */
export const roomSummarySchema = roomBaseSchema.extend({
  playerCount: z.int(),
  /** Null when the host hides from public lists. */
  hostNickname: z.string().nullable(),
});

const participantSchema = z.object({
  /** Null for a deleted account. */
  player: publicPlayerSchema.nullable(),
  /** The count or score, whichever ranks the activity. */
  total: z.int(),
  rank: z.int(),
  isConnected: z.boolean(),
  isFramed: z.boolean(),
  isFinal: z.boolean(),
});

/** What the players of a room see. */
export const roomSchema = roomBaseSchema.extend({
  hostId: z.string(),
  seed: z.int(),
  /** Time since the start on the server's clock: null in the lobby, and negative during the countdown. */
  matchTimeMs: z.number().nullable(),
  /** By rank, then by order of joining. */
  participants: z.array(participantSchema),
  hasRematch: z.boolean(),
});

export const pastMatchSchema = roomBaseSchema.pick({ code: true, activity: true, durationSec: true }).extend({
  startAtMs: z.number(),
  playerCount: z.int(),
  total: z.int(),
  rank: z.int(),
});

export type RoomOptions = z.infer<typeof roomOptionsSchema>;
export type RoomSummary = z.infer<typeof roomSummarySchema>;
export type Participant = z.infer<typeof participantSchema>;
export type Room = z.infer<typeof roomSchema>;
export type PastMatch = z.infer<typeof pastMatchSchema>;
