import { getDirectionDeg } from '@/core/math/geometry';
import { getFraction } from '@/core/math/scalar';

import type { Detector } from '../types';
import { createInputDetector } from './inputDetector';

const TRIGGER_ANGLE_DEG = 12;
const RELEASE_ANGLE_DEG = 6;
/** In a forward bow the trunk looks shorter than this fraction, and its angle in the image is unreliable. */
const MIN_TRUNK_HEIGHT_RATIO = 0.7;
/** In body heights. The trunk tilts away from a leg that steps out, which is balance and not a lean. */
const MAX_OPPOSITE_FOOT_TRAVEL = 0.07;
/** In body heights per second. */
const MIN_SPEED = 0.01;
const FULL_SPEED = 0.5;

/** Fires as the trunk tilts to one side. The sign of `velocity.x` is its direction. */
export function createLeanDetector(): Detector {
  /** The direction of the lean in progress, or 0. */
  let leanDirection = 0;

  return createInputDetector(({ samples, latest, stance, velocity }) => {
    const { hipCenter, shoulderCenter, ankleCenter } = latest;
    if (hipCenter.y - shoulderCenter.y < MIN_TRUNK_HEIGHT_RATIO * stance.torsoLength) return undefined;
    const angleDeg = getDirectionDeg(hipCenter, shoulderCenter);
    if (leanDirection * angleDeg < RELEASE_ANGLE_DEG) leanDirection = 0;
    if (leanDirection !== 0 || Math.abs(angleDeg) < TRIGGER_ANGLE_DEG) return undefined;
    leanDirection = Math.sign(angleDeg);
    const footTravel = (ankleCenter.x - samples[0].ankleCenter.x) / stance.bodyHeight;
    if (leanDirection * footTravel < -MAX_OPPOSITE_FOOT_TRAVEL) return undefined;
    const speed = Math.max(MIN_SPEED, Math.abs(velocity.x));
    return {
      velocity: { x: leanDirection * speed, y: velocity.y },
      intensity: getFraction(speed, 0, FULL_SPEED),
    };
  });
}
