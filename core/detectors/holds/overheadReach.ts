import { getLowerWristHeight, isStanding } from '../skeleton/signals';
import type { Detector } from '../types';
import { createHoldDetector } from './createHoldDetector';

/** In body heights above the shoulders; the top of the head is at 0.18. */
const MIN_WRIST_HEIGHT = 0.2;

export function createOverheadReachDetector(): Detector {
  return createHoldDetector((skeleton) => {
    if (!isStanding(skeleton)) return 'standUp';
    return getLowerWristHeight(skeleton) < MIN_WRIST_HEIGHT ? 'armsHigher' : null;
  });
}
