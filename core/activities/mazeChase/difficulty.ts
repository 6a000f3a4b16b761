import { getFraction, interpolate } from '@/core/math/scalar';

import type { ChaserStrategy } from './types';

const MAX_DIFFICULTY_LEVEL = 9;
const FIRST_LEVELS: readonly (readonly [ChaserStrategy, number])[] = [
  ['hunter', 1],
  ['wanderer', 2],
  ['ambusher', 3],
  ['guard', 5],
];

/** Speeds are in tiles per second. */
export interface Difficulty {
  runnerSpeed: number;
  chaserSpeed: number;
  powerUpDurationMs: number;
}

/** Junctions are two or more tiles apart, so a player has at least 0.8 s for each change of pose. */
export function getDifficulty(level: number): Difficulty {
  const fraction = getFraction(level, 1, MAX_DIFFICULTY_LEVEL);
  return {
    runnerSpeed: interpolate(2, 2.5, fraction),
    chaserSpeed: interpolate(0.9, 2, fraction),
    powerUpDurationMs: interpolate(7000, 4500, fraction),
  };
}

export function getChaserStrategies(level: number): ChaserStrategy[] {
  return FIRST_LEVELS.filter(([, firstLevel]) => level >= firstLevel).map(([strategy]) => strategy);
}
