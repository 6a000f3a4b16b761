import type { RaceCourse } from '../sportsShow/race';

export interface Bend {
  startM: number;
  endM: number;
  /** -1 turns left and 1 turns right. */
  direction: -1 | 1;
  radiusM: number;
}

export const SKATING_COURSE: RaceCourse = { lengthM: 1000, timeLimitSec: 180, rivalTimesSec: [84, 96, 116] };
export const TRACK_HALF_WIDTH_M = 4;

export const BENDS: readonly Bend[] = [
  { startM: 130, endM: 190, direction: -1, radiusM: 60 },
  { startM: 310, endM: 370, direction: 1, radiusM: 55 },
  { startM: 490, endM: 560, direction: -1, radiusM: 48 },
  { startM: 660, endM: 715, direction: 1, radiusM: 44 },
  { startM: 730, endM: 785, direction: -1, radiusM: 40 },
  { startM: 860, endM: 910, direction: 1, radiusM: 34 },
];

/** Returns the bend at `distanceM`, or the one that starts within `lookaheadM` of it. */
export function findBend(distanceM: number, lookaheadM = 0): Bend | undefined {
  return BENDS.find(({ startM, endM }) => distanceM + lookaheadM >= startM && distanceM < endM);
}
