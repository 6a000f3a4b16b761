import { createStore } from 'zustand';

import type { StepSource, StepSourceAccess } from '@/lib/running/stepSource';

const DELIVERY_INTERVAL_MS = 500;

export const fakePedometerStore = createStore(() => ({
  access: 'granted' as StepSourceAccess,
  countsInBackground: true,
  cadencePerMin: 160,
}));

let origin = { timeMs: Date.now(), stepCount: 0 };

/** Like a hardware counter, it follows the wall clock whether or not a timer fires. */
function getStepCount(timeMs: number): number {
  return (
    origin.stepCount +
    Math.floor((fakePedometerStore.getState().cadencePerMin * (timeMs - origin.timeMs)) / 60_000)
  );
}

export function setFakeCadence(cadencePerMin: number): void {
  const timeMs = Date.now();
  origin = { timeMs, stepCount: getStepCount(timeMs) };
  fakePedometerStore.setState({ cadencePerMin });
}

export const FAKE_STEP_SOURCE: StepSource = {
  get countsInBackground() {
    return fakePedometerStore.getState().countsInBackground;
  },
  checkAccess: async () => fakePedometerStore.getState().access,
  readStepHistory: async (fromMs, untilMs) => getStepCount(untilMs) - getStepCount(fromMs),
  subscribeToSteps(onStepCount) {
    const initialCount = getStepCount(Date.now());
    const timer = setInterval(
      () => onStepCount(getStepCount(Date.now()) - initialCount),
      DELIVERY_INTERVAL_MS,
    );
    return {
      readStepCount: async (untilMs) => getStepCount(untilMs) - initialCount,
      remove: () => clearInterval(timer),
    };
  },
};
