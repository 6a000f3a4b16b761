import { getFraction } from '@/core/math/scalar';
import type { Side } from '@/core/pose/types';

import {
  getJointLift,
  getLimbPosition,
  getOppositeSide,
  getShinDrop,
  getThighDrop,
} from '../skeleton/signals';
import type { Skeleton } from '../skeleton/skeleton';
import type { Detector } from '../types';
import { createRepetitionDetector, toProgress } from './repetitionCounter';
import { isOnFeet } from './squat';

// In body heights.
const STANDING_THIGH_DROP = 0.21;
const LUNGE_THIGH_DROP = 0.15;
const DEEPEST_THIGH_DROP = 0.02;
const MAX_FRONT_FOOT_LIFT = 0.08;
// Hip heights are above the mean level of the ankles, in which the perspective of a split stance cancels.
const STANDING_HIP_HEIGHT = 0.46;
const LUNGE_HIP_HEIGHT = 0.4;
// A camera that looks down on the front thigh hides its slope, but shows the rear shin lying flat.
const KNEELING_SHIN_DIFFERENCE = 0.24;
const KNEELING_KNEE_LIFT = 0.06;
// The rear shin tilts towards the floor while the front shin stays upright; in a squat they tilt alike.
const MIN_SHIN_DIFFERENCE = 0.1;
/** A straight rear leg tilts its shin less, and needs a stride of `MIN_LONG_STRIDE`. */
const MIN_LONG_STRIDE_SHIN_DIFFERENCE = 0.05;
const MIN_LONG_STRIDE = 0.42;

function getFrontSide({ left, right }: Skeleton): Side {
  return getThighDrop(left) < getThighDrop(right) ? 'left' : 'right';
}

function getShinDifference(skeleton: Skeleton, frontSide: Side): number {
  return getShinDrop(skeleton[frontSide]) - getShinDrop(skeleton[getOppositeSide(frontSide)]);
}

function isSplitStance(skeleton: Skeleton): boolean {
  const shinDifference = getShinDifference(skeleton, getFrontSide(skeleton));
  const isLongStride = Math.abs(skeleton.left.ankle.x - skeleton.right.ankle.x) >= MIN_LONG_STRIDE;
  return shinDifference >= (isLongStride ? MIN_LONG_STRIDE_SHIN_DIFFERENCE : MIN_SHIN_DIFFERENCE);
}

/** Fires at the bottom of a lunge. `side` is the front leg, and depth sets `intensity`. */
export function createLungeDetector(): Detector {
  return createRepetitionDetector({
    countsAt: 'apex',
    shortfallReason: 'goLower',
    minAttemptMs: 350,
    getProgress(skeleton) {
      if (!isOnFeet(skeleton)) return null;
      const side = getFrontSide(skeleton);
      // A knee that rises with its foot belongs to the step, not to the descent.
      const footLift = Math.max(0, getJointLift(skeleton, side, 'ankle'));
      if (footLift > MAX_FRONT_FOOT_LIFT) return 0;
      const kneelingProgress = Math.min(
        getShinDifference(skeleton, side) / KNEELING_SHIN_DIFFERENCE,
        getJointLift(skeleton, side, 'knee') / KNEELING_KNEE_LIFT,
      );
      const thighProgress = toProgress(
        getThighDrop(skeleton[side]) + footLift,
        STANDING_THIGH_DROP,
        LUNGE_THIGH_DROP,
      );
      const hipHeight = (skeleton.left.ankle.y + skeleton.right.ankle.y) / 2;
      const hipProgress = toProgress(hipHeight, STANDING_HIP_HEIGHT, LUNGE_HIP_HEIGHT);
      return Math.min(hipProgress, Math.max(kneelingProgress, thighProgress));
    },
    findFault: (skeleton) => (isSplitStance(skeleton) ? null : 'stepForward'),
    describeRepetition(apex, start) {
      const side = getFrontSide(apex);
      const from = getLimbPosition(start, side, 'ankle');
      const position = getLimbPosition(apex, side, 'ankle');
      const durationSec = (apex.timestampMs - start.timestampMs) / 1000;
      return {
        side,
        position,
        velocity: { x: (position.x - from.x) / durationSec, y: (position.y - from.y) / durationSec },
        intensity: getFraction(getThighDrop(apex[side]), LUNGE_THIGH_DROP, DEEPEST_THIGH_DROP),
      };
    },
  });
}
