let offsetMs = 0;
let frozenTimeMs: number | null = null;

/** `performance.now()` until a script freezes or advances it. */
export function getDevTimeMs(): number {
  return (frozenTimeMs ?? performance.now()) + offsetMs;
}

export function advanceDevClock(durationMs: number): void {
  offsetMs += durationMs;
}

/** A frozen clock moves only through `advanceDevClock`, so a slow machine cannot change a test's result. */
export function setDevClockFrozen(isFrozen: boolean): void {
  const currentTimeMs = getDevTimeMs();
  frozenTimeMs = isFrozen ? performance.now() : null;
  offsetMs += currentTimeMs - getDevTimeMs();
}
