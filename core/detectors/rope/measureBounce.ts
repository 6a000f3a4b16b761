import { getFraction } from '@/core/math/scalar';

import { interpolateExtremumTime } from './extremumFinder';
import {
  getRange,
  getSamplesSince,
  isChangingDistance,
  type MotionSample,
  type Signal,
} from './motionHistory';
import type { Beat } from './rhythm';

/**
 * One rise and fall of the trunk, timed at its apex. It is conclusive when the hips and both ankles rose and
 * fell by `FULL_JUMP_HEIGHT`. Lengths are in body heights.
 */
export interface Bounce extends Beat {
  rise: number;
  fall: number;
  /** The duration of the upper half of the rise. */
  halfRiseMs: number;
  /** The rise of the ankle that rose less. */
  footLift: number;
  /** The vertical range of the ankle that moved more. An average would cancel alternating feet. */
  footRange: number;
  noise: number;
  hasLevelFeet: boolean;
  /** Upright, and at a constant distance from the camera. */
  isInPlace: boolean;
  /** The hips travel sideways, or the feet move apart or together. */
  isStriding: boolean;
}

export const FULL_JUMP_HEIGHT = 0.04;
/** The longest rise or fall of a jump. */
export const MAX_PHASE_MS = 600;
/** Time spent within `FULL_JUMP_HEIGHT` of the apex. A 150 ms jump passes; a one-frame glitch does not. */
const MIN_EXCURSION_MS = 90;
const MAX_EXCURSION_MS = 800;
/** Feet that move separately could be walking, so they must be about as quick as free flight (240 ms). */
const MAX_UNEVEN_EXCURSION_MS = 300;
const EXCURSION_SIGNALS: readonly Signal[] = [
  'lowerAnkleLevel',
  'hipLevel',
  'leftAnkleLevel',
  'rightAnkleLevel',
];
/** Under this score the ankles are outside the image, and their positions are guesses. */
const MIN_ANKLE_SCORE = 0.3;
const MAX_TRAVEL = 0.15;
const MAX_STRIDE = 0.4;
const MAX_LEVEL_FEET_RANGE = 0.05;

/** Returns the time in which `signal` rises to its maximum and falls from it by `height`, or `Infinity`. */
function getExcursionMs(samples: readonly MotionSample[], signal: Signal, height: number): number {
  const levels = samples.map((sample) => sample[signal]);
  const topLevel = Math.max(...levels);
  const topIndex = levels.indexOf(topLevel);
  const start = samples.findLast((_, index) => index < topIndex && levels[index] < topLevel - height);
  const end = samples.find((_, index) => index > topIndex && levels[index] < topLevel - height);
  return start && end ? end.timestampMs - start.timestampMs : Infinity;
}

function isFullJump(samples: readonly MotionSample[], apex: MotionSample, hasLevelFeet: boolean): boolean {
  if (!apex.isUpright || apex.ankleScore < MIN_ANKLE_SCORE) return false;
  // Noise enlarges a measured range by about its own size.
  const height = FULL_JUMP_HEIGHT * apex.bodyHeight + apex.noise;
  const maxExcursionMs = hasLevelFeet ? MAX_EXCURSION_MS : MAX_UNEVEN_EXCURSION_MS + 2 * apex.intervalMs;
  return EXCURSION_SIGNALS.every((signal) => {
    const excursionMs = getExcursionMs(samples, signal, height);
    return excursionMs >= MIN_EXCURSION_MS && excursionMs <= maxExcursionMs;
  });
}

/** Returns the time at which the trunk last rose through `level`. */
function getCrossingMs(ascent: readonly MotionSample[], level: number): number {
  const index = Math.max(
    0,
    ascent.findLastIndex(({ trunkLevel }) => trunkLevel < level),
  );
  const [below, above] = ascent.slice(index);
  if (!above) return below.timestampMs;
  return below.timestampMs + above.intervalMs * getFraction(level, below.trunkLevel, above.trunkLevel);
}

/** Measures the bounce from the trough at `troughMs`, through `apex`, to the latest sample of `history`. */
export function measureBounce(
  history: readonly MotionSample[],
  troughMs: number,
  apex: MotionSample,
): Bounce {
  const { bodyHeight } = apex;
  const samples = getSamplesSince(history, Math.max(troughMs, apex.timestampMs - MAX_PHASE_MS));
  const ascent = samples.slice(0, samples.indexOf(apex) + 1);
  const getDepth = (phase: readonly MotionSample[], signal: Signal): number =>
    (apex[signal] - Math.min(...phase.map((sample) => sample[signal]))) / bodyHeight;
  const getRelativeRange = (signal: Signal): number => getRange(samples, signal) / bodyHeight;
  const timestampMs = interpolateExtremumTime(history, apex, 'trunkLevel');
  const rise = getDepth(ascent, 'trunkLevel');
  const hasLevelFeet = getRelativeRange('ankleDifference') <= MAX_LEVEL_FEET_RANGE;

  return {
    timestampMs,
    isConclusive: isFullJump(samples, apex, hasLevelFeet),
    rise,
    fall: getDepth(samples.slice(ascent.length - 1), 'trunkLevel'),
    halfRiseMs: timestampMs - getCrossingMs(ascent, apex.trunkLevel - (rise * bodyHeight) / 2),
    footLift: Math.min(getDepth(ascent, 'leftAnkleLevel'), getDepth(ascent, 'rightAnkleLevel')),
    footRange: Math.max(getRelativeRange('leftAnkleLevel'), getRelativeRange('rightAnkleLevel')),
    noise: apex.noise / bodyHeight,
    hasLevelFeet,
    isInPlace: apex.isUpright && !isChangingDistance(apex),
    isStriding:
      getRange(ascent, 'x') > MAX_TRAVEL * bodyHeight || getRelativeRange('ankleSeparation') > MAX_STRIDE,
  };
}
