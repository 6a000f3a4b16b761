/** From this cadence on, a gait is a run. */
export const RUNNING_CADENCE_PER_MIN = 140;
/** In body heights. */
const STEP_LENGTHS = { walking: 0.415, running: 0.55 };
const CADENCE_WINDOW_MS = 8000;
/** Two readings that arrive closer together say nothing about the cadence. */
const MIN_CADENCE_SPAN_MS = 250;
const MAX_CADENCE_PER_MIN = 360;

interface StepSample {
  timeMs: number;
  /** Cumulative. */
  stepCount: number;
}

/** Estimates cadence and distance from cumulative step counts, which may arrive singly or minutes apart. */
export interface Odometer {
  heightCm: number;
  distanceM: number;
  cadencePerMin: number;
  latest: StepSample;
  /** The samples within the cadence window of `latest`, oldest first. */
  samples: StepSample[];
}

export function createOdometer(heightCm: number): Odometer {
  const latest = { timeMs: 0, stepCount: 0 };
  return { heightCm, distanceM: 0, cadencePerMin: 0, latest, samples: [latest] };
}

export function getStepLengthM(heightCm: number, cadencePerMin: number): number {
  return (heightCm / 100) * STEP_LENGTHS[cadencePerMin < RUNNING_CADENCE_PER_MIN ? 'walking' : 'running'];
}

export function addStepSample(odometer: Odometer, sample: StepSample): void {
  const samples = odometer.samples.filter(({ timeMs }) => sample.timeMs - timeMs <= CADENCE_WINDOW_MS);
  const origin = samples.at(0) ?? odometer.latest;
  const spanMs = sample.timeMs - origin.timeMs;
  if (spanMs >= MIN_CADENCE_SPAN_MS) {
    odometer.cadencePerMin = Math.min(
      MAX_CADENCE_PER_MIN,
      (60_000 * (sample.stepCount - origin.stepCount)) / spanMs,
    );
  }
  odometer.distanceM +=
    (sample.stepCount - odometer.latest.stepCount) *
    getStepLengthM(odometer.heightCm, odometer.cadencePerMin);
  odometer.latest = sample;
  odometer.samples = [...samples, sample];
}

/** Returns 0 once no step has arrived for `timeoutMs`. */
export function getCadencePerMin(
  { latest, cadencePerMin }: Odometer,
  nowMs: number,
  timeoutMs: number,
): number {
  return nowMs - latest.timeMs > timeoutMs ? 0 : Math.round(cadencePerMin);
}
