import { getElevationDeg, getKneeAngleDeg, mergeJoint, mergeSides } from '../skeleton/signals';
import type { Detector } from '../types';
import { createRepetitionDetector, toProgress } from './repetitionCounter';

const LOWERED_LEG_DEG = 12;
const RAISED_LEG_DEG = 55;
const MAX_TRUNK_ELEVATION_DEG = 30;
const MIN_KNEE_ANGLE_DEG = 125;

export function createLegRaiseDetector(): Detector {
  return createRepetitionDetector({
    countsAt: 'apex',
    shortfallReason: 'legsHigher',
    getProgress: (skeleton) =>
      skeleton.hasVisibleLeg && Math.abs(getElevationDeg(skeleton.shoulderCenter)) <= MAX_TRUNK_ELEVATION_DEG
        ? toProgress(getElevationDeg(mergeJoint(skeleton, 'ankle')), LOWERED_LEG_DEG, RAISED_LEG_DEG)
        : null,
    findFault: (skeleton) =>
      getKneeAngleDeg(mergeSides(skeleton)) < MIN_KNEE_ANGLE_DEG ? 'straightenKnees' : null,
  });
}
