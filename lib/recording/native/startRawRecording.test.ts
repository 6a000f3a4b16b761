import { expect, test, vi } from 'vitest';

import { createReplay } from '@/core/recording/replayLog';
import { createSettings } from '@/core/session/createSettings';
import { SKILLED_PLAYERS } from '@/dev/bots/botRegistry';
import { openMemoryDatabase } from '@/dev/database/openMemoryDatabase';
import { createLiveSession } from '@/dev/testing/createLiveSession';
import { createTestProfile } from '@/dev/testing/createTestProfile';
import { createWorkoutSettings } from '@/dev/testing/createWorkoutSettings';
import { setDatabase } from '@/lib/db/currentDatabase';
import { OVERLAY_LOADERS } from '@/overlays/overlayRegistry';
import { drawVideoFrame } from '@/overlays/video/drawVideoFrame';

import { recordingStore } from '../recordingStore';
import { recordSession } from '../recordSession';
import { PREVIEW_DELAY_MS, startRawRecording } from './startRawRecording';

vi.mock('@/lib/videos/videoFiles', () => ({
  VIDEO_FILES: { getFreeBytes: async () => 1e10, removeVideo: vi.fn() },
}));
vi.spyOn(console, 'warn').mockImplementation(() => {});

/** Returns every drawing call of a frame with its arguments. */
function serializeFrame(scene) {
  const calls = [];
  const createMethod =
    (_, name) =>
    (...parameters) => {
      calls.push([name, parameters]);
      if (name.startsWith('with')) parameters.at(-1)();
      return 100;
    };
  drawVideoFrame(new Proxy({}, { get: createMethod }), scene, (rect) => calls.push(rect));
  // Maze cells are passed as points, and refer to each other through `exits`.
  return JSON.stringify(calls, (key, value) => (key === 'exits' ? undefined : value));
}

async function startRecordedSession(settings, deviceOverrides = {}) {
  setDatabase(await openMemoryDatabase());
  const live = createLiveSession(settings);
  const scene = {
    session: live.session,
    overlay: OVERLAY_LOADERS[settings.activityId](),
    appearance: { avatar: createTestProfile().avatar, hasCrown: true },
    translate: JSON.stringify,
  };
  const files = { log: '', manifest: null };
  const clipStartsMs = [];
  const device = {
    startClip: async () => ({
      startTimeMs: clipStartsMs[clipStartsMs.push(live.getTimeMs()) - 1],
      stop: async () => {},
    }),
    openMicrophone: async () => null,
    appendToLog: (text) => (files.log += text),
    writeManifest: (manifest) => (files.manifest = JSON.parse(JSON.stringify(manifest))),
    ...deviceOverrides,
  };
  recordSession(
    live,
    (request) => startRawRecording(request, device),
    () => scene,
  );

  async function playWithPause(durationMs) {
    const { session, runner, playUntil } = live;
    await playUntil(() => session.elapsedMs >= durationMs / 2);
    runner.dispatchInput({ type: 'pause', reason: 'user' });
    const resumeMs = session.clockMs + 2000;
    await playUntil(() => session.clockMs >= resumeMs);
    runner.dispatchInput({ type: 'resume' });
    await playUntil(() => session.elapsedMs >= durationMs);
    runner.dispatchInput({ type: 'finish' });
    await vi.waitUntil(() => recordingStore.getState()[live.id].step === 'stopped', {
      interval: 1,
      timeout: 20_000,
    });
  }
  return { ...live, scene, files, clipStartsMs, playWithPause };
}

test.each([
  ...[...Object.keys(SKILLED_PLAYERS), 'run-in-place'].map((id) => [id, createSettings(id), null]),
  ['workout', createWorkoutSettings([['squat', 30]]), null],
  ['two players', createSettings('fruit-slice', { playerMode: 'competitive' }), null],
  ['a live match', createSettings('rope', { arenaRoomId: 'room' }), 4321],
  ['a live match joined late', createSettings('fruit-slice', { arenaRoomId: 'room' }), -1234],
])('the replay log reproduces the frames of %s', async (_, settings, countdownMs) => {
  const { session, runner, scene, files, playWithPause } = await startRecordedSession(settings);
  const liveFrames = new Map();
  runner.addObserver({
    onTick: () =>
      session.activeTickCount % 10 === 1 && liveFrames.set(session.tickCount, serializeFrame(scene)),
  });
  if (countdownMs !== null) runner.dispatchInput({ type: 'start', countdownMs });
  await playWithPause(14_000);

  const replay = createReplay(files.manifest.start, files.log, session.rules);
  const frames = files.manifest.clips.flatMap((clip) => clip.frames);
  expect(frames.length).toBeGreaterThan(370);
  const sampledFrames = frames.filter(({ tickCount }) => liveFrames.has(tickCount));
  expect(sampledFrames.length).toBeGreaterThan(70);
  for (const { tickCount } of sampledFrames) {
    replay.advanceToTick(tickCount);
    expect(replay.session.phase).toBe('running');
    expect(serializeFrame({ ...scene, session: replay.session })).toBe(liveFrames.get(tickCount));
  }
});

test('a pause starts a new clip, and frames follow the camera clock when music shifts the session clock', async () => {
  const { session, runner, files, clipStartsMs, getTimeMs, playWithPause } = await startRecordedSession(
    createSettings('rope'),
  );
  const tickTimesMs = new Map();
  runner.addObserver({
    onTick: () => tickTimesMs.set(session.tickCount, getTimeMs()),
    onInput: () => runner.shiftClock(-3),
  });
  await playWithPause(10_000);

  const { clips } = files.manifest;
  expect(clips.map(({ fileName, frames }) => [fileName, Math.round(frames.length / 30)])).toEqual([
    ['raw/clip0.mp4', 5],
    ['raw/clip1.mp4', 5],
  ]);
  clips.forEach(({ frames }, index) => {
    for (const { tickCount, timeMs } of frames) {
      expect(
        Math.abs(clipStartsMs[index] + timeMs + PREVIEW_DELAY_MS - tickTimesMs.get(tickCount)),
      ).toBeLessThan(37);
    }
  });
});

test('the last frame is the tick that finished the session', async () => {
  const { session, files, playWithPause } = await startRecordedSession(
    createSettings('rope', { mode: 'count', target: 10 }),
  );
  await playWithPause(60_000);
  const replay = createReplay(files.manifest.start, `${files.log}[1,{"unterminated`, session.rules);
  replay.advanceToTick(files.manifest.clips[0].frames.at(-1).tickCount);
  expect(replay.session).toMatchObject({ phase: 'finished', players: [{ count: 10 }] });
});

test('a camera failure keeps the clips before it', async () => {
  const startClip = vi
    .fn()
    .mockResolvedValueOnce({ startTimeMs: 0, stop: async () => {} })
    .mockRejectedValue(new Error('Busy'));
  const { id, session, files, playWithPause } = await startRecordedSession(createSettings('rope'), {
    startClip,
  });
  await playWithPause(4000);
  expect(files.manifest.clips).toHaveLength(1);
  expect(recordingStore.getState()[id].earlyStopReason).toBe('error');
  expect(session.elapsedMs).toBeGreaterThanOrEqual(4000);
});
