import { t } from 'i18next';

import type { WorkoutParameters } from '@/core/activities/workout/types';
import { createWorkoutSteps } from '@/core/fitness/workoutSteps';
import type { Move } from '@/core/schemas/move';
import type { MoveSequence } from '@/core/schemas/routine';
import { localizeText } from '@/lib/content/localizeText';

export function createWorkoutParameters(
  sequence: MoveSequence,
  catalogMoves: readonly Move[],
): WorkoutParameters {
  return {
    steps: createWorkoutSteps(sequence, catalogMoves).map((step) => {
      const move = catalogMoves.find(({ id }) => id === step.moveId);
      return { ...step, name: move ? localizeText(move.name) : t('fitness.prompts.getReady') };
    }),
  };
}
