import { createRandom, type Random } from '@/core/math/random';
import { computeSum } from '@/core/math/scalar';

/** Results by round. The rivals' rounds follow from the seed, and are revealed as the player completes each. */
export interface Scorecard {
  ownRounds: number[];
  rivalRounds: readonly (readonly number[])[];
}

/** In [0, 1], in the order of `RIVAL_INDICES`. */
export const RIVAL_SKILLS = [1, 0.5, 0] as const;
const RIVAL_SEED_OFFSET = 101;

export function createScorecard(
  seed: number,
  roundCount: number,
  playRound: (random: Random, skill: number, roundIndex: number) => number,
): Scorecard {
  const random = createRandom(seed + RIVAL_SEED_OFFSET);
  return {
    ownRounds: [],
    rivalRounds: RIVAL_SKILLS.map((skill) =>
      Array.from({ length: roundCount }, (_, roundIndex) => playRound(random, skill, roundIndex)),
    ),
  };
}

/** Returns totals by athlete index, over the rounds that the player has completed. */
export function getScorecardTotals({ ownRounds, rivalRounds }: Scorecard): number[] {
  return [ownRounds, ...rivalRounds].map((rounds) => computeSum(rounds.slice(0, ownRounds.length)));
}
