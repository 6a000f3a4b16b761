import { JOINTS } from './keypoints';
import { getTorsoLength } from './measurements';
import type { Pose } from './types';

/** In torso lengths. */
const MIN_FRONT_VIEW_SHOULDER_WIDTH = 0.55;

/** Returns the left x minus the right x. */
function getWidth(pose: Pose, joint: 'shoulder' | 'knee' | 'ankle'): number {
  return pose[JOINTS.left[joint]].x - pose[JOINTS.right[joint]].x;
}

export function isFrontView(pose: Pose): boolean {
  return Math.abs(getWidth(pose, 'shoulder')) >= MIN_FRONT_VIEW_SHOULDER_WIDTH * getTorsoLength(pose);
}

/** Returns whether the model has exchanged the left and right legs. A single pose shows this only in front view. */
export function hasExchangedLegs(pose: Pose): boolean {
  const shoulderWidth = getWidth(pose, 'shoulder');
  return (
    shoulderWidth * getWidth(pose, 'knee') < 0 &&
    shoulderWidth * getWidth(pose, 'ankle') < 0 &&
    isFrontView(pose)
  );
}
