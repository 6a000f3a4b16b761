import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { StepSource } from './stepSource';

/** iOS records steps while the app is suspended. Android stops the sensor in the background, and has no history. */
const HAS_STEP_HISTORY = Platform.OS === 'ios';

async function readStepHistory(fromMs: number, untilMs: number): Promise<number> {
  return (await Pedometer.getStepCountAsync(new Date(fromMs), new Date(untilMs))).steps;
}

export function createPedometerSource(): StepSource {
  return {
    countsInBackground: HAS_STEP_HISTORY,
    async checkAccess(canPrompt) {
      if (!(await Pedometer.isAvailableAsync())) return 'unavailable';
      const { granted } = await (canPrompt
        ? Pedometer.requestPermissionsAsync()
        : Pedometer.getPermissionsAsync());
      return granted ? 'granted' : 'denied';
    },
    readStepHistory,
    subscribeToSteps(onStepCount) {
      const startMs = Date.now();
      let deliveredCount = 0;
      const subscription = Pedometer.watchStepCount(({ steps }) => {
        deliveredCount = steps;
        onStepCount(steps);
      });
      return {
        readStepCount: async (untilMs) =>
          HAS_STEP_HISTORY ? readStepHistory(startMs, untilMs) : deliveredCount,
        remove: () => subscription.remove(),
      };
    },
  };
}
