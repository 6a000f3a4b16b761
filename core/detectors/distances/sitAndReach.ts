import { computeMedian, roundToDecimals, computeSum } from '@/core/math/scalar';
import { smoothValue } from '@/core/math/smoothing';
import { JOINTS } from '@/core/pose/keypoints';

import { createFaultReporter } from '../holds/faultReporter';
import { createSkeletonDetector } from '../skeleton/createSkeletonDetector';
import {
  getElevationDeg,
  getKneeAngleDeg,
  getShoulderWidth,
  MAX_SIDE_VIEW_SHOULDER_WIDTH,
  mergeSides,
} from '../skeleton/signals';
import { type Joints, MIN_VISIBLE_SCORE, type Skeleton } from '../skeleton/skeleton';
import type { Detector, DetectorOptions, RejectionReason } from '../types';

// Lengths are in body heights.
const HAND_LENGTH = 0.108;
const ANKLE_TO_SOLE = 0.039;
/** Hands that rest on the knees are not reaching. */
const MIN_WRIST_PAST_KNEE = 0.04;
const MAX_LEG_ELEVATION_DEG = 20;
const MIN_KNEE_ANGLE_DEG = 152;
const HOLD_MS = 2000;
const MAX_HOLD_DRIFT = 0.025;
const REACH_SMOOTHING_MS = 200;
/** A shorter interruption of the hold is keypoint noise. */
const INTERRUPTION_TOLERANCE_MS = 400;

interface Hold {
  startTimestampMs: number;
  smoothedReach: number;
  reaches: number[];
}

function isReaching({ wrist, knee, ankle }: Joints): boolean {
  return (
    Math.abs(getElevationDeg(ankle)) <= MAX_LEG_ELEVATION_DEG &&
    Math.sign(ankle.x) * (wrist.x - knee.x) >= MIN_WRIST_PAST_KNEE
  );
}

function findFault(skeleton: Skeleton, joints: Joints): RejectionReason | null {
  if (!skeleton.hasVisibleLeg || joints.wrist.score < MIN_VISIBLE_SCORE) return 'stayInView';
  if (getShoulderWidth(skeleton) > MAX_SIDE_VIEW_SHOULDER_WIDTH) return 'turnSideways';
  return getKneeAngleDeg(joints) < MIN_KNEE_ANGLE_DEG ? 'straightenKnees' : null;
}

/** Returns the horizontal share of the hand's length; without a finger keypoint the hand is taken as level. */
function getHandExtension({ pose, left, right }: Skeleton): number {
  const indices = JOINTS[left.wrist.score >= right.wrist.score ? 'left' : 'right'];
  const wrist = pose[indices.wrist];
  const finger = pose.at(indices.finger);
  if (!finger || finger.score < MIN_VISIBLE_SCORE) return 1;
  return Math.abs(Math.cos(Math.atan2(finger.y - wrist.y, finger.x - wrist.x)));
}

/** Returns the distance of the fingertips past the plane of the soles. */
function getReach(skeleton: Skeleton, { wrist, ankle }: Joints): number {
  return Math.sign(ankle.x) * (wrist.x - ankle.x) + HAND_LENGTH * getHandExtension(skeleton) - ANKLE_TO_SOLE;
}

/** Extends `hold` by one pose, or starts another when the hands have moved. */
function advanceHold(hold: Hold | null, reach: number, { timestampMs, elapsedMs }: Skeleton): Hold {
  const smoothedReach = smoothValue(hold?.smoothedReach ?? reach, reach, elapsedMs, REACH_SMOOTHING_MS);
  // A hold starts while the hands are still arriving, so its mean is the reference and not its first value.
  return hold && Math.abs(smoothedReach - computeSum(hold.reaches) / hold.reaches.length) <= MAX_HOLD_DRIFT
    ? { ...hold, smoothedReach, reaches: [...hold.reaches, reach] }
    : { startTimestampMs: timestampMs, smoothedReach, reaches: [reach] };
}

/** Measures one distance per reach in side view; it is negative short of the soles. */
export function createSitAndReachDetector({ heightCm }: DetectorOptions): Detector {
  return createSkeletonDetector(() => {
    const reportFault = createFaultReporter();
    let hold: Hold | null = null;
    let isMeasured = false;
    let validTimestampMs = -Infinity;

    return (skeleton) => {
      const { timestampMs } = skeleton;
      const joints = mergeSides(skeleton);
      const isAttempting = isReaching(joints);
      const fault = isAttempting && !isMeasured ? findFault(skeleton, joints) : null;
      const rejections = reportFault(fault, timestampMs);
      if (!isAttempting || fault) {
        if (timestampMs - validTimestampMs > INTERRUPTION_TOLERANCE_MS) {
          hold = null;
          isMeasured = false;
        }
        return rejections;
      }
      validTimestampMs = timestampMs;
      if (isMeasured) return [];

      hold = advanceHold(hold, getReach(skeleton, joints), skeleton);
      if (timestampMs - hold.startTimestampMs < HOLD_MS) return [];
      isMeasured = true;
      return [
        {
          type: 'repetition',
          timestampMs,
          distanceCm: roundToDecimals(computeMedian(hold.reaches) * heightCm, 1),
        },
      ];
    };
  });
}
