// Lengths are in body heights. Most signals are vertical, because a turn of the body does not change them.
import { getDistance, getJointAngleDeg, interpolatePoint, type Point, toDegrees } from '@/core/math/geometry';
import type { Keypoint, Side } from '@/core/pose/types';

import type { JointName, Joints, Skeleton } from './skeleton';

export const MAX_SIDE_VIEW_SHOULDER_WIDTH = 0.15;

const MIN_STANDING_HIP_HEIGHT = 0.33;
const MIN_STANDING_TRUNK_HEIGHT = 0.11;

export function getOppositeSide(side: Side): Side {
  return side === 'left' ? 'right' : 'left';
}

/** Returns the position of a joint relative to the shoulder centre, as events report it. */
export function getLimbPosition(skeleton: Skeleton, side: Side, joint: JointName): Point {
  const { x, y } = skeleton[side][joint];
  return { x: x - skeleton.shoulderCenter.x, y: y - skeleton.shoulderCenter.y };
}

/** Returns the height of the hip centre above the lower ankle: about 0.5 when standing. */
export function getHipHeight({ left, right }: Skeleton): number {
  return Math.max(left.ankle.y, right.ankle.y);
}

/** Returns the vertical extent of a thigh: about 0.24 when standing and 0 when it is level. */
export function getThighDrop({ hip, knee }: Joints): number {
  return knee.y - hip.y;
}

export function getShinDrop({ knee, ankle }: Joints): number {
  return ankle.y - knee.y;
}

export function getKneeAngleDeg({ hip, knee, ankle }: Joints): number {
  return getJointAngleDeg(hip, knee, ankle);
}

/** Returns the height of a wrist above its shoulder: about -0.3 for a hanging arm. */
export function getWristHeight({ shoulder, wrist }: Joints): number {
  return shoulder.y - wrist.y;
}

export function getLowerWristHeight({ left, right }: Skeleton): number {
  return Math.min(getWristHeight(left), getWristHeight(right));
}

/** Returns the height of a joint above the same joint of the opposite side. */
export function getJointLift(skeleton: Skeleton, side: Side, joint: JointName): number {
  return skeleton[getOppositeSide(side)][joint].y - skeleton[side][joint].y;
}

export function getStanceWidth({ left, right }: Skeleton): number {
  return Math.abs(left.ankle.x - right.ankle.x);
}

/** Returns about 0.2 for a body that faces the camera and about 0 in side view. */
export function getShoulderWidth({ left, right }: Skeleton): number {
  return getDistance(left.shoulder, right.shoulder);
}

/** Returns the angle of `point` above the horizontal through the hip centre, in [-90, 90]. */
export function getElevationDeg(point: Point): number {
  return toDegrees(Math.atan2(-point.y, Math.abs(point.x)));
}

export function isStanding(skeleton: Skeleton): boolean {
  return (
    skeleton.hasVisibleLeg &&
    getHipHeight(skeleton) >= MIN_STANDING_HIP_HEIGHT &&
    -skeleton.shoulderCenter.y >= MIN_STANDING_TRUNK_HEIGHT
  );
}

/** Averages a joint of both sides by confidence, since the pose model guesses a hidden limb. */
export function mergeJoint({ left, right }: Skeleton, joint: JointName): Keypoint {
  const leftWeight = left[joint].score ** 2;
  const rightWeight = right[joint].score ** 2;
  const totalWeight = leftWeight + rightWeight;
  const { x, y } = interpolatePoint(
    left[joint],
    right[joint],
    totalWeight > 0 ? rightWeight / totalWeight : 0.5,
  );
  return { x, y, score: Math.max(left[joint].score, right[joint].score) };
}

/** Returns one set of joints for a movement in which both sides move alike. */
export function mergeSides(skeleton: Skeleton): Joints {
  return {
    shoulder: mergeJoint(skeleton, 'shoulder'),
    elbow: mergeJoint(skeleton, 'elbow'),
    wrist: mergeJoint(skeleton, 'wrist'),
    hip: mergeJoint(skeleton, 'hip'),
    knee: mergeJoint(skeleton, 'knee'),
    ankle: mergeJoint(skeleton, 'ankle'),
  };
}

/** Returns the distance of the hip centre above the line from shoulder to ankle of a horizontal body. */
export function getHipArch({ shoulder, ankle }: Joints): number {
  const crossProduct = shoulder.y * ankle.x - shoulder.x * ankle.y;
  return (crossProduct * Math.sign(ankle.x - shoulder.x)) / (getDistance(shoulder, ankle) || 1);
}
