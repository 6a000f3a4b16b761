import { getDistance } from '@/core/math/geometry';

import { COCO_KEYPOINT_COUNT, KEYPOINT } from './keypoints';
import { getHipCenter, getLegLength, getShoulderCenter, getTorsoLength } from './measurements';
import type { Pose } from './types';

/** The lowest score at which a keypoint counts as seen. */
export const MIN_KEYPOINT_SCORE = 0.5;

/** Limits in torso lengths, wide enough for children, side views and a camera on the floor. */
const MAX_SHOULDER_WIDTH = 1.9;
const MAX_NECK_LENGTH = 1;
/** Shoulders farther than this under the hips belong to a body that is upside down. */
const MAX_SHOULDER_DEPTH = 0.8;
const LEG_LENGTH = { minimum: 0.8, maximum: 3.2 };

/** Returns whether `pose` has every COCO keypoint and only finite values. */
export function isCompletePose(pose: Pose): boolean {
  for (let index = 0; index < Math.max(pose.length, COCO_KEYPOINT_COUNT); index++) {
    const keypoint = pose[index];
    if (!keypoint || !Number.isFinite(keypoint.x + keypoint.y + keypoint.score)) return false;
  }
  return true;
}

/** The model can give furniture high scores, so the proportions are checked too. */
export function hasPlausibleTrunk(pose: Pose): boolean {
  const leftShoulder = pose[KEYPOINT.leftShoulder];
  const rightShoulder = pose[KEYPOINT.rightShoulder];
  const torsoLength = getTorsoLength(pose);
  const shoulderCenter = getShoulderCenter(pose);
  return (
    Math.max(leftShoulder.score, rightShoulder.score) >= MIN_KEYPOINT_SCORE &&
    getDistance(leftShoulder, rightShoulder) <= MAX_SHOULDER_WIDTH * torsoLength &&
    getDistance(pose[KEYPOINT.nose], shoulderCenter) <= MAX_NECK_LENGTH * torsoLength &&
    shoulderCenter.y - getHipCenter(pose).y < MAX_SHOULDER_DEPTH * torsoLength
  );
}

export function hasPlausibleLegs(pose: Pose): boolean {
  const legLength = Math.max(getLegLength(pose, 'left'), getLegLength(pose, 'right')) / getTorsoLength(pose);
  return legLength >= LEG_LENGTH.minimum && legLength <= LEG_LENGTH.maximum;
}
