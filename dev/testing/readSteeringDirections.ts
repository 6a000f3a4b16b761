import type { Direction } from '@/core/activities/mazeChase/maze';
import { createSteeringReader } from '@/core/activities/mazeChase/steering';
import { createBodyTracker } from '@/core/detectors/bodyTracker';
import type { PoseFrame } from '@/core/pose/types';

/** Returns each direction that the first pose of `frames` starts to show. Right is towards +x. */
export function readSteeringDirections(frames: readonly PoseFrame[]): Direction[] {
  const bodyTracker = createBodyTracker();
  const steeringReader = createSteeringReader();
  const readings = frames.flatMap(({ poses: [pose], timestampMs }) =>
    pose
      ? steeringReader.readDirection(pose, bodyTracker.processPose(pose, timestampMs, false), timestampMs)
      : [],
  );
  return readings.flatMap((direction, index) =>
    direction && direction !== readings[index - 1] ? direction : [],
  );
}
