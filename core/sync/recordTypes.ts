import type { z } from 'zod';

import { unlockedAchievementSchema } from '@/core/schemas/achievement';
import { eventProgressSchema, medalSchema } from '@/core/schemas/event';
import { enrollmentSchema, mergeEnrollments } from '@/core/schemas/enrollment';
import { fitnessTestSchema } from '@/core/schemas/fitnessTest';
import { mealEntrySchema } from '@/core/schemas/meal';
import { partyProgressSchema } from '@/core/schemas/partyProgress';
import { routineSchema } from '@/core/schemas/routine';
import { sessionRecordSchema } from '@/core/schemas/session';
import { videoRecordSchema } from '@/core/schemas/video';
import { weightEntrySchema } from '@/core/schemas/weight';

export interface RecordTypeDefinition<Data> {
  /** The subcollection of `users/{uid}`. */
  collection: string;
  schema: z.ZodType<Data>;
  /** Orders the type's records. Queries by date need it to start with YYYY-MM-DD. Defaults to the id. */
  getSortKey?(record: Data): string;
  /** Combines two versions of a record, and must be idempotent. By default `incoming` replaces `stored`. */
  merge?(stored: Data, incoming: Data): Data;
  /** Devices download these records, and the server refuses uploads of them. */
  isServerWritten?: boolean;
}

function defineRecordType<Data extends { id: string }>(
  definition: RecordTypeDefinition<Data>,
): RecordTypeDefinition<Data> {
  return definition;
}

const DEFINITIONS = {
  session: defineRecordType({
    collection: 'sessions',
    schema: sessionRecordSchema,
    getSortKey: (session) => `${session.localDate} ${session.startedAt}`,
    // A result is final, because XP and rankings have counted it. Only its video can be attached later.
    merge: (stored, { videoId }) => (videoId === undefined ? stored : { ...stored, videoId }),
  }),
  video: defineRecordType({
    collection: 'videos',
    schema: videoRecordSchema,
    getSortKey: (video) => video.startedAt,
  }),
  weight: defineRecordType({
    collection: 'weights',
    schema: weightEntrySchema,
    getSortKey: (entry) => `${entry.date} ${entry.createdAt}`,
  }),
  meal: defineRecordType({
    collection: 'meals',
    schema: mealEntrySchema,
    getSortKey: (meal) => `${meal.date} ${meal.createdAt}`,
  }),
  fitnessTest: defineRecordType({
    collection: 'fitnessTests',
    schema: fitnessTestSchema,
    getSortKey: (test) => `${test.localDate} ${test.takenAt}`,
  }),
  partyProgress: defineRecordType({
    collection: 'partyProgress',
    schema: partyProgressSchema,
    merge: (stored, incoming) => ({ ...incoming, stars: Math.max(stored.stars, incoming.stars) }),
  }),
  eventProgress: defineRecordType({
    collection: 'eventProgress',
    schema: eventProgressSchema,
    isServerWritten: true,
  }),
  medal: defineRecordType({
    collection: 'medals',
    schema: medalSchema,
    getSortKey: (medal) => medal.awardedAt,
    isServerWritten: true,
  }),
  achievement: defineRecordType({
    collection: 'achievements',
    schema: unlockedAchievementSchema,
    isServerWritten: true,
  }),
  routine: defineRecordType({
    collection: 'routines',
    schema: routineSchema,
    getSortKey: (routine) => routine.createdAt,
  }),
  enrollment: defineRecordType({
    collection: 'enrollments',
    schema: enrollmentSchema,
    getSortKey: ({ createdAt, id }) => `${createdAt} ${id}`,
    merge: mergeEnrollments,
  }),
};

export type RecordType = keyof typeof DEFINITIONS;
type Records = { [Type in RecordType]: z.infer<(typeof DEFINITIONS)[Type]['schema']> };
export type RecordOf<Type extends RecordType> = Records[Type];

export const RECORD_TYPES: { [Type in RecordType]: RecordTypeDefinition<RecordOf<Type>> } = DEFINITIONS;
export const RECORD_TYPE_NAMES = Object.keys(DEFINITIONS) as RecordType[];

export function isRecordType(name: string): name is RecordType {
  return (RECORD_TYPE_NAMES as string[]).includes(name);
}
