import { z } from 'zod';

import { contentIdSchema } from '@/core/content/contentId';
import { createLocalizedTextSchema } from '@/core/content/localizedText';
import { computeSum } from '@/core/math/scalar';

import { fitnessCategorySchema, moveIdSchema } from './move';

export const ROUTINE_NAME_LENGTH_RANGE = { minimum: 1, maximum: 40 } as const;
export const MOVE_DURATION_RANGE_SEC = { minimum: 5, maximum: 600 } as const;
export const ROUND_COUNT_RANGE = { minimum: 1, maximum: 20 } as const;
/** A session holds two statistics per move, and 64 in all. */
export const MAX_ROUTINE_MOVE_COUNT = 30;
export const MAX_ROUTINE_DURATION_MIN = 120;

export const routineMoveSchema = z.object({
  moveId: moveIdSchema,
  seconds: z.int().min(MOVE_DURATION_RANGE_SEC.minimum).max(MOVE_DURATION_RANGE_SEC.maximum),
});

export type RoutineMove = z.infer<typeof routineMoveSchema>;

export interface MoveSequence {
  moves: readonly RoutineMove[];
  rounds: number;
}

export function isWithinDurationLimit({ moves, rounds }: MoveSequence): boolean {
  return rounds * computeSum(moves.map(({ seconds }) => seconds)) <= MAX_ROUTINE_DURATION_MIN * 60;
}

const DURATION_MESSAGE = `rounds times the sum of seconds exceeds ${MAX_ROUTINE_DURATION_MIN} minutes`;

const sharedFields = {
  category: fitnessCategorySchema,
  moves: z.array(routineMoveSchema).min(1).max(MAX_ROUTINE_MOVE_COUNT),
  rounds: z.int().min(ROUND_COUNT_RANGE.minimum).max(ROUND_COUNT_RANGE.maximum),
};

/** A routine that a user has built. */
export const routineSchema = z
  .object({
    id: z.uuid(),
    name: z.string().min(ROUTINE_NAME_LENGTH_RANGE.minimum).max(ROUTINE_NAME_LENGTH_RANGE.maximum),
    ...sharedFields,
    createdAt: z.iso.datetime(),
  })
  .refine(isWithinDurationLimit, DURATION_MESSAGE);

/** A routine that the operator has published. */
export const publishedRoutineSchema = z
  .object({
    id: contentIdSchema,
    name: createLocalizedTextSchema(ROUTINE_NAME_LENGTH_RANGE.maximum),
    description: createLocalizedTextSchema(200),
    ...sharedFields,
  })
  .refine(isWithinDurationLimit, DURATION_MESSAGE);

export type Routine = z.infer<typeof routineSchema>;
export type PublishedRoutine = z.infer<typeof publishedRoutineSchema>;
