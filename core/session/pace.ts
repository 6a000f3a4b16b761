export interface PaceInterval {
  startSec: number;
  ratePerMin: number;
}

/** Splits a per-second cumulative timeline into at most `maxIntervalCount` intervals of near-equal length. */
export function computePace(timeline: readonly number[], maxIntervalCount: number): PaceInterval[] {
  const intervalCount = Math.min(maxIntervalCount, Math.ceil(timeline.length / 2));
  const getBoundarySec = (index: number): number => Math.round((index * timeline.length) / intervalCount);
  return Array.from({ length: intervalCount }, (_, index) => {
    const [startSec, endSec] = [getBoundarySec(index), getBoundarySec(index + 1)];
    const increase = timeline[endSec - 1] - (timeline[startSec - 1] ?? 0);
    return { startSec, ratePerMin: (60 * Math.max(0, increase)) / (endSec - startSec) };
  });
}
