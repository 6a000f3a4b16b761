import { getJointLift, getStanceWidth, isStanding } from '../skeleton/signals';
import type { Detector } from '../types';
import { createHoldDetector } from './createHoldDetector';

// In body heights. A foot on the calf suffices, and the arms are free.
const MIN_ANKLE_LIFT = 0.08;
const MAX_STANCE_WIDTH = 0.15;
const MIN_KNEE_OFFSET = 0.07;

export function createTreePoseDetector(): Detector {
  return createHoldDetector((skeleton) => {
    if (!isStanding(skeleton)) return 'standUp';
    const leftAnkleLift = getJointLift(skeleton, 'left', 'ankle');
    if (Math.abs(leftAnkleLift) < MIN_ANKLE_LIFT || getStanceWidth(skeleton) > MAX_STANCE_WIDTH)
      return 'liftFoot';
    const { knee, ankle } = leftAnkleLift > 0 ? skeleton.left : skeleton.right;
    return Math.abs(knee.x - ankle.x) < MIN_KNEE_OFFSET ? 'kneeOut' : null;
  });
}
