import { getDistance, getMidpoint } from '@/core/math/geometry';
import { computeMedian } from '@/core/math/scalar';
import { JOINTS } from '@/core/pose/keypoints';
import { getAnkleCenter } from '@/core/pose/measurements';

import type { Skeleton } from '../skeleton/skeleton';

/** Consecutive skeletons in which the feet do not move, oldest first. */
export type Stance = readonly Skeleton[];

/** In body heights ahead of the ankle; a foot is 0.152 long. */
const FOOT_OFFSETS = { toe: 0.115, heel: -0.037 };
const MIN_FOOT_SCORE = 0.5;
/** In body heights. */
const MAX_STANCE_DRIFT = 0.035;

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
 * Returns the x of the toes or heels of a body that faces `direction`, in the units of the pose.
 * Both feet are averaged, because perspective separates two feet that are side by side.
 */
export function getFootEdgeX(stance: Stance, edge: 'toe' | 'heel', direction: number): number {
  return computeMedian(
    stance.map((skeleton) => {
      const left = skeleton.pose.at(JOINTS.left[edge]);
      const right = skeleton.pose.at(JOINTS.right[edge]);
      return left && right && Math.min(left.score, right.score) >= MIN_FOOT_SCORE
        ? getMidpoint(left, right).x
        : getAnkleCenter(skeleton.pose).x + direction * FOOT_OFFSETS[edge] * skeleton.bodyHeight;
    }),
  );
}
