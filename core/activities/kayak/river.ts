import { createRandom } from '@/core/math/random';
import { easeInOut, getFraction, interpolate } from '@/core/math/scalar';

import type { RaceCourse } from '../sportsShow/race';

/** `offsetM` is measured from the middle of the river, towards the right. */
export interface RiverPosition {
  distanceM: number;
  offsetM: number;
}

export interface Gate extends RiverPosition {
  halfWidthM: number;
  outcome: 'clean' | 'touched' | 'missed' | null;
}

export const KAYAK_COURSE: RaceCourse = { lengthM: 280, timeLimitSec: 180, rivalTimesSec: [70, 86, 108] };
export const RIVER_HALF_WIDTH_M = 5.5;
export const ROCK_RADIUS_M = 0.7;
const GATE_COUNT = 11;
const GATE_SPACING_M = 23;

/** Gates narrow and move further apart. Each rock lies outside the line from its gate to the next. */
export function createRiver(seed: number): { gates: Gate[]; rocks: RiverPosition[] } {
  const random = createRandom(seed);
  let side = random.pickItem([-1, 1]);
  const gates = Array.from({ length: GATE_COUNT }, (_, index): Gate => {
    const difficulty = index / (GATE_COUNT - 1);
    if (random.getNumber() < 0.8) side = -side;
    return {
      distanceM: (index + 1) * GATE_SPACING_M,
      offsetM: side * (interpolate(1.4, 2.2, difficulty) + random.getNumber(-0.3, 0.3)),
      halfWidthM: interpolate(1.8, 1.3, difficulty),
      outcome: null,
    };
  });
  const rocks = gates.map(({ distanceM, offsetM }) => ({
    distanceM: distanceM + GATE_SPACING_M * random.getNumber(0.45, 0.6),
    offsetM: Math.sign(offsetM) * random.getNumber(3.9, 4.6),
  }));
  return { gates, rocks };
}

/** Returns the offset of a smooth line through the centres of all gates. */
export function getRacingLineOffsetM(
  gates: readonly Gate[],
  distanceM: number,
  startOffsetM: number,
): number {
  const from = gates.findLast((gate) => gate.distanceM <= distanceM) ?? {
    distanceM: 0,
    offsetM: startOffsetM,
  };
  const to = gates.find((gate) => gate.distanceM > distanceM);
  return to
    ? interpolate(from.offsetM, to.offsetM, easeInOut(getFraction(distanceM, from.distanceM, to.distanceM)))
    : from.offsetM;
}
