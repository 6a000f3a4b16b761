import { interpolate } from './scalar';

/** Returns the weight of a new sample in an exponential average, independent of the sample rate. */
export function getSmoothingWeight(elapsedMs: number, timeConstantMs: number): number {
  return 1 - Math.exp(-Math.max(0, elapsedMs) / timeConstantMs);
}

/** Advances a first-order low-pass filter, whose response does not depend on the pose rate. */
export function smoothValue(
  value: number,
  target: number,
  elapsedMs: number,
  timeConstantMs: number,
): number {
  return interpolate(value, target, getSmoothingWeight(elapsedMs, timeConstantMs));
}
