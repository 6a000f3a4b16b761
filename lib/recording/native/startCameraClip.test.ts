import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { videoOutputRef } from '../cameraRefs';
import { startCameraClip } from './startCameraClip';

vi.mock('expo-file-system', () => ({}));

const onError = vi.fn();
let recorder;

const startClip = () => startCameraClip({ uri: 'file:///clip0.mp4' }, onError);
const reportFinish = () => recorder.startRecording.mock.lastCall[0]();
const reportError = (error) => recorder.startRecording.mock.lastCall[1](error);

beforeEach(() => {
  vi.useFakeTimers();
  onError.mockClear();
  recorder = {
    filePath: '/clip0.mp4',
    startRecording: vi.fn(async () => {}),
    stopRecording: vi.fn(async () => reportFinish()),
    cancelRecording: vi.fn(async () => {}),
  };
  videoOutputRef.current = { createRecorder: async () => recorder };
});
afterEach(() => vi.useRealTimers());

test('a clip that is stopped on request reports no error', async () => {
  const clip = await startClip();
  await vi.advanceTimersByTimeAsync(60_000);
  await clip.stop();
  expect([onError.mock.calls, recorder.cancelRecording.mock.calls]).toEqual([[], []]);
});

test('a recorder that never starts is cancelled after the timeout', async () => {
  recorder.startRecording.mockReturnValue(new Promise(() => {}));
  await Promise.all([
    expect(startClip()).rejects.toThrow('did not start'),
    vi.advanceTimersByTimeAsync(5000),
  ]);
  expect(recorder.cancelRecording).toHaveBeenCalledOnce();
});

test('stop rejects when the writer has failed without a report', async () => {
  const clip = await startClip();
  recorder.isRecording = false;
  recorder.stopRecording.mockImplementation(async () => reportError(new Error('AssetWriter status was 3')));
  await expect(clip.stop()).rejects.toThrow('AssetWriter status was 3');
});

test('a clip that the camera ends by itself is reported and kept', async () => {
  const clip = await startClip();
  reportFinish();
  await vi.advanceTimersByTimeAsync(0);
  expect(onError).toHaveBeenCalledOnce();
  await expect(clip.stop()).resolves.toBeUndefined();
});
