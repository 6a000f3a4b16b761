import { computeDifferences, computeMedian, computeSum } from '@/core/math/scalar';

export interface CadenceStep {
  timestampMs: number;
  /** Too early for the cadence, as when the model exchanges the legs within a step. */
  isEarly: boolean;
}

const MIN_INTERVAL_COUNT = 2;
/** In periods. A longer interval than `MAX_INTERVAL` contains another step. */
const MIN_INTERVAL = 0.6;
const MAX_INTERVAL = 1.6;
/** This many even intervals are a new cadence, unless their mean is too short for a runner. */
const EVEN_INTERVAL_COUNT = 4;
const MIN_PERIOD_MS = 140;
/** Of two even intervals, the longer is at most this multiple of the shorter, plus one frame. */
const MAX_EVEN_INTERVAL_RATIO = 1.5;

function getIntervalsMs(steps: readonly CadenceStep[]): number[] {
  return computeDifferences(steps.map(({ timestampMs }) => timestampMs));
}

/** Compares each foot with itself, because the step of the further foot can look shorter. */
function hasEvenIntervals(steps: readonly CadenceStep[], poseIntervalMs: number): boolean {
  const intervalsMs = getIntervalsMs(steps).slice(-EVEN_INTERVAL_COUNT);
  return (
    intervalsMs.length === EVEN_INTERVAL_COUNT &&
    computeSum(intervalsMs) >= EVEN_INTERVAL_COUNT * MIN_PERIOD_MS &&
    intervalsMs.slice(2).every((intervalMs, index) => {
      const pairMs = [intervalMs, intervalsMs[index]];
      return Math.max(...pairMs) <= MAX_EVEN_INTERVAL_RATIO * Math.min(...pairMs) + poseIntervalMs;
    })
  );
}

/** Sets `isEarly` on the newest of `steps`, and clears it on the earlier ones that this step shows to be real. */
export function markEarlySteps(steps: readonly CadenceStep[], poseIntervalMs: number): void {
  if (hasEvenIntervals(steps, poseIntervalMs)) {
    for (const step of steps.slice(-EVEN_INTERVAL_COUNT)) step.isEarly = false;
    return;
  }
  const [intervalMs, ...earlierIntervalsMs] = getIntervalsMs(
    steps.filter(({ isEarly }) => !isEarly),
  ).reverse();
  if (earlierIntervalsMs.length < MIN_INTERVAL_COUNT) return;
  const periodMs = computeMedian(earlierIntervalsMs);
  const [previousStep, step] = steps.slice(-2);
  step.isEarly = intervalMs + poseIntervalMs / 2 < MIN_INTERVAL * periodMs;
  if (intervalMs > MAX_INTERVAL * periodMs) previousStep.isEarly = false;
}
