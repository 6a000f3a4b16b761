import { createWorkoutSteps, estimateWorkout, type WorkoutEstimate } from '@/core/fitness/workoutSteps';
import type { MoveSequence } from '@/core/schemas/routine';
import { useProfile } from '@/hooks/profile/useProfile';
import { useContent } from '@/hooks/useContent';

/** Without a `sequence`, every figure is 0. */
export function useWorkoutEstimate(sequence: MoveSequence | undefined): WorkoutEstimate {
  const catalogMoves = useContent('moves');
  return estimateWorkout(sequence ? createWorkoutSteps(sequence, catalogMoves) : [], useProfile().weightKg);
}
