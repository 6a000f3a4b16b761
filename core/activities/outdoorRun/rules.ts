import { getFraction, interpolate } from '@/core/math/scalar';
import {
  addStepSample,
  createOdometer,
  getCadencePerMin,
  RUNNING_CADENCE_PER_MIN,
  type Odometer,
} from '@/core/running/odometer';
import { addCount } from '@/core/session/feedback';

import type { ActivityRules } from '../types';
import { OUTDOOR_RUN_DEFINITION } from './definition';

/** Its value is the run's cumulative step count. */
export const STEP_COUNT_COMMAND = 'stepCount';
const WALKING_MET = 3.8;
/** A pedometer can hold steps back for several seconds. */
const CADENCE_TIMEOUT_MS = 10_000;

export interface OutdoorRunState {
  odometer: Odometer;
  /** Time spent at a running cadence. */
  runningDurationMs: number;
  /** Reaches the latest reading, with the steps of each reading spread evenly over the time before it. */
  countTimeline: number[];
}

export function getOutdoorCadencePerMin({ odometer }: OutdoorRunState, elapsedMs: number): number {
  return getCadencePerMin(odometer, elapsedMs, CADENCE_TIMEOUT_MS);
}

export const OUTDOOR_RUN_RULES: ActivityRules<OutdoorRunState> = {
  createState: ({ settings }) => ({
    odometer: createOdometer(settings.heightCm),
    runningDurationMs: 0,
    countTimeline: [],
  }),

  applyCommand(state, context, name, stepCount) {
    const { odometer, countTimeline } = state;
    const previous = odometer.latest;
    const timeMs = context.elapsedMs;
    if (name !== STEP_COUNT_COMMAND || !Number.isInteger(stepCount) || stepCount <= previous.stepCount)
      return;

    addCount(context, 0, stepCount - previous.stepCount);
    addStepSample(odometer, { timeMs, stepCount });
    if (odometer.cadencePerMin >= RUNNING_CADENCE_PER_MIN)
      state.runningDurationMs += timeMs - previous.timeMs;
    for (let endMs = (countTimeline.length + 1) * 1000; endMs <= timeMs; endMs += 1000) {
      const fraction = getFraction(endMs, previous.timeMs, timeMs);
      countTimeline.push(Math.round(interpolate(previous.stepCount, stepCount, fraction)));
    }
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
