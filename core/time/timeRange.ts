/** Milliseconds since the Unix epoch; `startMs` is inclusive and `endMs` exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export function isInTimeRange(timeMs: number, { startMs, endMs }: TimeRange): boolean {
  return timeMs >= startMs && timeMs < endMs;
}
