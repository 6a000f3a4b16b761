import { AppState } from 'react-native';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { OUTDOOR_RUN_RULES } from '@/core/activities/outdoorRun/rules';
import { clamp, computeSum } from '@/core/math/scalar';
import { MAX_SESSION_DURATION_SEC } from '@/core/schemas/session';
import { createSettings } from '@/core/session/createSettings';
import { COUNTDOWN_DURATION_MS } from '@/core/session/timing';
import { openMemoryDatabase } from '@/dev/database/openMemoryDatabase';
import { getDatabase, setDatabase } from '@/lib/db/currentDatabase';
import { readRecords } from '@/lib/db/recordQueries';
import { recoverSession } from '@/lib/db/sessionStore';
import { setServices } from '@/lib/services';
import { createSessionController } from '@/lib/session/sessionController';

import { createRunControls } from './runControls';
import { startRunRecovery } from './startRunRecovery';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('react-native', () => ({ AppState: { addEventListener: vi.fn(() => ({ remove: vi.fn() })) } }));
vi.mock('@/lib/session/sessionAudio', () => ({ playAudioCues() {}, createStatusSpeaker: () => () => {} }));

const START_MS = Date.parse('2026-12-17T08:00Z');
const COUNTDOWN_SEC = COUNTDOWN_DURATION_MS / 1000;
let stepSource, onRecovered;

const readSessions = () => getDatabase().read((executor) => readRecords(executor, 'session'));
const flushPromises = () => vi.advanceTimersByTimeAsync(0);
const skipMinutes = (durationMin) => vi.setSystemTime(Date.now() + durationMin * 60_000);

/** Each segment is `[durationMin, cadencePerMin]`, and the first begins at `START_MS`. */
function setHistory(...segments) {
  const cadences = segments.flatMap(([durationMin, cadencePerMin]) => Array(durationMin).fill(cadencePerMin));
  const getStepCount = (timeMs) =>
    Math.round(
      computeSum(
        cadences.map((cadence, index) => cadence * clamp((timeMs - START_MS) / 60_000 - index, 0, 1)),
      ),
    );
  stepSource.readStepHistory = async (fromMs, untilMs) => getStepCount(untilMs) - getStepCount(fromMs);
}

function startRun() {
  const settings = createSettings('outdoor-run', { heightCm: 180, weightKg: 80 });
  const controller = createSessionController(settings, OUTDOOR_RUN_RULES);
  const controls = createRunControls(controller, stepSource);
  const subscribedMs = Date.now();
  const readStepCount = (untilMs) => stepSource.readStepHistory(subscribedMs, untilMs);
  stepSource.subscribeToSteps = vi.fn(() => ({ readStepCount, remove() {} }));
  controller.connect();
  controls.startRun();
  const [deliverSteps] = stepSource.subscribeToSteps.mock.lastCall;
  async function runInForeground(durationSec) {
    for (let second = 0; second < durationSec; second++) {
      await vi.advanceTimersByTimeAsync(1000);
      deliverSteps(await readStepCount(Date.now()));
    }
  }
  return { ...controls, runInForeground, finishRun: () => controller.dispatchInput({ type: 'finish' }) };
}

/** `clearAllTimers` alone would also reset the clock. */
function stopTimers() {
  const nowMs = Date.now();
  vi.clearAllTimers().setSystemTime(nowMs);
}

async function lockScreen() {
  AppState.addEventListener.mock.lastCall[1]('background');
  await flushPromises();
  stopTimers();
}

async function runAndLock(foregroundSec = 60) {
  const run = startRun();
  await run.runInForeground(COUNTDOWN_SEC + foregroundSec);
  await lockScreen();
  return run;
}

/** Recovers in the order of `startAccount`. */
async function restartApp() {
  stopTimers();
  await startRunRecovery(getDatabase(), onRecovered);
  if (await recoverSession()) onRecovered();
  await flushPromises();
  return readSessions();
}

beforeEach(async () => {
  setDatabase(await openMemoryDatabase());
  stepSource = { countsInBackground: true, checkAccess: vi.fn(async () => 'granted') };
  onRecovered = vi.fn();
  setServices({ loadStepSource: async () => stepSource });
  setHistory([40, 160]);
  vi.useFakeTimers({ now: START_MS - COUNTDOWN_DURATION_MS });
});
afterEach(() => void vi.useRealTimers());

it('gives a terminated run the record of one that was finished on return', async () => {
  setHistory([5, 100], [20, 165], [3, 0], [12, 150]);
  const run = await runAndLock();
  skipMinutes(39);
  await run.pauseRun();
  run.finishRun();
  await flushPromises();
  const [{ id, isCompleted, pauseCount, ...expected }] = await readSessions();
  expect(expected).toMatchObject({ durationSec: 2400, count: 5600 });

  setDatabase(await openMemoryDatabase());
  vi.setSystemTime(START_MS - COUNTDOWN_DURATION_MS);
  await runAndLock();
  skipMinutes(600);
  await restartApp();
  expect(await restartApp()).toMatchObject([expected]);
  expect(onRecovered).toHaveBeenCalledOnce();
  expect(stepSource.checkAccess.mock.calls).toEqual([[false]]);
});

it.each([
  ['before five minutes of few steps, despite a later walk', 20, 600, 10 * 60],
  ['at the restart', 160, 12.5, 12.5 * 60],
  ['at the maximum duration', 160, 600, MAX_SESSION_DURATION_SEC],
  ['at its checkpoint when the clock was set back', 160, -60, 60],
])('ends the run %s', async (_description, cadencePerMin, restartMin, durationSec) => {
  setHistory([10, 160], [5, cadencePerMin], [300, 160]);
  await runAndLock();
  vi.setSystemTime(START_MS + restartMin * 60_000);
  expect(await restartApp()).toMatchObject([{ durationSec, count: (160 * durationSec) / 60 }]);
});

it.each([
  [160, [{ durationSec: 2400, count: 6400 }]],
  [0, []],
])(
  'recovers a run at %i steps a minute that was locked during its countdown as %j',
  async (cadence, expected) => {
    setHistory([40, cadence]);
    startRun();
    await lockScreen();
    skipMinutes(60);
    expect(await restartApp()).toMatchObject(expected);
  },
);

it('continues after a long stop that preceded the checkpoint', async () => {
  setHistory([1, 160], [10, 0], [10, 160]);
  await startRun().runInForeground(COUNTDOWN_SEC + 60);
  await vi.advanceTimersByTimeAsync(9 * 60_000);
  await lockScreen();
  skipMinutes(60);
  expect(await restartApp()).toMatchObject([{ durationSec: 21 * 60, count: 11 * 160 }]);
});

it.each([
  ['pauseRun', 60, [{ durationSec: 60, count: 160 }]],
  ['finishRun', 60, [{ durationSec: 60, count: 160 }]],
  ['pauseRun', 0, []],
  ['finishRun', 0, []],
])('does not extend a run after %s at %i s', async (method, durationSec, expected) => {
  const run = startRun();
  await run.runInForeground(COUNTDOWN_SEC + durationSec);
  await run[method]();
  await flushPromises();
  skipMinutes(60);
  expect(await restartApp()).toMatchObject(expected);
});

it('excludes the time and steps of a pause when locked during the next countdown', async () => {
  const run = startRun();
  await run.runInForeground(COUNTDOWN_SEC + 60);
  await run.pauseRun();
  await run.runInForeground(120 - COUNTDOWN_SEC);
  await run.resumeRun();
  await lockScreen();
  skipMinutes(60);
  expect(await restartApp()).toMatchObject([{ durationSec: 38 * 60, count: 38 * 160, pauseCount: 1 }]);
});

it('does not extend a run on a phone without a step history', async () => {
  stepSource.countsInBackground = false;
  await runAndLock();
  skipMinutes(60);
  expect(await restartApp()).toMatchObject([{ durationSec: 60, count: 160 }]);
});

it.each([
  ['access is denied', { checkAccess: async () => 'denied' }],
  ['the history fails', { readStepHistory: () => Promise.reject(new Error('No motion data')) }],
  ['the history has expired', { readStepHistory: async () => 0 }],
  ['the history never answers', { readStepHistory: () => new Promise(() => {}) }],
])('saves the checkpoint when %s', async (_description, overrides) => {
  await runAndLock();
  skipMinutes(60);
  vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
  Object.assign(stepSource, overrides);
  await restartApp();
  await vi.runAllTimersAsync();
  expect(await readSessions()).toMatchObject([{ durationSec: 60, count: 160 }]);
});

it('keeps both runs, without overlap, when the app is terminated again before the history answers', async () => {
  await runAndLock();
  skipMinutes(9);
  stepSource.checkAccess.mockReturnValueOnce(new Promise(() => {}));
  expect(await restartApp()).toEqual([]);
  vi.setSystemTime(START_MS + 15 * 60_000 - COUNTDOWN_DURATION_MS);
  await runAndLock(0);
  skipMinutes(60);
  const durationsMin = (await restartApp()).map(({ durationSec }) => durationSec / 60);
  expect(durationsMin.sort()).toEqual([10, 25]);
});

it('leaves the checkpoint of a session that began while the history was read', async () => {
  await runAndLock();
  skipMinutes(9);
  let grantAccess;
  stepSource.checkAccess.mockReturnValueOnce(new Promise((resolve) => (grantAccess = resolve)));
  await restartApp();
  await runAndLock(15);
  grantAccess('granted');
  await flushPromises();
  expect(await readSessions()).toHaveLength(1);
  expect(await restartApp()).toHaveLength(2);
});
