import { getDirectionDeg, interpolatePoint, type Point } from '@/core/math/geometry';

import { KEYPOINT } from './keypoints';
import {
  estimateBodyHeight,
  getAnkleCenter,
  getHipCenter,
  getShoulderCenter,
  getTorsoLength,
} from './measurements';
import { hasPlausibleLegs, hasPlausibleTrunk, isCompletePose, MIN_KEYPOINT_SCORE } from './plausibility';
import type { Framing, Pose } from './types';

export type FramingHint =
  'nobody' | 'tooClose' | 'tooFar' | 'feetHidden' | 'headHidden' | 'offCenter' | 'lieDown';

/** In image heights. Below these sizes, keypoint noise is as large as a low jump. */
const MIN_BODY_HEIGHT = 0.26;
const MIN_TORSO_LENGTH = 0.07;
/** A body that spans more of the image than this cannot be brought into view by aiming the camera. */
const MAX_BODY_FRACTION = 0.92;
/** In image heights. */
const EDGE_MARGIN = 0.015;
/** Room for the arms on each side of a standing body's centre line, in torso lengths. */
const SIDE_MARGIN = 0.45;
const MAX_STANDING_TILT_DEG = 50;
/** On the floor, the line from the ankles to the hips is at least this far from vertical. */
const MIN_FLOOR_LEG_TILT_DEG = 45;
/** The forehead, as a multiple of the vector from the shoulders to the nose. */
const FOREHEAD_FRACTION = 1.3;

function isInsideImage({ x, y }: Point, aspectRatio: number): boolean {
  return Math.min(x, y, aspectRatio - x, 1 - y) >= EDGE_MARGIN;
}

/** In side view one leg hides the other, so one confident ankle is enough. */
function getLegHint(pose: Pose): FramingHint | null {
  const ankleScore = Math.max(pose[KEYPOINT.leftAnkle].score, pose[KEYPOINT.rightAnkle].score);
  if (ankleScore < MIN_KEYPOINT_SCORE || !hasPlausibleLegs(pose)) return 'feetHidden';
  return estimateBodyHeight(pose) < MIN_BODY_HEIGHT ? 'tooFar' : null;
}

function getFloorHint(pose: Pose, aspectRatio: number): FramingHint | null {
  const ankleCenter = getAnkleCenter(pose);
  if (Math.abs(getDirectionDeg(ankleCenter, getHipCenter(pose))) < MIN_FLOOR_LEG_TILT_DEG) return 'lieDown';
  if (!isInsideImage(pose[KEYPOINT.nose], aspectRatio) || !isInsideImage(ankleCenter, aspectRatio)) {
    return estimateBodyHeight(pose) > MAX_BODY_FRACTION * aspectRatio ? 'tooClose' : 'offCenter';
  }
  return getLegHint(pose);
}

function getStandingHint(pose: Pose, aspectRatio: number, needsFeet: boolean): FramingHint | null {
  const hipCenter = getHipCenter(pose);
  const shoulderCenter = getShoulderCenter(pose);
  if (Math.abs(getDirectionDeg(hipCenter, shoulderCenter)) > MAX_STANDING_TILT_DEG) return 'nobody';
  if (hipCenter.y > 1 - EDGE_MARGIN) return 'tooClose';

  const isHeadOutside = interpolatePoint(shoulderCenter, pose[KEYPOINT.nose], FOREHEAD_FRACTION).y < 0;
  const ankleY = Math.max(pose[KEYPOINT.leftAnkle].y, pose[KEYPOINT.rightAnkle].y);
  if (isHeadOutside || (needsFeet && ankleY > 1 - EDGE_MARGIN)) {
    if (needsFeet && estimateBodyHeight(pose) > MAX_BODY_FRACTION) return 'tooClose';
    return isHeadOutside ? 'headHidden' : 'feetHidden';
  }

  const torsoLength = getTorsoLength(pose);
  const sideMargin = Math.min(SIDE_MARGIN * torsoLength, aspectRatio / 4);
  if (Math.min(hipCenter.x, aspectRatio - hipCenter.x) < sideMargin) return 'offCenter';
  if (needsFeet) return getLegHint(pose);
  return torsoLength < MIN_TORSO_LENGTH ? 'tooFar' : null;
}

/** Returns what keeps `pose` from being tracked under `framing`, or `null` when the player is in position. */
export function getFramingHint(pose: Pose | null, aspectRatio: number, framing: Framing): FramingHint | null {
  if (!pose || !isCompletePose(pose) || !hasPlausibleTrunk(pose)) return 'nobody';
  if (framing === 'floor') return getFloorHint(pose, aspectRatio);
  return getStandingHint(pose, aspectRatio, framing === 'full-body');
}
