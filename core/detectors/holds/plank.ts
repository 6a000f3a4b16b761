import { isInFrontSupport } from '../exercises/pushUp';
import { getHipArch, getKneeAngleDeg, mergeSides } from '../skeleton/signals';
import type { Detector } from '../types';
import { createHoldDetector } from './createHoldDetector';

// Lengths are in body heights.
const MIN_SHOULDER_HEIGHT_ABOVE_ELBOW = 0.08;
const MAX_HIP_ARCH = 0.09;
const MAX_HIP_SAG = 0.06;
const MIN_KNEE_ANGLE_DEG = 145;

/** Accepts a plank on the forearms or on the hands, in side view. */
export function createPlankDetector(): Detector {
  return createHoldDetector((skeleton) => {
    const joints = mergeSides(skeleton);
    const isPropped = joints.elbow.y - joints.shoulder.y >= MIN_SHOULDER_HEIGHT_ABOVE_ELBOW;
    if (!isPropped || !isInFrontSupport(joints)) return 'getIntoPlank';
    if (getKneeAngleDeg(joints) < MIN_KNEE_ANGLE_DEG) return 'straightenKnees';
    const hipArch = getHipArch(joints);
    if (hipArch > MAX_HIP_ARCH) return 'hipsLower';
    return hipArch < -MAX_HIP_SAG ? 'hipsHigher' : null;
  });
}
