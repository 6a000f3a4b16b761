import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { StepSource } from './stepSource';

/** iOS records steps while the app is suspended. Android stops the sensor in the background, and has no history. */
const HAS_STEP_HISTORY = Platform.OS === 'ios';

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
    subscribeToSteps(onStepCount) {
      const startDate = new Date();
      let deliveredCount = 0;
      const subscription = Pedometer.watchStepCount(({ steps }) => {
        deliveredCount = steps;
        onStepCount(steps);
      });
      return {
        readStepCount: async (untilMs) =>
          HAS_STEP_HISTORY
            ? (await Pedometer.getStepCountAsync(startDate, new Date(untilMs))).steps
            : deliveredCount,
        remove: () => subscription.remove(),
      };
    },
  };
}
