import { getFraction, interpolate } from '@/core/math/scalar';

// In body heights.
const RESTING_TRAVEL = 0.02;
const MIN_TRAVEL = 0.08;
const FULL_TRAVEL = 0.24;
/** Covering `MIN_TRAVEL` more slowly is a shift of weight. */
const MAX_TRAVEL_MS = 350;
const MAX_INTERVAL_MS = 2000;
const TEMPO_SMOOTHING = 0.5;
/** Deviations of an interval from the tempo, as shares of the tempo. */
const STEADY_DEVIATION = 0.18;
const UNSTEADY_DEVIATION = 0.45;

export interface Stride {
  /** -1 is left and 1 is right. */
  direction: number;
  /** In [0, 1]. */
  width: number;
  intervalMs: number;
  /** In [0, 1], or null while there is no tempo to keep. */
  steadiness: number | null;
}

export interface StrideDetector {
  processOffset(sideOffset: number, timestampMs: number): Stride | null;
  resetTempo(): void;
}

/** Reports a stride whenever the hips reverse and travel sideways, wherever in the room the player stands. */
export function createStrideDetector(): StrideDetector {
  let direction = 0;
  let extremeOffset: number | undefined;
  let previousExtremeOffset: number | undefined;
  let departureMs = 0;
  let strideMs = -Infinity;
  let tempoMs: number | null = null;
  return {
    processOffset(sideOffset, timestampMs) {
      extremeOffset ??= sideOffset;
      const travel = sideOffset - extremeOffset;
      if (Math.abs(travel) < RESTING_TRAVEL) departureMs = timestampMs;
      if (travel * direction > 0 || timestampMs - departureMs > MAX_TRAVEL_MS) {
        extremeOffset = sideOffset;
        departureMs = timestampMs;
        return null;
      }
      if (Math.abs(travel) < MIN_TRAVEL) return null;
      const width =
        previousExtremeOffset === undefined
          ? 1
          : getFraction(Math.abs(extremeOffset - previousExtremeOffset), MIN_TRAVEL, FULL_TRAVEL);
      const intervalMs = Math.min(timestampMs - strideMs, MAX_INTERVAL_MS);
      const steadiness =
        tempoMs === null
          ? null
          : getFraction(Math.abs(intervalMs / tempoMs - 1), UNSTEADY_DEVIATION, STEADY_DEVIATION);
      tempoMs =
        intervalMs < MAX_INTERVAL_MS ? interpolate(tempoMs ?? intervalMs, intervalMs, TEMPO_SMOOTHING) : null;
      direction = Math.sign(travel);
      previousExtremeOffset = extremeOffset;
      extremeOffset = sideOffset;
      strideMs = timestampMs;
      return { direction, width, intervalMs, steadiness };
    },
    resetTempo() {
      tempoMs = null;
    },
  };
}
