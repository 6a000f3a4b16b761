import { afterAll, beforeEach, expect, it, jest } from '@jest/globals';
import { act, render } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { AppState, Platform } from 'react-native';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

import { KEYPOINT } from '@/core/pose/keypoints';
import { copyToWorkletRuntime } from '@/dev/pose/copyToWorkletRuntime';
import { createCameraFrame } from '@/dev/pose/createCameraFrame';
import { createNodeRuntime } from '@/dev/pose/createNodeRuntime';
import { drawMarkers, MARKER_NETWORK } from '@/dev/pose/markerNetwork';
import { createPose } from '@/dev/testing/syntheticMotion';

import { createPoseSource } from './createPoseSource';

let mockNative;

function MockCamera({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ controller: { setZoom: mockNative.setZoom } }));
  useEffect(() => void (mockNative.cameraProps = props));
  useEffect(() => void mockNative.mountCount++, []);
  return null;
}

jest.mock('expo-camera', () => ({
  PermissionStatus: { DENIED: 'denied' },
  useCameraPermissions: () => [mockNative.permission, null, mockNative.refreshPermission],
}));
jest.mock('expo-screen-orientation', () => ({
  addOrientationChangeListener(listener) {
    mockNative.notifyRotation = listener;
    return { remove() {} };
  },
}));
jest.mock('react-native-vision-camera', () => ({
  CommonResolutions: {},
  Camera: (props) => <MockCamera {...props} />,
  getDefaultCameraDevice: async () => mockNative.device,
  useCameraDevice: () => mockNative.device,
  useVideoOutput: () => null,
  useFrameOutput: ({ onFrame }) => void (mockNative.onFrame = onFrame),
}));
jest.mock('react-native-worklets', () => ({
  createSynchronizable: jest.fn().mockReturnValue({ lock: jest.fn(), unlock: jest.fn() }),
  scheduleOnRN: (callback, ...parameters) => callback.remoteFunction(...parameters),
}));
jest.mock('./native/loadPoseModels', () => ({ loadPoseModels: () => mockNative.loadModels() }));

const runtime = createNodeRuntime();
afterAll(() => runtime.terminate());

beforeEach(() => {
  mockNative = {
    permission: { granted: true, status: 'granted' },
    refreshPermission: jest.fn(),
    device: { minZoom: 0.6 },
    setZoom: jest.fn(async () => {}),
    mountCount: 0,
    loadModels: runtime.loadPoseModels,
  };
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

async function renderPreview() {
  const { PreviewComponent, subscribeToFrames } = createPoseSource();
  const statuses = [];
  const frames = [];
  subscribeToFrames((frame) => frames.push(frame));
  render(
    <PreviewComponent
      facing="front"
      playerCount={1}
      framing="full-body"
      onStatusChange={(status) => statuses.push(status)}
    />,
  );
  await act(async () => {});
  return { statuses, frames };
}

it.each([
  ['denied', { permission: { granted: false, status: 'denied' } }],
  ['absent', { device: undefined }],
  ['model', { loadModels: () => Promise.reject(new Error('No such file')) }],
])('reports the error reason "%s"', async (reason, overrides) => {
  Object.assign(mockNative, overrides);
  const { statuses } = await renderPreview();
  expect(statuses.at(-1)).toEqual({ state: 'error', reason });
});

it('is busy while another app holds the camera, and ready afterwards', async () => {
  const { statuses } = await renderPreview();
  act(() => mockNative.cameraProps.onStarted());
  act(() => mockNative.cameraProps.onInterruptionStarted('video-device-in-use-by-another-client'));
  act(() => mockNative.cameraProps.onInterruptionEnded());
  expect(statuses.slice(-3)).toEqual([
    { state: 'ready' },
    { state: 'error', reason: 'busy' },
    { state: 'ready' },
  ]);
});

it('stops the camera in the background, and checks the permission on return', async () => {
  const { statuses } = await renderPreview();
  const [, notifyAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  act(() => mockNative.cameraProps.onStarted());
  act(() => notifyAppState('background'));
  act(() => mockNative.cameraProps.onInterruptionStarted('video-device-not-available-in-background'));
  expect(mockNative.cameraProps.isActive).toBe(false);
  expect(statuses.at(-1)).toEqual({ state: 'ready' });

  act(() => notifyAppState('active'));
  expect(mockNative.cameraProps.isActive).toBe(true);
  expect(mockNative.refreshPermission).toHaveBeenCalledTimes(1);
});

it('zooms out once the camera has started', async () => {
  await renderPreview();
  expect(mockNative.setZoom).not.toHaveBeenCalled();
  act(() => mockNative.cameraProps.onStarted());
  expect(mockNative.setZoom).toHaveBeenCalledWith(0.6);
});

it('remounts the camera after a screen rotation on iOS only', async () => {
  await renderPreview();
  act(() => mockNative.notifyRotation?.());
  expect(mockNative.mountCount).toBe(Platform.OS === 'ios' ? 2 : 1);
});

it('mounts the camera after the permission prompt has closed, and keeps it under later dialogs', async () => {
  const { permission } = mockNative;
  mockNative.permission = null;
  await renderPreview();
  const [, notifyAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  mockNative.permission = permission;
  act(() => notifyAppState('inactive'));
  expect(mockNative.mountCount).toBe(0);

  for (const appState of ['active', 'inactive', 'active']) act(() => notifyAppState(appState));
  expect(mockNative.mountCount).toBe(1);
});

async function renderWithFrameWorklet() {
  const models = await runtime.loadPoseModels();
  models.landmark.network = MARKER_NETWORK;
  mockNative.loadModels = async () => models;
  const preview = await renderPreview();
  const modelLock = createSynchronizable(null);
  jest.mocked(modelLock.unlock).mockClear();
  const onFrame = copyToWorkletRuntime(mockNative.onFrame, [models, modelLock, scheduleOnRN]);
  return { ...preview, modelLock, onFrame };
}

it('reports a model error when frames keep failing, and still releases each frame and the models', async () => {
  const { statuses, modelLock, onFrame } = await renderWithFrameWorklet();
  const unreadableFrame = { timestamp: 0, dispose: jest.fn() };
  act(() => mockNative.cameraProps.onStarted());
  act(() => onFrame(unreadableFrame));
  expect(statuses.at(-1)).toEqual({ state: 'ready' });

  for (let index = 1; index < 30; index++) act(() => onFrame(unreadableFrame));
  expect(statuses.at(-1)).toEqual({ state: 'error', reason: 'model' });
  expect(unreadableFrame.dispose).toHaveBeenCalledTimes(30);
  expect(modelLock.unlock).toHaveBeenCalledTimes(30);
});

it('delivers poses with capture times from a frame worklet that runs in a runtime of its own', async () => {
  const { frames, onFrame } = await renderWithFrameWorklet();

  const isIos = Platform.OS === 'ios';
  const pose = createPose(undefined, { x: 0.33 });
  const frame = createCameraFrame(
    drawMarkers(pose, { width: 240, height: 320 }),
    isIos ? { pixelFormat: 'rgb-bgra-8-bit', hasMirroredPixels: true } : {},
  );
  const dispose = jest.fn();
  const clock = jest.spyOn(performance, 'now');
  for (let index = 0; index < 8; index++) {
    // Odd frames reach the app 30 ms late.
    clock.mockReturnValue(1000 + index * 50 + (index % 2) * 30);
    onFrame({ ...frame, dispose, timestamp: (86_400 + index * 0.05) * (isIos ? 1 : 1e9) });
  }
  clock.mockRestore();

  expect(dispose).toHaveBeenCalledTimes(8);
  expect(frames.map(({ timestampMs }) => Math.round(timestampMs))).toEqual([
    1000, 1050, 1100, 1150, 1200, 1250, 1300, 1350,
  ]);
  expect(frames.at(-1).poses[0][KEYPOINT.leftAnkle].x).toBeCloseTo(pose[KEYPOINT.leftAnkle].x);
});
