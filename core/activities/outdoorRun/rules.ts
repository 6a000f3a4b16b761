import { clamp, getFraction, interpolate } from '@/core/math/scalar';
import {
  addStepSample,
  createOdometer,
  getCadencePerMin,
  RUNNING_CADENCE_PER_MIN,
  type Odometer,
} from '@/core/running/odometer';
import { addCount } from '@/core/session/feedback';
import type { ActivityContext, SessionInput } from '@/core/session/types';

import type { ActivityRules } from '../types';
import { OUTDOOR_RUN_DEFINITION } from './definition';

/** Its value is the run's cumulative step count. */
const STEP_COUNT_COMMAND = 'stepCount';
/** Its value is the `elapsedMs` at which the next step count was reached. */
const READING_TIME_COMMAND = 'readingTime';
/** One reading for the whole time behind a locked screen would average running with walking and standing. */
export const HISTORY_INTERVAL_MS = 60_000;
const WALKING_MET = 3.8;
/** A pedometer can hold steps back for several seconds. */
const CADENCE_TIMEOUT_MS = 10_000;

export interface OutdoorRunState {
  odometer: Odometer;
  readingTimeMs: number;
  /** Time spent at a running cadence. */
  runningDurationMs: number;
  /** Reaches the latest reading, with the steps of each reading spread evenly over the time before it. */
  countTimeline: number[];
}

/** Returns the inputs that report the run's cumulative `stepCount` at `elapsedMs`. */
export function createReadingInputs(elapsedMs: number, stepCount: number): SessionInput[] {
  return [
    { type: 'command', name: READING_TIME_COMMAND, value: elapsedMs },
    { type: 'command', name: STEP_COUNT_COMMAND, value: stepCount },
  ];
}

export function getOutdoorCadencePerMin({ odometer }: OutdoorRunState, elapsedMs: number): number {
  return getCadencePerMin(odometer, elapsedMs, CADENCE_TIMEOUT_MS);
}

function applyStepCount(state: OutdoorRunState, context: ActivityContext, stepCount: number): void {
  const { odometer, countTimeline, readingTimeMs: timeMs } = state;
  const previous = odometer.latest;
  if (!Number.isInteger(stepCount) || stepCount < previous.stepCount) return;

  addCount(context, 0, stepCount - previous.stepCount);
  addStepSample(odometer, { timeMs, stepCount });
  if (odometer.cadencePerMin >= RUNNING_CADENCE_PER_MIN) state.runningDurationMs += timeMs - previous.timeMs;
  for (let endMs = (countTimeline.length + 1) * 1000; endMs <= timeMs; endMs += 1000) {
    const fraction = getFraction(endMs, previous.timeMs, timeMs);
    countTimeline.push(Math.round(interpolate(previous.stepCount, stepCount, fraction)));
  }
}

export const OUTDOOR_RUN_RULES: ActivityRules<OutdoorRunState> = {
  createState: ({ settings }) => ({
    odometer: createOdometer(settings.heightCm),
    readingTimeMs: 0,
    runningDurationMs: 0,
    countTimeline: [],
  }),

  applyCommand(state, context, name, value) {
    if (name === READING_TIME_COMMAND)
      state.readingTimeMs = clamp(value, state.readingTimeMs, context.elapsedMs);
    else if (name === STEP_COUNT_COMMAND) applyStepCount(state, context, value);
  },

  getResult({ odometer, runningDurationMs, countTimeline }, { elapsedMs }) {
    return {
      statistics: { distanceM: Math.round(odometer.distanceM) },
      averageMet: interpolate(
        WALKING_MET,
        OUTDOOR_RUN_DEFINITION.met,
        runningDurationMs / Math.max(1, elapsedMs),
      ),
      countTimeline: Array.from(
        { length: Math.ceil(elapsedMs / 1000) },
        (_, index) => countTimeline[index] ?? odometer.latest.stepCount,
      ),
    };
  },
};
