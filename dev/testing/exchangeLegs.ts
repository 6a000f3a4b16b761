import { KEYPOINT } from '@/core/pose/keypoints';
import type { Pose, PoseFrame } from '@/core/pose/types';

import { createFaultSchedule } from './createFaultSchedule';

function exchangePoseLegs(pose: Pose): Pose {
  return pose.map((keypoint, index) =>
    index >= KEYPOINT.leftKnee && index <= KEYPOINT.rightToe
      ? pose[index + (index % 2 === 1 ? 1 : -1)]
      : keypoint,
  );
}

/** Exchanges the left and right legs about once a second for up to `maxDurationMs`, as the model does in side view. */
export function exchangeLegs(frames: readonly PoseFrame[], maxDurationMs: number, seed: number): PoseFrame[] {
  const isExchanged = createFaultSchedule([300, 1500], [30, maxDurationMs], seed);
  return frames.map((frame) =>
    isExchanged(frame.timestampMs) ? { ...frame, poses: frame.poses.map(exchangePoseLegs) } : frame,
  );
}
