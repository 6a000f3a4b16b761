import type { ReactElement } from 'react';

import type { PoseFrame } from '@/core/pose/types';
import { startCameraRecording } from '@/lib/recording/startCameraRecording';

import { CameraPreview } from './CameraPreview';
import type { PosePreviewProps, PoseSource } from './types';

/** Returns the poses of the device's camera, estimated on the device. */
export function createPoseSource(): PoseSource {
  const listeners = new Set<(frame: PoseFrame) => void>();
  const publishFrame = (frame: PoseFrame): void => listeners.forEach((listener) => listener(frame));

  return {
    PreviewComponent(props: PosePreviewProps): ReactElement {
      return <CameraPreview {...props} onFrame={publishFrame} />;
    },
    startRecording: startCameraRecording,
    subscribeToFrames(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
