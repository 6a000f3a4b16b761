// Replaces the native modules that jest-expo does not cover. The device is offline.
import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';

import { beforeAll, jest } from '@jest/globals';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

const FONT_PATH = require.resolve('@expo-google-fonts/inter/900Black/Inter_900Black.ttf');

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-audio', () => ({
  AudioQuality: {},
  IOSOutputFormat: {},
  setAudioModeAsync: async () => undefined,
  createAudioPlayer: () => ({
    currentTime: 0,
    addListener: () => ({ remove: jest.fn() }),
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: async () => undefined,
    remove: jest.fn(),
    release: jest.fn(),
  }),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  cancelScheduledNotificationAsync: async () => undefined,
}));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-video', () => {
  const player = { status: 'readyToPlay', addListener: () => ({ remove: jest.fn() }) };
  return { useVideoPlayer: jest.fn(() => player), VideoView: 'VideoView' };
});
jest.mock('react-native-view-recorder', () => {
  const recorder = { sessionId: 'recorder', record: jest.fn(), snapshot: async () => '' };
  return { useViewRecorder: () => recorder, RecordingView: 'RecordingView' };
});
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  createURL: (path: string) => `hopcade://${path}`,
}));

/** Network requests fail. The only local files that are fetched are Skia's fonts. */
async function fetchOffline(url: unknown): Promise<Pick<Response, 'arrayBuffer'>> {
  if (String(url).startsWith('http')) throw new TypeError('Network request failed');
  return { arrayBuffer: async () => Uint8Array.from(readFileSync(FONT_PATH)).buffer };
}

Object.assign(globalThis, {
  fetch: fetchOffline,
  // CanvasKit decodes UTF-16, which Expo's TextDecoder lacks.
  TextDecoder,
});

beforeAll(async () => {
  // Skia's jest mock draws with this instance.
  Object.assign(globalThis, { CanvasKit: await initializeCanvasKit() });
});
