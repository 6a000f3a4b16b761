import { beforeEach, expect, it, jest } from '@jest/globals';
import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { createPedometerSource } from './createPedometerSource';

jest.mock('expo-sensors', () => ({ Pedometer: {} }));

beforeEach(() => {
  Object.assign(Pedometer, {
    isAvailableAsync: async () => true,
    getPermissionsAsync: async () => ({ granted: false }),
    requestPermissionsAsync: async () => ({ granted: true }),
    getStepCountAsync: async () => ({ steps: 900 }),
    watchStepCount: jest.fn(() => ({ remove() {} })),
  });
});

it('prompts only when allowed, and reports a missing sensor', async () => {
  const { checkAccess } = createPedometerSource();
  expect(await checkAccess(false)).toBe('denied');
  expect(await checkAccess(true)).toBe('granted');
  Pedometer.isAvailableAsync = async () => false;
  expect(await checkAccess(true)).toBe('unavailable');
});

it('reads the step history on iOS, and the delivered count on Android', async () => {
  const onStepCount = jest.fn();
  const subscription = createPedometerSource().subscribeToSteps(onStepCount);
  Pedometer.watchStepCount.mock.lastCall[0]({ steps: 40 });

  expect(onStepCount).toHaveBeenCalledWith(40);
  expect(await subscription.readStepCount(Date.now())).toBe(Platform.OS === 'ios' ? 900 : 40);
});

it('passes the range of a history query as dates', async () => {
  Pedometer.getStepCountAsync = async (start, end) => ({ steps: (end.getTime() - start.getTime()) / 500 });
  expect(await createPedometerSource().readStepHistory(60_000, 120_000)).toBe(120);
});
