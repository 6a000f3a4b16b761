import { getFraction } from '@/core/math/scalar';

import type { Detector } from '../types';
import { createInputDetector } from './inputDetector';

/** Lengths are in body heights, and speeds in body heights per second. */
const MIN_HIP_TRAVEL = 0.08;
/** A lean or a sway moves the hips but not the feet. */
const MIN_FOOT_TRAVEL = 0.05;
const MIN_SPEED = 0.12;
const REST_SPEED = 0.05;
const FULL_SPEED = 0.8;

/** Fires once per sideways movement, as it gets under way. The sign of `velocity.x` is its direction. */
export function createSideStepDetector(): Detector {
  /** The direction of the step in progress, or 0. */
  let stepDirection = 0;
  let stepEndMs = -Infinity;

  return createInputDetector(({ samples, latest, stance, velocity, hasFeet }) => {
    if (stepDirection !== 0) {
      if (stepDirection * velocity.x < REST_SPEED) stepDirection = 0;
      stepEndMs = latest.timestampMs;
      return undefined;
    }
    const speed = Math.abs(velocity.x);
    const scale = Math.sign(velocity.x) / stance.bodyHeight;
    const hasTraveled =
      speed >= MIN_SPEED &&
      samples.some(
        ({ timestampMs, hipCenter, ankleCenter }) =>
          timestampMs >= stepEndMs &&
          (latest.hipCenter.x - hipCenter.x) * scale >= MIN_HIP_TRAVEL &&
          (!hasFeet || (latest.ankleCenter.x - ankleCenter.x) * scale >= MIN_FOOT_TRAVEL),
      );
    if (!hasTraveled) return undefined;
    stepDirection = Math.sign(velocity.x);
    return { intensity: getFraction(speed, MIN_SPEED, FULL_SPEED) };
  });
}
