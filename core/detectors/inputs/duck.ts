import { getFraction } from '@/core/math/scalar';

import type { Detector } from '../types';
import { createInputDetector } from './inputDetector';

/** Depths of the shoulders under their standing level, in body heights. */
const TRIGGER_DEPTH = 0.12;
const RELEASE_DEPTH = 0.07;
const AIRBORNE_DEPTH = -0.05;
/** The knees bend to absorb a landing, so a duck within this time of a flight has to be deeper. */
const LANDING_DURATION_MS = 450;
const LANDING_TRIGGER_DEPTH = 0.25;
/** In body heights per second. */
const FULL_SPEED = 1;

/** Fires as the shoulders drop, by a squat or a bow, and again only after they have come back up. */
export function createDuckDetector(): Detector {
  let isDucking = false;
  let airborneMs = -Infinity;

  return createInputDetector(({ latest, stance, velocity }) => {
    const depth = (latest.shoulderCenter.y - stance.shoulderY) / stance.bodyHeight;
    if (depth <= AIRBORNE_DEPTH) airborneMs = latest.timestampMs;
    isDucking &&= depth > RELEASE_DEPTH;
    const isLanding = latest.timestampMs - airborneMs < LANDING_DURATION_MS;
    if (isDucking || depth < (isLanding ? LANDING_TRIGGER_DEPTH : TRIGGER_DEPTH)) return undefined;
    isDucking = true;
    return { intensity: getFraction(velocity.y, 0, FULL_SPEED) };
  });
}
