import { z } from 'zod';

import { ACTIVITY_IDS } from '@/core/activities/ids';

import { profileSchema } from './profile';

export const MAX_SESSION_DURATION_SEC = 4 * 3600;
export const COUNT_TARGET_RANGE = { minimum: 10, maximum: 10_000 } as const;
export const TIMED_TARGETS_SEC = [30, 60, 180] as const;
const MAX_STATISTIC_COUNT = 64;

/** `course` ends when the activity's own rules say so: a match, a race, a song or a routine. */
const sessionModeSchema = z.enum(['free', 'timed', 'count', 'course']);
export const playerModeSchema = z.enum(['solo', 'cooperative', 'competitive']);
export const activityIdSchema = z.enum(ACTIVITY_IDS);

const totalSchema = z.int().min(0).max(100_000_000);
const referenceSchema = z.string().regex(/^[\w-]{1,200}$/);
/** Element `n` is the cumulative total at the end of second `n + 1`. */
const timelineSchema = z.array(totalSchema).max(MAX_SESSION_DURATION_SEC);

const playerResultSchema = z.object({
  count: totalSchema,
  score: totalSchema,
  maxCombo: totalSchema,
  missCount: totalSchema,
});

const measurementSchema = z.object({
  value: z.number(),
  unit: z.enum(['seconds', 'meters', 'strokes', 'points', 'goals']),
});

export const sessionRecordSchema = playerResultSchema.extend({
  id: z.uuid(),
  activity: activityIdSchema,
  mode: sessionModeSchema,
  /** Seconds in `timed` mode, repetitions in `count` mode, otherwise 0. */
  target: z.int().min(0).max(COUNT_TARGET_RANGE.maximum),
  /** The opponent level, stage or routine; empty for an activity without variants. */
  variant: z.string().regex(/^[\w-]{0,64}$/),
  players: z.union([z.literal(1), z.literal(2)]),
  playerMode: playerModeSchema,
  startedAt: z.iso.datetime(),
  localDate: z.iso.date(),
  durationSec: z.int().min(0).max(MAX_SESSION_DURATION_SEC),
  /** False when the session ended before its time, count or course did. */
  isCompleted: z.boolean(),
  calories: z.number().min(0).max(20_000),
  seed: z.uint32(),
  rulesVersion: z.int().min(1).max(10_000),
  countTimeline: timelineSchema,
  scoreTimeline: timelineSchema,
  frameCount: totalSchema,
  confidentFrameCount: totalSchema,
  pauseCount: totalSchema,
  /** Index 0 is the account holder. */
  playerResults: z.array(playerResultSchema).min(1).max(2),
  measurement: measurementSchema.optional(),
  /** Activity-specific figures, such as `stars`, `level`, `rank` or `wins`. */
  statistics: z
    .record(z.string().regex(/^[a-z][\w-]{0,39}$/), z.number())
    .refine((statistics) => Object.keys(statistics).length <= MAX_STATISTIC_COUNT),
  /** The account's daily goal when the session was saved, by which streaks judge `localDate`. */
  dailyGoalMin: profileSchema.shape.dailyGoalMin.optional(),
  /** Set by the server, so only a downloaded version has it. */
  receivedAt: z.iso.datetime().optional(),
  videoId: referenceSchema.optional(),
  arenaRoomId: referenceSchema.optional(),
  pkTargetId: referenceSchema.optional(),
});

export type SessionMode = z.infer<typeof sessionModeSchema>;
export type PlayerMode = z.infer<typeof playerModeSchema>;
export type PlayerResult = z.infer<typeof playerResultSchema>;
export type Measurement = z.infer<typeof measurementSchema>;
export type SessionRecord = z.infer<typeof sessionRecordSchema>;
