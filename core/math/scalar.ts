export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Returns the position of `value` between `from` and `to`, clamped to [0, 1]. */
export function getFraction(value: number, from: number, to: number): number {
  return clamp((value - from) / (to - from), 0, 1);
}

export function easeInOut(fraction: number): number {
  return fraction * fraction * (3 - 2 * fraction);
}

export function easeOut(fraction: number): number {
  return 1 - (1 - fraction) ** 3;
}

export function moveTowards(value: number, target: number, maxDelta: number): number {
  return value + clamp(target - value, -maxDelta, maxDelta);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

/** Returns each value minus its predecessor. */
export function computeDifferences(values: readonly number[]): number[] {
  return values.slice(1).map((value, index) => value - values[index]);
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns the upper median, or `NaN` when `values` is empty. */
export function computeMedian(values: readonly number[]): number {
  return Float64Array.from(values).sort()[values.length >> 1] ?? NaN;
}
