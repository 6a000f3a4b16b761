import type { Side } from '@/core/pose/types';

import { getJointLift, isStanding } from '../skeleton/signals';
import type { Skeleton } from '../skeleton/skeleton';
import type { Detector } from '../types';
import { createTwoSidedDetector } from './repetitionCounter';

/** In body heights above the other knee: a thigh 65° from the vertical. */
const HIGH_KNEE_LIFT = 0.14;

/** The foot must rise with the knee, because the front knee of a lunge is also above the other. */
export function getKneeRaiseProgress(skeleton: Skeleton, side: Side): number | null {
  if (!isStanding(skeleton)) return null;
  return (
    Math.min(getJointLift(skeleton, side, 'knee'), getJointLift(skeleton, side, 'ankle')) / HIGH_KNEE_LIFT
  );
}

/** Counts each knee. */
export function createHighKneesDetector(): Detector {
  return createTwoSidedDetector((side) => ({
    countsAt: 'apex',
    shortfallReason: 'kneesHigher',
    getProgress: (skeleton) => getKneeRaiseProgress(skeleton, side),
  }));
}
