import { getRange, getSamplesSince, type MotionSample, type Signal } from './motionHistory';

export interface Extremum {
  sample: MotionSample;
  isMaximum: boolean;
}

/** Takes the history after each new sample, and returns the extremum that this sample confirms, if any. */
export type ExtremumFinder = (
  history: readonly MotionSample[],
  rangeFraction?: number,
) => Extremum | undefined;

const RANGE_WINDOW_MS = 500;
const DEFAULT_RANGE_FRACTION = 0.2;

/**
 * An extremum is confirmed once `signal` has retreated from it by `minHysteresis` (in body heights), by
 * more than the keypoint noise, and by `rangeFraction` of its recent range.
 */
export function createExtremumFinder(signal: Signal, minHysteresis: number): ExtremumFinder {
  let candidate: MotionSample | undefined;
  let direction = -1;

  return (history, rangeFraction = DEFAULT_RANGE_FRACTION) => {
    const latest = history[history.length - 1];
    const retreat = candidate ? direction * (candidate[signal] - latest[signal]) : 0;
    if (!candidate || retreat <= 0) {
      candidate = latest;
      return undefined;
    }
    if (retreat < Math.max(minHysteresis * latest.bodyHeight, latest.noise)) return undefined;
    const recentSamples = getSamplesSince(history, latest.timestampMs - RANGE_WINDOW_MS);
    if (retreat < rangeFraction * getRange(recentSamples, signal)) return undefined;

    const extremum = { sample: candidate, isMaximum: direction > 0 };
    candidate = latest;
    direction = -direction;
    return extremum;
  };
}

/** Returns the time of the vertex of the parabola through `extremum` and its two neighbours. */
export function interpolateExtremumTime(
  history: readonly MotionSample[],
  extremum: MotionSample,
  signal: Signal,
): number {
  const index = history.lastIndexOf(extremum);
  if (index < 1 || index === history.length - 1) return extremum.timestampMs;
  const next = history[index + 1];
  const slopeBefore = (extremum[signal] - history[index - 1][signal]) / extremum.intervalMs;
  const slopeAfter = (next[signal] - extremum[signal]) / next.intervalMs;
  if (slopeBefore * slopeAfter >= 0) return extremum.timestampMs;
  const fraction = slopeBefore / (slopeBefore - slopeAfter);
  return (
    extremum.timestampMs + (fraction * (extremum.intervalMs + next.intervalMs) - extremum.intervalMs) / 2
  );
}
