import { KEYPOINT } from '../keypoints';
import { getRoiOffset, getRoiSizeRatio } from './roi';
import type { Body, Roi } from './types';

const MIN_PRESENCE = 0.5;

/** In image heights. */
const MIN_ROI_SIZE = 0.15;
const MAX_ROI_SIZE = 8;

/** In ROI sizes. A torso that points at the camera is foreshortened to about a third of its 0.25. */
const MIN_TORSO_DIAGONAL = 0.06;
const MIN_TORSO_SCORE = 0.5;

const MAX_SAME_BODY_OFFSET = 0.08;
const MAX_SAME_BODY_SIZE_RATIO = 1.25;

/** Presence and visibility can be high on furniture, so the geometry has to fit a person too. */
export function isPlausibleBody({ pose, presence, roi }: Body): boolean {
  'worklet';
  const torso = [KEYPOINT.leftShoulder, KEYPOINT.rightShoulder, KEYPOINT.leftHip, KEYPOINT.rightHip].map(
    (index) => pose[index],
  );
  const [leftShoulder, rightShoulder, leftHip, rightHip] = torso;
  const torsoDiagonal = Math.max(
    Math.hypot(leftShoulder.x - rightHip.x, leftShoulder.y - rightHip.y),
    Math.hypot(rightShoulder.x - leftHip.x, rightShoulder.y - leftHip.y),
  );
  return (
    presence >= MIN_PRESENCE &&
    roi.size >= MIN_ROI_SIZE &&
    roi.size <= MAX_ROI_SIZE &&
    torsoDiagonal >= MIN_TORSO_DIAGONAL * roi.size &&
    torso.some((keypoint) => keypoint.score >= MIN_TORSO_SCORE)
  );
}

export function isSameBodyRoi(first: Roi, second: Roi): boolean {
  'worklet';
  return (
    getRoiOffset(first, second) <= MAX_SAME_BODY_OFFSET &&
    getRoiSizeRatio(first, second) <= MAX_SAME_BODY_SIZE_RATIO
  );
}
