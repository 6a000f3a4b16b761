import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { useViewRecorder as getViewRecorder } from 'react-native-view-recorder';

import { encodeWav } from '@/core/audio/encodeWav';
import { createSettings } from '@/core/session/createSettings';
import { openMemoryDatabase } from '@/dev/database/openMemoryDatabase';
import { createLiveSession } from '@/dev/testing/createLiveSession';
import { createTestProfile } from '@/dev/testing/createTestProfile';
import { setDatabase } from '@/lib/db/currentDatabase';
import { hasTranslations, initializeI18n } from '@/lib/i18n/initializeI18n';
import { queryClient } from '@/lib/queryClient';
import { videoOutputRef } from '@/lib/recording/cameraRefs';
import { recordingStore } from '@/lib/recording/recordingStore';
import { recordSession } from '@/lib/recording/recordSession';
import { startCameraRecording } from '@/lib/recording/startCameraRecording';
import { setServices } from '@/lib/services';
import { resolveConfirmation, useConfirmationStore } from '@/lib/ui/confirmation';
import { getFilePath, getVideoFile } from '@/lib/videos/nativePaths';
import { getVideoKey } from '@/lib/videos/resolveVideoFile';
import { waitForDuration } from '@/lib/waitForDuration';

const WAIT_OPTIONS = { timeout: 60_000 };
const DURATION_MS = 1300;
const mockSoundFile = new File(Paths.cache, 'microphone.wav');
const mockWavBytes = encodeWav(Float32Array.of(1), 44_100);
let Picture, Skia, VideoScreen;

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-audio', () => {
  const methods = { prepareToRecordAsync() {}, record() {}, stop() {}, release() {} };
  return {
    AudioQuality: {},
    IOSOutputFormat: {},
    setAudioModeAsync: jest.fn(),
    getRecordingPermissionsAsync: async () => ({ granted: true }),
    AudioModule: {
      AudioRecorder: jest.fn(() => ({
        ...methods,
        uri: mockSoundFile.uri,
        stop: async () => mockSoundFile.write(mockWavBytes),
      })),
      AudioStream: jest.fn(() => {
        let emitBuffer;
        return {
          ...methods,
          addListener: (_, listener) => (emitBuffer = listener) && { remove() {} },
          start: () => emitBuffer({ data: Int16Array.of(32_767).buffer }),
        };
      }),
    },
  };
});

/** Like VisionCamera's recorders, of which the one on iOS ignores `filePath`. */
async function createRecorder(settings) {
  const filePath = Platform.OS === 'ios' ? getFilePath(new File(Paths.cache, 'clip.mp4')) : settings.filePath;
  let reportFinish;
  return {
    filePath,
    startRecording: async (onFinished) => (reportFinish = onFinished),
    stopRecording: async () => reportFinish(new File(`file://${filePath}`).write('camera')),
  };
}

async function recordRope() {
  const live = createLiveSession(createSettings('rope'));
  const { id, session } = live;
  const clock = jest.spyOn(performance, 'now').mockImplementation(live.getTimeMs);
  recordSession(live, startCameraRecording, () => ({
    session,
    appearance: { avatar: createTestProfile().avatar },
  }));
  await live.playUntil(() => session.phase === 'countdown');
  await waitForDuration(0);
  await live.playUntil(() => session.elapsedMs >= DURATION_MS);
  live.runner.dispatchInput({ type: 'finish' });
  clock.mockImplementation(Date.now);
  await waitFor(
    () => expect(recordingStore.getState()[id]).toEqual({ step: 'stopped', earlyStopReason: null }),
    WAIT_OPTIONS,
  );
  return { videoId: id, getFile: (fileName) => getVideoFile(getVideoKey(id), fileName) };
}

/** Reads the picture that the export screen shows. */
function captureFrame() {
  const surface = Skia.Surface.Make(540, 960);
  surface.getCanvas().drawPicture(screen.UNSAFE_getByType(Picture).props.picture.get());
  const pixels = surface
    .getCanvas()
    .readPixels(0, 0, { width: 540, height: 960, colorType: 4, alphaType: 3 });
  surface.dispose();
  const readRow = (x, y, width) => [...pixels.subarray(4 * (540 * y + x), 4 * (540 * y + x + width))];
  return {
    wall: readRow(20, 480, 1),
    timer: readRow(220, 46, 100).join(),
    cameraFrameIndex: readRow(20, 780, 1)[0],
  };
}

function encodeFrames(onCapture = () => {}) {
  return async ({ totalFrames, onFrame, onProgress, signal, output }) => {
    for (let frameIndex = 0; frameIndex < totalFrames; frameIndex++) {
      if (signal.aborted) throw new Error('Recording was aborted');
      await onFrame({ frameIndex });
      onProgress({ framesEncoded: frameIndex + 1 });
      await onCapture(frameIndex);
    }
    new File(`file://${output}`).write('mp4');
  };
}

function openVideo(params) {
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <VideoScreen route={{ params }} />
      </NavigationContainer>
    </QueryClientProvider>,
  );
}

beforeAll(async () => {
  // Skia can be imported only after the shared setup has loaded CanvasKit.
  ({ Picture, Skia } = await import('@shopify/react-native-skia'));
  ({ VideoScreen } = await import('./VideoScreen'));
  const { createFakeSkiaVideo } = await import('@/dev/media/createFakeSkiaVideo');
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  queryClient.setDefaultOptions({
    queries: { gcTime: Infinity, networkMode: 'always' },
    mutations: { gcTime: Infinity, networkMode: 'always' },
  });
  setServices({ loadPoseSource: async () => null, loadMediaStore: async () => null });
  setDatabase(await openMemoryDatabase());
  initializeI18n();
  videoOutputRef.current = { createRecorder };
  Skia.Video = (uri) => new File(uri).textSync() === 'camera' && createFakeSkiaVideo(Platform.OS);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await waitFor(() => expect(hasTranslations('en')).toBe(true), WAIT_OPTIONS);
});

test('Share exports the upright camera in step with the game, with sound, and Save asks for the library', async () => {
  const { videoId, getFile } = await recordRope();
  const soundFile = getFile('raw/sound.wav');
  const sound = Buffer.from(soundFile.bytesSync());
  const frames = [];
  const { record } = getViewRecorder();
  let frameBeforeStart;
  record.mockImplementation((options) => {
    frameBeforeStart = captureFrame();
    return encodeFrames(() => frames.push(captureFrame()))(options);
  });
  openVideo({ videoId, nextAction: 'share' });
  await waitFor(
    () => expect(shareAsync).toHaveBeenCalledWith(getFile('hopcade.mp4').uri, { mimeType: 'video/mp4' }),
    WAIT_OPTIONS,
  );

  expect(record.mock.lastCall[0]).toMatchObject({
    codec: 'h264',
    width: 720,
    height: 1280,
    audioFile: { path: getFilePath(soundFile) },
  });
  expect([sound.readInt16LE(sound.length - 2), sound.length]).toEqual([
    32_767,
    44 + (frames.length / 30) * 88_200,
  ]);
  expect(frames.map(({ wall }) => wall)).toEqual(frames.map(() => [128, 128, 128, 255]));
  expect(frameBeforeStart).toEqual(frames[0]);
  // The timer changed 4 s into the clip: after the countdown and one second of play.
  const { cameraFrameIndex } = frames.find(({ timer }) => timer !== frames[0].timer);
  expect(Math.abs((cameraFrameIndex * 1000) / 30 - 4000)).toBeLessThanOrEqual(100);
  expect(getFile('raw/clip0.mp4').exists).toBe(false);

  requestPermissionsAsync.mockResolvedValueOnce({ granted: false }).mockResolvedValue({ granted: true });
  fireEvent.press(await screen.findByText('Save video', {}, WAIT_OPTIONS));
  await waitFor(
    () => expect(useConfirmationStore.getState().request?.title).toBe('Allow saving to Photos'),
    WAIT_OPTIONS,
  );
  expect(Asset.create).not.toHaveBeenCalled();
  resolveConfirmation(false);
  fireEvent.press(await screen.findByRole('button', { name: 'Save video', disabled: false }, WAIT_OPTIONS));
  await waitFor(() => expect(Asset.create).toHaveBeenCalledWith(getFile('hopcade.mp4').uri), WAIT_OPTIONS);
  expect(screen.queryByText('Upload')).toBeNull();
});

test('the raw files outlast a failure, the background and leaving the screen', async () => {
  const { videoId, getFile } = await recordRope();
  const { record } = getViewRecorder();
  const leaveScreenHalfway = jest.fn(async (frameIndex) => {
    if (frameIndex < 20) return;
    await screen.findByText(/Adding effects · 5\d%/, {}, WAIT_OPTIONS);
    screen.unmount();
  });
  record
    .mockReset()
    .mockRejectedValueOnce(new Error('No space left'))
    .mockImplementationOnce(encodeFrames(() => AppState.addEventListener.mock.lastCall[1]('background')))
    .mockImplementationOnce(encodeFrames(leaveScreenHalfway))
    .mockImplementation(encodeFrames());

  openVideo({ videoId });
  for (const message of [/could not be added/, /when you left the app/]) {
    await screen.findByText(message, {}, WAIT_OPTIONS);
    fireEvent.press(screen.getByText('Try again'));
  }
  await waitFor(() => expect(record).toHaveBeenCalledTimes(3), WAIT_OPTIONS);
  await expect(record.mock.results[2].value).rejects.toThrow('aborted');
  expect([leaveScreenHalfway.mock.calls.length, getFile('raw/clip0.mp4').exists]).toEqual([21, true]);

  openVideo({ videoId });
  expect(await screen.findByText('On this device', {}, WAIT_OPTIONS)).toBeVisible();
});

test('a recording made under other rules is exported without the game', async () => {
  const { videoId, getFile } = await recordRope();
  const manifestFile = getFile('raw/manifest.json');
  manifestFile.write(manifestFile.textSync().replace(/"rulesVersion":\d+/, '"rulesVersion":0'));
  let firstFrame;
  getViewRecorder().record.mockImplementation(encodeFrames(() => (firstFrame ??= captureFrame())));
  openVideo({ videoId });
  await screen.findByText('On this device', {}, WAIT_OPTIONS);
  expect(firstFrame).toMatchObject({
    wall: [128, 128, 128, 255],
    timer: Array(100).fill('128,128,128,255').join(),
  });
});
