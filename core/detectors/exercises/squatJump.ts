import { KEYPOINT } from '@/core/pose/keypoints';

import { createSkeletonDetector } from '../skeleton/createSkeletonDetector';
import type { Detector } from '../types';
import { createRepetitionCounter } from './repetitionCounter';
import { SQUAT_RULE } from './squat';

/** In body heights; rising onto the toes lifts the ankles by less. */
const MIN_ANKLE_RISE = 0.06;
const TAKE_OFF_TIMEOUT_MS = 600;
const LANDING_MS = 1200;

/** Counts a squat from which both feet leave the floor. */
export function createSquatJumpDetector(): Detector {
  return createSkeletonDetector(() => {
    const countSquats = createRepetitionCounter(SQUAT_RULE);
    /** The ankle level at the bottom of the squat, in the units of the pose. */
    let floorY = 0;
    let takeOffDeadlineMs: number | null = null;
    let landingEndMs = -Infinity;

    return (skeleton) => {
      const { pose, timestampMs, bodyHeight } = skeleton;
      const ankleY = Math.max(pose[KEYPOINT.leftAnkle].y, pose[KEYPOINT.rightAnkle].y);
      if ((SQUAT_RULE.getProgress(skeleton) ?? 0) >= 1) floorY = ankleY;

      const [squatEvent] = countSquats(skeleton);
      // Bending the knees to land is not a shallow squat.
      if (squatEvent?.type === 'rejection') return timestampMs < landingEndMs ? [] : [squatEvent];
      if (squatEvent) takeOffDeadlineMs = timestampMs + TAKE_OFF_TIMEOUT_MS;
      if (takeOffDeadlineMs === null) return [];

      const isAirborne = floorY - ankleY >= MIN_ANKLE_RISE * bodyHeight;
      if (!isAirborne && timestampMs < takeOffDeadlineMs) return [];
      takeOffDeadlineMs = null;
      if (!isAirborne) return [{ type: 'rejection', timestampMs, reason: 'jumpUp' }];
      landingEndMs = timestampMs + LANDING_MS;
      return [{ type: 'repetition', timestampMs }];
    };
  });
}
