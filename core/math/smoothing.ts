/** Returns the weight of a new sample in an exponential average, independent of the sample rate. */
export function getSmoothingWeight(elapsedMs: number, timeConstantMs: number): number {
  return 1 - Math.exp(-Math.max(0, elapsedMs) / timeConstantMs);
}
