import { AppState } from 'react-native';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import type { ActivityId } from '@/core/activities/ids';
import { RULES_LOADERS } from '@/core/activities/rulesRegistry';
import { createSettings } from '@/core/session/createSettings';
import { addCount } from '@/core/session/feedback';
import { openMemoryDatabase } from '@/dev/database/openMemoryDatabase';
import { getDatabase, setDatabase } from '@/lib/db/currentDatabase';
import { readRecords } from '@/lib/db/recordQueries';
import { recoverSession } from '@/lib/db/sessionStore';
import { type Services, setServices } from '@/lib/services';

import { createSessionController } from './sessionController';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('react-native', () => ({ AppState: { addEventListener: vi.fn(() => ({ remove: vi.fn() })) } }));
vi.mock('./sessionAudio', () => ({ playAudioCues: vi.fn(), createStatusSpeaker: () => vi.fn() }));

const readSessions = (database = getDatabase()) =>
  database.read((executor) => readRecords(executor, 'session'));

async function startSession(activityId: ActivityId, onFinish?: () => Promise<void>) {
  const controller = createSessionController(
    createSettings(activityId),
    RULES_LOADERS[activityId](),
    onFinish,
  );
  const disconnect = controller.connect();
  controller.dispatchInput({ type: 'start', countdownMs: 0 });
  async function leaveSession() {
    disconnect();
    await vi.advanceTimersByTimeAsync(0);
  }
  return { controller, leaveSession };
}

beforeEach(async () => {
  setDatabase(await openMemoryDatabase());
  setServices({ getMonotonicTimeMs: () => Date.now() } as Services);
  vi.stubEnv('TZ', 'Asia/Kolkata');
  vi.useFakeTimers({ toFake: ['Date', 'setInterval', 'clearInterval'] });
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

test('a session at 2026-12-17T19:25Z in Asia/Kolkata is filed under 18 December', async () => {
  vi.setSystemTime('2026-12-17T19:25Z');
  const { controller, leaveSession } = await startSession('rope');
  addCount(controller.session, 0, 3);
  await vi.advanceTimersByTimeAsync(3000);
  await leaveSession();
  expect(await readSessions()).toMatchObject([{ count: 3, localDate: '2026-12-18' }]);
});

test('a run that is suspended from its start until after midnight keeps its start time', async () => {
  vi.setSystemTime('2026-12-17T23:55+05:30');
  const { controller, leaveSession } = await startSession('outdoor-run');
  vi.setSystemTime('2026-12-18T00:15+05:30');
  controller.update();
  await leaveSession();
  expect(await readSessions()).toMatchObject([
    { durationSec: 1200, startedAt: '2026-12-17T18:25:00.000Z', localDate: '2026-12-17' },
  ]);
});

test('a session is checkpointed every 5 s', async () => {
  await startSession('outdoor-run');
  await vi.advanceTimersByTimeAsync(19_000);
  expect(await recoverSession()).toMatchObject({ durationSec: 15 });
});

test('a camera session pauses and is checkpointed in the background', async () => {
  const { controller } = await startSession('rope');
  await vi.advanceTimersByTimeAsync(2000);
  addCount(controller.session, 0, 3);
  vi.mocked(AppState.addEventListener).mock.lastCall![1]('background');
  await vi.advanceTimersByTimeAsync(20_000);
  expect(controller.session.phase).toBe('paused');
  expect(await recoverSession()).toMatchObject({ count: 3, durationSec: 2 });
});

test('Result keeps the screen awake through a rest, until the idle timeout', async () => {
  const { controller } = await startSession('rope');
  controller.dispatchInput({ type: 'finish' });
  vi.advanceTimersByTime(4 * 60_000);
  expect(controller.snapshotStore.getState().isIdle).toBe(false);
  vi.advanceTimersByTime(2 * 60_000);
  expect(controller.snapshotStore.getState().isIdle).toBe(true);
});

test.each([
  [9, 'discarded', 0],
  [12, 'saved', 1],
])('%i s without a count are %s, and leave no checkpoint', async (durationSec, status, sessionCount) => {
  const { controller, leaveSession } = await startSession('outdoor-run');
  await vi.advanceTimersByTimeAsync(durationSec * 1000);
  await leaveSession();
  expect(controller.endingStore.getState()?.status).toBe(status);
  expect(await recoverSession()).toBeNull();
  expect(await readSessions()).toHaveLength(sessionCount);
});

test.each([
  ['saveRecord', 1],
  ['discardRecord', 0],
] as const)('%s after a failed save leaves %i session(s) at the next start', async (method, sessionCount) => {
  vi.spyOn(console, 'error').mockImplementationOnce(() => {});
  const { controller, leaveSession } = await startSession(
    'outdoor-run',
    vi.fn().mockRejectedValueOnce(new Error('Disk full')),
  );
  await vi.advanceTimersByTimeAsync(12_000);
  await leaveSession();
  expect(controller.endingStore.getState()?.status).toBe('failed');
  await controller[method]();
  await recoverSession();
  expect(await readSessions()).toHaveLength(sessionCount);
});

test('a session that outlives a change of account is saved to its own', async () => {
  const ownDatabase = getDatabase();
  const { leaveSession } = await startSession('outdoor-run');
  await vi.advanceTimersByTimeAsync(12_000);
  setDatabase(await openMemoryDatabase('other'));
  await leaveSession();
  expect(await readSessions()).toEqual([]);
  expect(await readSessions(ownDatabase)).toHaveLength(1);
});
