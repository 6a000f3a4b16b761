import { getDistance } from '@/core/math/geometry';
import { computeMedian, computeSum, getFraction } from '@/core/math/scalar';
import { KEYPOINT } from '@/core/pose/keypoints';
import { getAnkleCenter } from '@/core/pose/measurements';
import { MIN_KEYPOINT_SCORE } from '@/core/pose/plausibility';

import type { JointName, Skeleton } from '../skeleton/skeleton';

/** Consecutive skeletons in which the feet do not move, oldest first. */
export type Stance = readonly Skeleton[];

// In body heights.
const ANKLE_TO_FOOT_CENTER = 0.039;
const MAX_STANCE_DRIFT = 0.035;
/** A smaller stagger can be keypoint noise. It counts in full from `FULL_STAGGER`. */
const MIN_STAGGER = 0.04;
const FULL_STAGGER = 0.07;
const FOOT_TO_SHOULDER_SPACING_RATIO = 0.7;

/** Returns the stance at the end of `skeletons`, or `null` if it has lasted less than `minDurationMs`. */
export function findStance(skeletons: readonly Skeleton[], minDurationMs: number): Stance | null {
  const latest = skeletons[skeletons.length - 1];
  const position = getAnkleCenter(latest.pose);
  const movingIndex = skeletons.findLastIndex(
    (skeleton) => getDistance(getAnkleCenter(skeleton.pose), position) > MAX_STANCE_DRIFT * latest.bodyHeight,
  );
  const stance = skeletons.slice(movingIndex + 1);
  return latest.timestampMs - stance[0].timestampMs >= minDurationMs ? stance : null;
}

/**
 * Returns the x midway between the heels and the toes of a body that faces `direction`, in the units of the pose.
 * Both feet are averaged, because perspective separates two feet that are side by side.
 */
export function getFootCenterX(stance: Stance, direction: number): number {
  return computeMedian(
    stance.map(({ pose, bodyHeight }) => {
      const keypoints = pose.slice(KEYPOINT.leftHeel, KEYPOINT.rightToe + 1);
      return keypoints.length > 0 && keypoints.every(({ score }) => score >= MIN_KEYPOINT_SCORE)
        ? computeSum(keypoints.map(({ x }) => x)) / keypoints.length
        : getAnkleCenter(pose).x + direction * ANKLE_TO_FOOT_CENTER * bodyHeight;
    }),
  );
}

/** Returns how far one foot is ahead of the other in side view, in body heights. */
export function getStagger(stance: Stance): number {
  const getOffset = (joint: JointName): number =>
    computeMedian(stance.map(({ left, right }) => left[joint].x - right[joint].x));
  // Perspective separates the shoulders as it does two feet that are side by side.
  const stagger = Math.abs(getOffset('ankle') - FOOT_TO_SHOULDER_SPACING_RATIO * getOffset('shoulder'));
  // A twist of the trunk moves only the shoulders, so the ankles must be apart too.
  return stagger * getFraction(Math.min(stagger, Math.abs(getOffset('ankle'))), MIN_STAGGER, FULL_STAGGER);
}
