import { createWorkoutSteps, estimateWorkout, type WorkoutEstimate } from '@/core/fitness/workoutSteps';
import type { MoveSequence } from '@/core/schemas/routine';
import { useContent } from '@/hooks/data/useContent';
import { useProfile } from '@/hooks/profile/useProfile';

/** Without a `sequence`, every figure is 0. */
export function useWorkoutEstimate(sequence: MoveSequence | undefined): WorkoutEstimate {
  const catalogMoves = useContent('moves');
  return estimateWorkout(sequence ? createWorkoutSteps(sequence, catalogMoves) : [], useProfile().weightKg);
}
