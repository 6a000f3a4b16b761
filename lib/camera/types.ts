import type { ComponentType } from 'react';

import type { Framing, PoseFrame } from '@/core/pose/types';
import type { StartRecording } from '@/lib/recording/types';

export type CameraFacing = 'front' | 'back';

export type CameraErrorReason = 'denied' | 'absent' | 'busy' | 'model';

export type CameraStatus =
  | { state: 'loading'; /** Model loading progress in [0, 1]. */ progress: number }
  | { state: 'ready' }
  | { state: 'error'; reason: CameraErrorReason };

export interface PosePreviewProps {
  facing: CameraFacing;
  playerCount: 1 | 2;
  framing: Framing;
  /** Set while a session runs, so that a bystander cannot replace a player who holds still. */
  isPlayerLocked?: boolean;
  /** Set before `startRecording`: a phone restarts its camera to add the video output. */
  isRecordingEnabled?: boolean;
  onStatusChange(status: CameraStatus): void;
}

export interface PoseSource {
  /**
   * Owns the camera while mounted, and asks for its permission; remounting retries after an error.
   * It fills its parent, which has the frames' aspect ratio, with the mirrored image of either camera.
   */
  PreviewComponent: ComponentType<PosePreviewProps>;
  /** Calls `listener` on the JS thread for every processed frame, with or without a body. */
  subscribeToFrames(listener: (frame: PoseFrame) => void): () => void;
  /** Records the image of the mounted `PreviewComponent` together with a session. */
  startRecording: StartRecording;
}

/** The props of each platform's `CameraPreview`. */
export interface CameraPreviewProps extends PosePreviewProps {
  /** Must keep its identity between renders. */
  onFrame(frame: PoseFrame): void;
}
