import { createRandom } from '@/core/math/random';
import { KEYPOINT } from '@/core/pose/keypoints';
import type { Pose, PoseFrame } from '@/core/pose/types';

function exchangePoseLegs(pose: Pose): Pose {
  return pose.map((keypoint, index) =>
    index >= KEYPOINT.leftKnee && index <= KEYPOINT.rightToe
      ? pose[index + (index % 2 === 1 ? 1 : -1)]
      : keypoint,
  );
}

/** Exchanges the left and right legs about once a second for up to `maxDurationMs`, as the model does in side view. */
export function exchangeLegs(frames: readonly PoseFrame[], maxDurationMs: number, seed: number): PoseFrame[] {
  const random = createRandom(seed);
  let startMs = -Infinity;
  let endMs = -Infinity;
  return frames.map((frame) => {
    if (frame.timestampMs > endMs) {
      startMs = frame.timestampMs + random.getNumber(300, 1500);
      endMs = startMs + random.getNumber(30, maxDurationMs);
    }
    return frame.timestampMs < startMs ? frame : { ...frame, poses: frame.poses.map(exchangePoseLegs) };
  });
}
