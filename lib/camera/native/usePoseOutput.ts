import { useMemo } from 'react';
import { Platform } from 'react-native';
import {
  type CameraFrameOutput,
  CommonResolutions,
  type Frame,
  useFrameOutput,
} from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';

import type { PoseFrame } from '@/core/pose/types';

import { createCaptureClock } from '../createCaptureClock';
import type { CameraPreviewProps } from '../types';
import { estimatePoses, type PoseModels } from './estimatePoses';

/** `Frame.timestamp` is in seconds on iOS and in nanoseconds on Android. */
const MS_PER_TIMESTAMP_UNIT = Platform.OS === 'ios' ? 1000 : 1e-6;

/** Frames are dropped whenever inference is slower than the camera; the default handler logs each one. */
function ignoreDroppedFrame(): void {}

/** Returns the camera output that estimates poses once `models` have loaded. */
export function usePoseOutput(
  models: PoseModels | null,
  { playerCount, framing, isPlayerLocked = false, onFrame }: CameraPreviewProps,
): CameraFrameOutput {
  const deliverFrame = useMemo(() => {
    const toCaptureTimeMs = createCaptureClock();
    return (frame: PoseFrame, processingMs: number): void =>
      onFrame({
        ...frame,
        timestampMs: toCaptureTimeMs(frame.timestampMs, performance.now() - processingMs),
      });
  }, [onFrame]);

  const processFrame = useMemo(() => {
    if (!models) return undefined;
    return (frame: Frame): void => {
      'worklet';
      try {
        const startMs = performance.now();
        const poseFrame = estimatePoses(frame, frame.timestamp * MS_PER_TIMESTAMP_UNIT, models, {
          playerCount,
          framing,
          isPlayerLocked,
        });
        scheduleOnRN(deliverFrame, poseFrame, performance.now() - startMs);
      } finally {
        frame.dispose();
      }
    };
  }, [models, playerCount, framing, isPlayerLocked, deliverFrame]);

  return useFrameOutput({
    // Sensors are 4:3, and a 16:9 mode is a crop of that.
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'rgb',
    enablePhysicalBufferRotation: true,
    onFrame: processFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
}
