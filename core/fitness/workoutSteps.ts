import { computeSum } from '@/core/math/scalar';
import type { Move } from '@/core/schemas/move';
import type { MoveSequence } from '@/core/schemas/routine';
import { computeCalories } from '@/core/session/calories';

import { EXERCISES, isFloorExercise, isRest } from './exercises';

export interface WorkoutStep extends Pick<Move, 'exercise' | 'met'> {
  moveId: string;
  durationSec: number;
}

export interface WorkoutEstimate {
  durationSec: number;
  /** The part of `durationSec` that is spent changing position. */
  transitionDurationSec: number;
  calories: number;
}

/** The underscore keeps the id apart from every published move's. */
export const TRANSITION_STEP: WorkoutStep = {
  moveId: '_transition',
  exercise: 'rest',
  met: 2,
  durationSec: 10,
};

function needsTransition(from: WorkoutStep, to: WorkoutStep): boolean {
  if (isRest(from) || isRest(to)) return false;
  const involvesFloor = isFloorExercise(from.exercise) || isFloorExercise(to.exercise);
  return involvesFloor && EXERCISES[from.exercise].position !== EXERCISES[to.exercise].position;
}

/** Returns the entries of one round with their moves, without those that are no longer published. */
export function resolveMoves(
  sequence: Pick<MoveSequence, 'moves'>,
  catalogMoves: readonly Move[],
): { move: Move; seconds: number }[] {
  return sequence.moves.flatMap(({ moveId, seconds }) => {
    const move = catalogMoves.find(({ id }) => id === moveId);
    return move ? [{ move, seconds }] : [];
  });
}

/**
 * Expands the rounds, adds time to lie down, turn over or stand up between two moves that have no rest
 * between them, and drops the rests after the last move.
 */
export function createWorkoutSteps(sequence: MoveSequence, catalogMoves: readonly Move[]): WorkoutStep[] {
  const round = resolveMoves(sequence, catalogMoves).map(({ move, seconds }): WorkoutStep => ({
    moveId: move.id,
    exercise: move.exercise,
    met: move.met,
    durationSec: seconds,
  }));
  const steps = Array.from({ length: sequence.rounds }, () => round).flat();
  return steps
    .slice(0, steps.findLastIndex((step) => !isRest(step)) + 1)
    .flatMap((step, index) =>
      index > 0 && needsTransition(steps[index - 1], step) ? [TRANSITION_STEP, step] : [step],
    );
}

export function getTotalDurationSec(steps: readonly Pick<WorkoutStep, 'durationSec'>[]): number {
  return computeSum(steps.map(({ durationSec }) => durationSec));
}

export function estimateWorkout(steps: readonly WorkoutStep[], weightKg: number): WorkoutEstimate {
  return {
    durationSec: getTotalDurationSec(steps),
    transitionDurationSec: getTotalDurationSec(
      steps.filter(({ moveId }) => moveId === TRANSITION_STEP.moveId),
    ),
    calories: computeSum(steps.map(({ met, durationSec }) => computeCalories(met, weightKg, durationSec))),
  };
}
