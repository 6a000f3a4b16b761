import { getMidpoint, type Point } from '@/core/math/geometry';
import { smoothValue } from '@/core/math/smoothing';
import { JOINTS, SIDES } from '@/core/pose/keypoints';
import {
  estimateBodyHeight,
  getHipCenter,
  getTorsoLength,
  TORSO_TO_HEIGHT_RATIO,
} from '@/core/pose/measurements';
import { isCompletePose } from '@/core/pose/plausibility';
import type { Keypoint, Pose, Side } from '@/core/pose/types';

export type JointName = 'shoulder' | 'elbow' | 'wrist' | 'hip' | 'knee' | 'ankle';

export type Joints = Record<JointName, Keypoint>;

/** A pose in body heights from the hip centre, with y down. */
export interface Skeleton extends Record<Side, Joints> {
  timestampMs: number;
  /** Time since the preceding skeleton; 0 for the first. */
  elapsedMs: number;
  shoulderCenter: Point;
  hasVisibleLeg: boolean;
  /** The source pose, for movements through the image. */
  pose: Pose;
  /** In the units of `pose`. */
  bodyHeight: number;
}

export const MIN_VISIBLE_SCORE = 0.3;
/** A longer interval between two poses interrupts any movement in progress. */
export const MAX_POSE_GAP_MS = 1000;

// Foreshortening only ever shortens a body, so the height estimate grows quickly and shrinks slowly.
const HEIGHT_GROWTH_TIME_MS = 200;
const HEIGHT_DECAY_TIME_MS = 2500;

function isJointVisible(pose: Pose, joint: JointName): boolean {
  return SIDES.some((side) => pose[JOINTS[side][joint]].score >= MIN_VISIBLE_SCORE);
}

function isPoseUsable(pose: Pose): boolean {
  return isCompletePose(pose) && isJointVisible(pose, 'shoulder') && getTorsoLength(pose) > 0;
}

function normalizeJoints(pose: Pose, side: Side, origin: Point, bodyHeight: number): Joints {
  const normalizeJoint = (joint: JointName): Keypoint => {
    const { x, y, score } = pose[JOINTS[side][joint]];
    return { x: (x - origin.x) / bodyHeight, y: (y - origin.y) / bodyHeight, score };
  };
  return {
    shoulder: normalizeJoint('shoulder'),
    elbow: normalizeJoint('elbow'),
    wrist: normalizeJoint('wrist'),
    hip: normalizeJoint('hip'),
    knee: normalizeJoint('knee'),
    ankle: normalizeJoint('ankle'),
  };
}

/** The returned function yields `null` for a pose that is not finite, has no trunk or repeats a timestamp. */
export function createSkeletonTracker(): (pose: Pose, timestampMs: number) => Skeleton | null {
  let previousTimestampMs: number | null = null;
  let bodyHeight = 0;

  return (pose, timestampMs) => {
    if (!Number.isFinite(timestampMs) || timestampMs === previousTimestampMs || !isPoseUsable(pose))
      return null;
    const intervalMs = timestampMs - (previousTimestampMs ?? timestampMs);
    // A clock that runs backwards has restarted, which is a gap of unknown length.
    const elapsedMs = intervalMs < 0 ? Infinity : intervalMs;
    previousTimestampMs = timestampMs;

    const hasVisibleLeg = isJointVisible(pose, 'knee') && isJointVisible(pose, 'ankle');
    const frameHeight = hasVisibleLeg
      ? estimateBodyHeight(pose)
      : getTorsoLength(pose) / TORSO_TO_HEIGHT_RATIO;
    const timeConstantMs = frameHeight > bodyHeight ? HEIGHT_GROWTH_TIME_MS : HEIGHT_DECAY_TIME_MS;
    const isContinuous = elapsedMs > 0 && elapsedMs <= MAX_POSE_GAP_MS;
    bodyHeight = isContinuous ? smoothValue(bodyHeight, frameHeight, elapsedMs, timeConstantMs) : frameHeight;

    const origin = getHipCenter(pose);
    const left = normalizeJoints(pose, 'left', origin, bodyHeight);
    const right = normalizeJoints(pose, 'right', origin, bodyHeight);
    const shoulderCenter = getMidpoint(left.shoulder, right.shoulder);
    return { timestampMs, elapsedMs, left, right, shoulderCenter, hasVisibleLeg, pose, bodyHeight };
  };
}
