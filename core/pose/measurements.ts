import { getDistance, getMidpoint, type Point } from '@/core/math/geometry';

import { COCO_KEYPOINT_COUNT, JOINTS, KEYPOINT } from './keypoints';
import type { Pose, Side } from './types';

/** The share of a person's stature between the shoulders and the ankles. */
const SHOULDER_TO_ANKLE_RATIO = 0.78;
export const TORSO_TO_HEIGHT_RATIO = 0.3;

export function getShoulderCenter(pose: Pose): Point {
  return getMidpoint(pose[KEYPOINT.leftShoulder], pose[KEYPOINT.rightShoulder]);
}

export function getHipCenter(pose: Pose): Point {
  return getMidpoint(pose[KEYPOINT.leftHip], pose[KEYPOINT.rightHip]);
}

export function getAnkleCenter(pose: Pose): Point {
  return getMidpoint(pose[KEYPOINT.leftAnkle], pose[KEYPOINT.rightAnkle]);
}

export function getTorsoLength(pose: Pose): number {
  return getDistance(getShoulderCenter(pose), getHipCenter(pose));
}

export function getLegLength(pose: Pose, side: Side): number {
  const { hip, knee, ankle } = JOINTS[side];
  return getDistance(pose[hip], pose[knee]) + getDistance(pose[knee], pose[ankle]);
}

/** Estimates stature, in the units of `pose`, from segment lengths in a single frame. */
export function estimateBodyHeight(pose: Pose): number {
  const legLength = Math.max(getLegLength(pose, 'left'), getLegLength(pose, 'right'));
  return (getTorsoLength(pose) + legLength) / SHOULDER_TO_ANKLE_RATIO;
}

/** Returns the mean score of the 17 COCO keypoints. */
export function getPoseConfidence(pose: Pose): number {
  let totalScore = 0;
  for (let index = 0; index < COCO_KEYPOINT_COUNT; index++) totalScore += pose[index].score;
  return totalScore / COCO_KEYPOINT_COUNT;
}
