import { getDistance } from '@/core/math/geometry';
import { SIDES } from '@/core/pose/keypoints';
import { MIN_KEYPOINT_SCORE } from '@/core/pose/plausibility';

import { createSkeletonDetector } from '../skeleton/createSkeletonDetector';
import { createMotionHistory, type MotionHistory } from '../skeleton/motionHistory';
import type { Skeleton } from '../skeleton/skeleton';
import type { Detector, RejectionReason } from '../types';
import { createFaultReporter } from './faultReporter';

const REPETITION_MS = 1000;
/** A shorter fault is a wobble or keypoint noise, and costs no time. */
const FAULT_TOLERANCE_MS = 400;
const STILLNESS_MS = 500;
/** In body heights. */
const MAX_ANKLE_TRAVEL = 0.06;

/** Running, squats and push-ups pass through held poses, but move the ankles relative to the hips. */
function isMoving(skeleton: Skeleton, history: MotionHistory): boolean {
  return SIDES.some((side) => {
    const { ankle } = skeleton[side];
    const travel = history.getMaximum((sample) => getDistance(sample[side].ankle, ankle), STILLNESS_MS);
    return ankle.score >= MIN_KEYPOINT_SCORE && travel > MAX_ANKLE_TRAVEL;
  });
}

/** Emits one repetition per full second for which `findFault` returns `null`. */
export function createHoldDetector(findFault: (skeleton: Skeleton) => RejectionReason | null): Detector {
  return createSkeletonDetector(() => {
    const reportFault = createFaultReporter();
    const history = createMotionHistory();
    let nextRepetitionMs: number | null = null;
    let heldTimestampMs = -Infinity;

    return (skeleton) => {
      const { timestampMs } = skeleton;
      history.addSkeleton(skeleton);
      const formFault = skeleton.hasVisibleLeg ? findFault(skeleton) : 'stayInView';
      const fault = formFault ?? (isMoving(skeleton, history) ? 'holdStill' : null);
      const rejections = reportFault(fault, timestampMs);
      if (fault) {
        if (timestampMs - heldTimestampMs > FAULT_TOLERANCE_MS) nextRepetitionMs = null;
        return rejections;
      }
      heldTimestampMs = timestampMs;
      nextRepetitionMs ??= timestampMs + REPETITION_MS;
      if (timestampMs < nextRepetitionMs) return [];
      nextRepetitionMs += REPETITION_MS;
      return [{ type: 'repetition', timestampMs }];
    };
  });
}
