import { getJointLift, getLowerWristHeight, getStanceWidth, isStanding } from '../skeleton/signals';
import type { Detector } from '../types';
import { createRepetitionDetector, toProgress } from './repetitionCounter';

// In body heights; wrist heights are above the shoulders.
const LOWERED_WRIST_HEIGHT = -0.18;
const RAISED_WRIST_HEIGHT = 0.08;
const MIN_STANCE_CHANGE = 0.08;
const MAX_ANKLE_LEVEL_DIFFERENCE = 0.18;

export function createJumpingJackDetector(): Detector {
  return createRepetitionDetector({
    countsAt: 'apex',
    shortfallReason: 'armsHigher',
    getProgress: (skeleton) =>
      isStanding(skeleton) && Math.abs(getJointLift(skeleton, 'left', 'ankle')) <= MAX_ANKLE_LEVEL_DIFFERENCE
        ? toProgress(getLowerWristHeight(skeleton), LOWERED_WRIST_HEIGHT, RAISED_WRIST_HEIGHT)
        : null,
    findFault: (skeleton, start) =>
      getStanceWidth(skeleton) - getStanceWidth(start) < MIN_STANCE_CHANGE ? 'feetWider' : null,
  });
}
