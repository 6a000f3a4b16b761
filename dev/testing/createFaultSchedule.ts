import { createRandom } from '@/core/math/random';

type RangeMs = [minimum: number, maximum: number];

/** Returns a function that takes increasing times, and returns whether each is within a randomly timed fault. */
export function createFaultSchedule(
  intervalRangeMs: RangeMs,
  durationRangeMs: RangeMs,
  seed: number,
): (timestampMs: number) => boolean {
  const random = createRandom(seed);
  let startMs = -Infinity;
  let endMs = -Infinity;
  return (timestampMs) => {
    if (timestampMs > endMs) {
      startMs = timestampMs + random.getNumber(...intervalRangeMs);
      endMs = startMs + random.getNumber(...durationRangeMs);
    }
    return timestampMs >= startMs;
  };
}
