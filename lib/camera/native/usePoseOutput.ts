import { useMemo } from 'react';
import { Platform } from 'react-native';
import {
  type CameraFrameOutput,
  CommonResolutions,
  type Frame,
  useFrameOutput,
} from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

import type { PoseFrame } from '@/core/pose/types';

import { createCaptureClock } from '../createCaptureClock';
import type { CameraPreviewProps } from '../types';
import { estimatePoses, type PoseModels } from './estimatePoses';

interface FrameReceiver {
  deliverFrame(frame: PoseFrame, processingMs: number): void;
  reportFailure(message: string): void;
}

/** `Frame.timestamp` is in seconds on iOS and in nanoseconds on Android. */
const MS_PER_TIMESTAMP_UNIT = Platform.OS === 'ios' ? 1000 : 1e-6;

/** A frame can be unreadable while the camera is reconfigured; this many in a row are a lasting failure. */
const MAX_FAILED_FRAME_COUNT = 15;

/** Cameras share the models, which are not thread-safe, and each camera has a frame thread of its own. */
const modelLock = createSynchronizable(null);

/** Frames are dropped whenever inference is slower than the camera; the default handler logs each one. */
function ignoreDroppedFrame(): void {}

/** Returns the functions that the frame worklet schedules on the JS thread. */
function createFrameReceiver(
  onFrame: (frame: PoseFrame) => void,
  onError: (error: Error) => void,
): FrameReceiver {
  const toCaptureTimeMs = createCaptureClock();
  let failedFrameCount = 0;
  return {
    deliverFrame(frame, processingMs) {
      failedFrameCount = 0;
      onFrame({
        ...frame,
        timestampMs: toCaptureTimeMs(frame.timestampMs, performance.now() - processingMs),
      });
    },
    reportFailure(message) {
      failedFrameCount += 1;
      if (failedFrameCount === MAX_FAILED_FRAME_COUNT)
        onError(new Error(`Pose estimation failed: ${message}`));
    },
  };
}

/** Returns the camera output that estimates poses once `models` have loaded. `onError` must keep its identity. */
export function usePoseOutput(
  models: PoseModels | null,
  { playerCount, framing, isPlayerLocked = false, onFrame }: CameraPreviewProps,
  onError: (error: Error) => void,
): CameraFrameOutput {
  const { deliverFrame, reportFailure } = useMemo(
    () => createFrameReceiver(onFrame, onError),
    [onFrame, onError],
  );

  const processFrame = useMemo(() => {
    if (!models) return undefined;
    return (frame: Frame): void => {
      'worklet';
      modelLock.lock();
      try {
        const startMs = performance.now();
        const poseFrame = estimatePoses(frame, frame.timestamp * MS_PER_TIMESTAMP_UNIT, models, {
          playerCount,
          framing,
          isPlayerLocked,
        });
        scheduleOnRN(deliverFrame, poseFrame, performance.now() - startMs);
      } catch (error) {
        scheduleOnRN(reportFailure, String(error));
      } finally {
        modelLock.unlock();
        frame.dispose();
      }
    };
  }, [models, playerCount, framing, isPlayerLocked, deliverFrame, reportFailure]);

  return useFrameOutput({
    // Sensors are 4:3, and a 16:9 mode is a crop of that.
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'rgb',
    enablePhysicalBufferRotation: true,
    onFrame: processFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
}
