import { computeSum } from '@/core/math/scalar';
import { FITNESS_CATEGORIES, type FitnessCategory, type Move } from '@/core/schemas/move';
import type { MoveSequence } from '@/core/schemas/routine';

import { isRest } from './exercises';
import { resolveMoves } from './workoutSteps';

type MoveList = Pick<MoveSequence, 'moves'>;

/** Returns the moves of one round, without its rests. */
export function getActiveMoves(sequence: MoveList, catalogMoves: readonly Move[]): Move[] {
  return resolveMoves(sequence, catalogMoves).flatMap(({ move }) => (isRest(move) ? [] : [move]));
}

/** Premium moves that `savedVersion` already holds do not count, so a former member can still edit it. */
export function hasPremiumMove(
  sequence: MoveList,
  catalogMoves: readonly Move[],
  savedVersion?: MoveList,
): boolean {
  return resolveMoves(sequence, catalogMoves).some(
    ({ move }) => move.premium && !savedVersion?.moves.some(({ moveId }) => moveId === move.id),
  );
}

/** Returns the category that takes the most time. */
export function getDominantCategory(sequence: MoveList, catalogMoves: readonly Move[]): FitnessCategory {
  const entries = resolveMoves(sequence, catalogMoves);
  const durationsSec = FITNESS_CATEGORIES.map((category) =>
    computeSum(entries.map(({ move, seconds }) => (move.category === category ? seconds : 0))),
  );
  return FITNESS_CATEGORIES[durationsSec.indexOf(Math.max(...durationsSec))];
}
