import { z } from 'zod';

import { createWorkoutSteps } from '@/core/fitness/workoutSteps';
import type { Move } from '@/core/schemas/move';
import {
  isWithinDurationLimit,
  MAX_ROUTINE_DURATION_MIN,
  type MoveSequence,
  ROUTINE_NAME_LENGTH_RANGE,
  type RoutineMove,
} from '@/core/schemas/routine';

import { createNameField, type Translate } from './fieldSchemas';

export interface RoutineFormValues {
  name: string;
  moves: RoutineMove[];
  rounds: number;
}

/** The builder's controls keep `moves` and `rounds` in range, and `findSequenceError` checks them together. */
export function createRoutineFormSchema(
  translate: Translate,
): z.ZodType<RoutineFormValues, RoutineFormValues> {
  return z.object({
    name: createNameField(ROUTINE_NAME_LENGTH_RANGE, translate),
    moves: z.array(z.object({ moveId: z.string(), seconds: z.number() })),
    rounds: z.number(),
  });
}

/** Returns the user's message when `sequence` cannot be saved. */
export function findSequenceError(
  sequence: MoveSequence,
  catalogMoves: readonly Move[],
  translate: Translate,
): string | null {
  if (createWorkoutSteps(sequence, catalogMoves).length === 0)
    return translate('fitness.builder.needsMove', {});
  return isWithinDurationLimit(sequence)
    ? null
    : translate('fitness.builder.tooLong', { maximum: MAX_ROUTINE_DURATION_MIN });
}
