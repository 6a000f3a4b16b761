import { toDegrees } from '@/core/math/geometry';

import { getJointLift, getShoulderWidth, isStanding } from '../skeleton/signals';
import type { Detector } from '../types';
import { createTwoSidedDetector, toProgress } from './repetitionCounter';
import { isHandBelowKnee } from './toeTouch';

const UPRIGHT_LEAN_DEG = 4;
const BENT_LEAN_DEG = 20;
/** In body heights. In side view a forward bend would look like a side bend. */
const MIN_SHOULDER_WIDTH = 0.13;
const MIN_SHOULDER_DROP = 0.04;

/** Counts each bend to either side. */
export function createSideBendDetector(): Detector {
  return createTwoSidedDetector((side) => ({
    countsAt: 'return',
    shortfallReason: 'bendFurther',
    getProgress(skeleton) {
      if (!isStanding(skeleton) || isHandBelowKnee(skeleton)) return null;
      const { x, y } = skeleton.shoulderCenter;
      const leanDeg = toDegrees(Math.atan2(x * Math.sign(skeleton[side].hip.x), -y));
      return toProgress(leanDeg, UPRIGHT_LEAN_DEG, BENT_LEAN_DEG);
    },
    findFault(skeleton) {
      const isShoulderLowered = -getJointLift(skeleton, side, 'shoulder') >= MIN_SHOULDER_DROP;
      return isShoulderLowered && getShoulderWidth(skeleton) >= MIN_SHOULDER_WIDTH ? null : 'faceCamera';
    },
  }));
}
