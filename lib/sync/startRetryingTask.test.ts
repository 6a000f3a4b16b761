import { focusManager, onlineManager } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { ApiError } from '@/core/api/errors';

import { type RetryingTask, startRetryingTask } from './startRetryingTask';

let task: RetryingTask;

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  vi.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => task.stop());

test.each([
  ['needs-connection', [0, 1, 3, 7, 15, 25, 35, 45, 55, 65, 75]],
  ['internal', [0, 1, 3, 7, 15, 31, 63]],
] as const)('after %s the task runs at %j s', async (code, expectedTimesSec) => {
  const timesSec: number[] = [];
  task = startRetryingTask(async () => {
    timesSec.push(Date.now() / 1000);
    throw new ApiError(code, 'Injected fault');
  });
  await vi.advanceTimersByTimeAsync(80_000);
  expect(timesSec).toEqual(expectedTimesSec);
});

test('reconnection and foregrounding run the task at once, until it is stopped', async () => {
  const runTask = vi.fn(() => Promise.reject(new Error('Injected fault')));
  task = startRetryingTask(runTask);
  for (const isOnline of [false, true]) onlineManager.setOnline(isOnline);
  await vi.advanceTimersByTimeAsync(0);
  for (const isFocused of [false, true]) focusManager.setFocused(isFocused);
  expect(runTask).toHaveBeenCalledTimes(3);

  task.stop();
  for (const isOnline of [false, true]) onlineManager.setOnline(isOnline);
  await vi.advanceTimersByTimeAsync(600_000);
  expect(runTask).toHaveBeenCalledTimes(3);
});

test('requests during a run cause one more run', async () => {
  const runTask = vi.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));
  task = startRetryingTask(runTask);
  task.requestRun();
  task.requestRun();
  expect(runTask).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(runTask).toHaveBeenCalledTimes(2);
});
