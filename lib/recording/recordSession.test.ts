import { beforeEach, expect, test, vi } from 'vitest';

import { createSettings } from '@/core/session/createSettings';
import { openMemoryDatabase } from '@/dev/database/openMemoryDatabase';
import { createSampleSession } from '@/dev/database/sampleRecords';
import { createLiveSession } from '@/dev/testing/createLiveSession';
import { getDatabase, setDatabase } from '@/lib/db/currentDatabase';
import { readRecord } from '@/lib/db/recordQueries';
import { VIDEO_FILES } from '@/lib/videos/videoFiles';
import { readVideo } from '@/lib/videos/videoStore';

import { recordingStore, waitForRecording } from './recordingStore';
import { recordSession } from './recordSession';

vi.mock('@/lib/videos/videoFiles', () => ({ VIDEO_FILES: { getFreeBytes: vi.fn(), removeVideo: vi.fn() } }));
vi.spyOn(console, 'warn').mockImplementation(() => {});

function throwError() {
  throw new Error('Encoder failed');
}

beforeEach(async () => {
  setDatabase(await openMemoryDatabase());
  VIDEO_FILES.getFreeBytes.mockResolvedValue(200_000_000);
});

async function startRope(settings, createOverrides = () => ({})) {
  const live = createLiveSession(createSettings('rope', settings));
  const phases = [];
  const startRecording = (request) => ({
    enterPhase: (phase) => phases.push(phase),
    stop: async () => ({ state: 'saved', durationMs: live.session.elapsedMs }),
    ...createOverrides(request),
  });
  const stopRecording = recordSession(live, startRecording, () => ({}));
  const getStatus = () => recordingStore.getState()[live.id];
  const getVideo = () => getDatabase().read((executor) => readVideo(executor, live.id));
  const expectStopped = (earlyStopReason) =>
    expect.poll(getStatus, { timeout: 20_000 }).toEqual({ step: 'stopped', earlyStopReason });
  return { ...live, phases, stopRecording, getStatus, getVideo, expectStopped };
}

test('a video is recording from the countdown, then saved and linked to its session', async () => {
  const { id, session, runner, endingStore, playUntil, phases, getVideo, expectStopped } = await startRope({
    target: 30,
  });
  await playUntil(() => session.elapsedMs > 1000);
  expect(await getVideo()).toMatchObject({ activity: 'rope', state: 'recording' });
  runner.dispatchInput({ type: 'pause', reason: 'user' });
  runner.dispatchInput({ type: 'resume' });
  await playUntil(() => false);

  await expectStopped(null);
  expect(phases).toEqual(['countdown', 'running', 'paused', 'countdown', 'running']);
  expect(await getVideo()).toMatchObject({ state: 'saved', durationSec: 30 });
  endingStore.setState({ status: 'saved', record: createSampleSession({ id }) });
  expect(await getDatabase().read((executor) => readRecord(executor, 'session', id))).toMatchObject({
    videoId: id,
  });
});

test('waitForRecording resolves only once the video is stored', async () => {
  const { id, session, runner, playUntil, getVideo } = await startRope();
  await playUntil(() => session.elapsedMs > 1000);
  const storedVideo = waitForRecording(id).then(getVideo);
  await playUntil(() => session.elapsedMs > 2000);
  runner.dispatchInput({ type: 'finish' });
  expect(await storedVideo).toMatchObject({ state: 'saved', durationSec: 2 });
});

test('leaving in Setup records nothing', async () => {
  const { runner, stopRecording, phases, getStatus, getVideo } = await startRope();
  runner.dispatchInput({ type: 'finish' });
  stopRecording();
  expect([phases, getStatus(), await getVideo()]).toEqual([[], undefined, null]);
});

test('the video of a discarded session is deleted', async () => {
  const { id, session, runner, endingStore, playUntil, getVideo } = await startRope();
  await playUntil(() => session.elapsedMs > 100);
  runner.dispatchInput({ type: 'finish' });
  endingStore.setState({ status: 'discarded' });
  await expect.poll(getVideo, { timeout: 20_000 }).toBeNull();
  expect(VIDEO_FILES.removeVideo).toHaveBeenCalledWith({ userId: getDatabase().userId, videoId: id });
});

test.each([
  ['a longer session continues', { mode: 'free', target: 0 }, 'duration', 'running'],
  ['a 180 s session fits', { target: 180 }, null, 'finished'],
])('recording ends at 3 minutes: %s', async (_, settings, reason, phase) => {
  const stop = vi.fn(async () => ({ state: 'saved', durationMs: session.elapsedMs }));
  const { session, playUntil, expectStopped } = await startRope(settings, () => ({ stop }));
  await playUntil(() => session.elapsedMs > 185_000);
  await expectStopped(reason);
  expect(stop).toHaveLastResolvedWith({ state: 'saved', durationMs: 180_000 });
  expect(session.phase).toBe(phase);
});

test('recording ends with a warning below 200 MB, and keeps what it has', async () => {
  const { session, playUntil, getStatus, getVideo, expectStopped } = await startRope();
  await playUntil(() => session.elapsedMs > 10_000);
  expect(getStatus().step).toBe('recording');
  VIDEO_FILES.getFreeBytes.mockResolvedValue(199_999_999);
  await playUntil(() => session.elapsedMs > 15_000);
  await expectStopped('storage');
  expect(session).toMatchObject({ phase: 'running', hint: { message: { key: 'videos.hints.storage' } } });
  expect(await getVideo()).toMatchObject({ state: 'saved', durationSec: 12 });
});

test('recording ends ten minutes after its start in a paused session', async () => {
  const { session, runner, playUntil, getStatus, expectStopped } = await startRope();
  await playUntil(() => session.elapsedMs > 1000);
  runner.dispatchInput({ type: 'pause', reason: 'user' });
  await playUntil(() => session.clockMs > 600_000);
  expect(getStatus().step).toBe('recording');
  await playUntil(() => session.clockMs > 605_000);
  await expectStopped('longPause');
  expect(session.phase).toBe('paused');
});

test.each([
  ['at its start', throwError, undefined],
  ['in a tick', () => ({ onTick: throwError }), 'saved'],
  ['asynchronously', ({ onError }) => queueMicrotask(() => onError(new Error('Disk full'))), 'saved'],
  ['when it stops', () => ({ stop: async () => throwError() }), undefined],
])('a recording that fails %s leaves the result unchanged', async (_, createOverrides, state) => {
  const unrecorded = createLiveSession(createSettings('rope', { target: 30 }));
  await unrecorded.playUntil(() => false);
  const { session, playUntil, getVideo, expectStopped } = await startRope({ target: 30 }, createOverrides);
  await playUntil(() => false);
  await expectStopped('error');
  expect(session.players[0].count).toBeGreaterThan(30);
  expect(session.countTimeline).toEqual(unrecorded.session.countTimeline);
  expect((await getVideo())?.state).toBe(state);
});
