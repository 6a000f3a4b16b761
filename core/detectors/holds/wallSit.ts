import { areKneesLevel, isOnFeet, SQUAT_THIGH_DROP } from '../exercises/squat';
import { getElevationDeg, getThighDrop, mergeSides } from '../skeleton/signals';
import type { Detector } from '../types';
import { createHoldDetector } from './createHoldDetector';

/** In body heights; with the hips further below the knees, the player rests on the heels. */
const MIN_THIGH_DROP = -0.08;
const MIN_TRUNK_ELEVATION_DEG = 68;

export function createWallSitDetector(): Detector {
  return createHoldDetector((skeleton) => {
    if (!isOnFeet(skeleton)) return 'standUp';
    if (!areKneesLevel(skeleton)) return 'feetSideBySide';
    const thighDrop = getThighDrop(mergeSides(skeleton));
    if (thighDrop > SQUAT_THIGH_DROP) return 'goLower';
    if (thighDrop < MIN_THIGH_DROP) return 'hipsHigher';
    return getElevationDeg(skeleton.shoulderCenter) < MIN_TRUNK_ELEVATION_DEG ? 'straightenBack' : null;
  });
}
