import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { OUTDOOR_RUN_RULES } from '@/core/activities/outdoorRun/rules';
import { computeSum } from '@/core/math/scalar';
import { MAX_SESSION_DURATION_SEC } from '@/core/schemas/session';
import { createRecord } from '@/core/session/createRecord';
import { createSession } from '@/core/session/createSession';
import { createSettings } from '@/core/session/createSettings';
import { createSessionRunner } from '@/core/session/sessionRunner';
import { COUNTDOWN_DURATION_MS } from '@/core/session/timing';

import { createRunControls } from './runControls';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** No timer of the session fires meanwhile, as on a locked phone. */
function advanceTime(durationSec) {
  vi.advanceTimersByTime(durationSec * 1000);
}

function startRun({ countsInBackground = false } = {}) {
  const session = createSession(createSettings('outdoor-run'), OUTDOOR_RUN_RULES);
  const runner = createSessionRunner(session, Date.now());
  const dispatchInput = (input) => {
    runner.advanceTo(Date.now());
    runner.dispatchInput(input);
  };
  const subscription = { readStepCount: vi.fn(), remove: vi.fn() };
  const subscribeToSteps = vi.fn(() => subscription);
  const controls = createRunControls(
    { session, runner, dispatchInput, saveContinuation: vi.fn() },
    { subscribeToSteps, countsInBackground },
  );
  controls.startRun();
  advanceTime(COUNTDOWN_DURATION_MS / 1000);
  const getSummary = () => ({
    phase: session.phase,
    durationSec: Math.round(session.elapsedMs / 1000),
    stepCount: session.players[0].count,
  });
  const [deliverSteps] = subscribeToSteps.mock.lastCall;
  return { ...controls, ...subscription, session, deliverSteps, getSummary };
}

it('keeps the time and steps of a period without timer ticks', () => {
  const run = startRun();
  advanceTime(60);
  run.deliverSteps(100);
  advanceTime(300);
  run.deliverSteps(900);
  expect(run.getSummary()).toEqual({ phase: 'running', durationSec: 360, stepCount: 900 });
});

it('separates the standing, running and walking behind a locked screen by the step history', async () => {
  const run = startRun({ countsInBackground: true });
  const startMs = Date.now();
  const cadencesPerMin = [0, 0, 160, 160, 160, 160, 100, 100];
  run.readStepCount.mockImplementation(async (untilMs) =>
    computeSum(cadencesPerMin.slice(0, (untilMs - startMs) / 60_000)),
  );
  advanceTime(8 * 60);
  run.deliverSteps(840);
  await run.pauseRun();

  const { count, calories, statistics, countTimeline } = createRecord(run.session, {});
  expect(count).toBe(840);
  expect(statistics.distanceM).toBe(Math.round(1.7 * (640 * 0.55 + 200 * 0.415)));
  expect(calories).toBeCloseTo((65 * (4 * 7.5 + 4 * 3.8)) / 60, 1);
  expect([120, 360].map((timeSec) => countTimeline[timeSec - 1])).toEqual([0, 640]);
});

it('keeps the delivered steps of a locked screen when the history cannot be read', async () => {
  vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const run = startRun({ countsInBackground: true });
  run.readStepCount.mockRejectedValue(new Error('No motion data'));
  advanceTime(60);
  run.deliverSteps(100);
  advanceTime(300);
  run.deliverSteps(900);
  await vi.runAllTimersAsync();
  expect(run.getSummary()).toEqual({ phase: 'running', durationSec: 360, stepCount: 900 });
});

it('counts the undelivered steps before a pause, and none during it', async () => {
  const run = startRun();
  run.readStepCount.mockResolvedValueOnce(150).mockResolvedValueOnce(400);
  advanceTime(60);
  await run.pauseRun();
  advanceTime(120);
  run.deliverSteps(300);
  await run.resumeRun();
  advanceTime(COUNTDOWN_DURATION_MS / 1000 + 20);
  run.deliverSteps(450);
  expect(run.getSummary()).toEqual({ phase: 'running', durationSec: 80, stepCount: 200 });
});

it('ignores a reading that is lower than an earlier one', () => {
  const run = startRun();
  for (const stepCount of [100, 80, 120]) {
    advanceTime(40);
    run.deliverSteps(stepCount);
  }
  expect(run.getSummary().stepCount).toBe(120);
});

it('pauses with the delivered steps when the history cannot be read', async () => {
  vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const run = startRun();
  advanceTime(60);
  run.deliverSteps(100);
  run.readStepCount.mockRejectedValue(new Error('No motion data'));
  await run.pauseRun();
  expect(run.getSummary()).toEqual({ phase: 'paused', durationSec: 60, stepCount: 100 });
});

it('ends a forgotten run at the maximum duration, with the steps until then', async () => {
  const run = startRun({ countsInBackground: true });
  const endMs = Date.now() + MAX_SESSION_DURATION_SEC * 1000;
  run.readStepCount.mockImplementation(async (untilMs) => (untilMs <= endMs ? 5000 : 9000));
  advanceTime(2 * MAX_SESSION_DURATION_SEC);
  run.deliverSteps(9000);
  await run.pauseRun();
  await vi.runAllTimersAsync();
  expect(run.getSummary()).toEqual({
    phase: 'finished',
    durationSec: MAX_SESSION_DURATION_SEC,
    stepCount: 5000,
  });
  expect(run.remove).toHaveBeenCalledOnce();
});
