import { getHipHeight, getJointLift, getShinDrop, getThighDrop, mergeSides } from '../skeleton/signals';
import type { Skeleton } from '../skeleton/skeleton';
import type { Detector } from '../types';
import { createRepetitionDetector, type RepetitionRule, toProgress } from './repetitionCounter';

// In body heights. The knee angle is invisible from the front, but the thigh's vertical extent is not.
const STANDING_THIGH_DROP = 0.215;
/** A thigh 55° from the vertical, which is a knee angle of about 100°. */
export const SQUAT_THIGH_DROP = 0.14;
const MAX_KNEE_LEVEL_DIFFERENCE = 0.09;
const MIN_SHIN_DROP = 0.08;
const MIN_HIP_HEIGHT = 0.05;
const MIN_TRUNK_HEIGHT = 0.04;

/** Excludes kneeling, sitting on the floor and lying. */
export function isOnFeet(skeleton: Skeleton): boolean {
  return (
    skeleton.hasVisibleLeg &&
    Math.max(getShinDrop(skeleton.left), getShinDrop(skeleton.right)) >= MIN_SHIN_DROP &&
    getHipHeight(skeleton) >= MIN_HIP_HEIGHT &&
    -skeleton.shoulderCenter.y >= MIN_TRUNK_HEIGHT
  );
}

export function areKneesLevel(skeleton: Skeleton): boolean {
  return Math.abs(getJointLift(skeleton, 'left', 'knee')) <= MAX_KNEE_LEVEL_DIFFERENCE;
}

export const SQUAT_RULE: RepetitionRule = {
  countsAt: 'return',
  shortfallReason: 'goLower',
  getProgress: (skeleton) =>
    isOnFeet(skeleton)
      ? toProgress(getThighDrop(mergeSides(skeleton)), STANDING_THIGH_DROP, SQUAT_THIGH_DROP)
      : null,
  findFault: (skeleton) => (areKneesLevel(skeleton) ? null : 'feetSideBySide'),
};

export function createSquatDetector(): Detector {
  return createRepetitionDetector(SQUAT_RULE);
}
