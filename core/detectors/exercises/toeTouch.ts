import { getHipHeight, getThighDrop, mergeSides } from '../skeleton/signals';
import type { Skeleton } from '../skeleton/skeleton';
import type { Detector } from '../types';
import { createRepetitionDetector, toProgress } from './repetitionCounter';

// In body heights; trunk heights are those of the shoulders above the hips.
const UPRIGHT_TRUNK_HEIGHT = 0.22;
const FOLDED_TRUNK_HEIGHT = 0.145;
/** A wrist below the knee, which puts the fingertips on the lower shin. */
const MAX_WRIST_HEIGHT_ABOVE_ANKLE = 0.24;
const MIN_THIGH_DROP = 0.17;
const MIN_HIP_HEIGHT = 0.2;

export function isHandBelowKnee(skeleton: Skeleton): boolean {
  const wristY = Math.max(skeleton.left.wrist.y, skeleton.right.wrist.y);
  return getHipHeight(skeleton) - wristY <= MAX_WRIST_HEIGHT_ABOVE_ANKLE;
}

/** Counts a standing fold with both hands, or with one hand to the opposite foot. */
export function createToeTouchDetector(): Detector {
  return createRepetitionDetector({
    countsAt: 'return',
    shortfallReason: 'reachFurther',
    getProgress: (skeleton) =>
      skeleton.hasVisibleLeg && getHipHeight(skeleton) >= MIN_HIP_HEIGHT
        ? toProgress(-skeleton.shoulderCenter.y, UPRIGHT_TRUNK_HEIGHT, FOLDED_TRUNK_HEIGHT)
        : null,
    findFault(skeleton) {
      if (getThighDrop(mergeSides(skeleton)) < MIN_THIGH_DROP) return 'straightenKnees';
      return isHandBelowKnee(skeleton) ? null : 'reachFurther';
    },
  });
}
