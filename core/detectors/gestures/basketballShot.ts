import { SIDES } from '@/core/pose/keypoints';
import type { Side } from '@/core/pose/types';

import { getJointLift, getLimbPosition, getWristHeight } from '../skeleton/signals';
import type { Detector } from '../types';
import {
  createLimbGestureDetector,
  getRise,
  type LimbContext,
  wasArmBent,
} from './createLimbGestureDetector';

// Heights are in body heights above the shoulder.
const EXTENSION_MS = 700;
const MIN_RELEASE_WRIST_HEIGHT = 0.17;
/** While the player aims with the ball at the forehead, the elbow is still at shoulder level. */
const MIN_RELEASE_ELBOW_HEIGHT = 0.06;
const MIN_WRIST_RISE = 0.1;
const MAX_RELEASE_RISE_SPEED = 0.08;
const MAX_RETRACTED_WRIST_HEIGHT = 0.08;

/** The guiding hand stops before the shooting hand does, so the release waits for both. */
function isRisingOverhead({ skeleton, history }: LimbContext, side: Side): boolean {
  const { velocity } = history.getMotion((sample) => getLimbPosition(sample, side, 'wrist'));
  return getWristHeight(skeleton[side]) > MAX_RETRACTED_WRIST_HEIGHT && -velocity.y > MAX_RELEASE_RISE_SPEED;
}

function isAtRelease(context: LimbContext): boolean {
  const { skeleton, side, selectLimb } = context;
  const arm = skeleton[side];
  return (
    getWristHeight(arm) >= MIN_RELEASE_WRIST_HEIGHT &&
    arm.shoulder.y - arm.elbow.y >= MIN_RELEASE_ELBOW_HEIGHT &&
    getJointLift(skeleton, side, 'wrist') >= 0 &&
    !SIDES.some((handSide) => isRisingOverhead(context, handSide)) &&
    getRise(context, selectLimb, EXTENSION_MS) >= MIN_WRIST_RISE &&
    wasArmBent(context, EXTENSION_MS)
  );
}

/** Fires when a bent arm has extended above the head; `side` is the higher hand. */
export function createBasketballShotDetector(): Detector {
  return createLimbGestureDetector({
    joint: 'wrist',
    extensionMs: EXTENSION_MS,
    cooldownMs: 800,
    minSpeed: 0.5,
    fullSpeed: 3,
    isAtDecisiveMoment: isAtRelease,
    isRetracted: ({ skeleton, side }) => getWristHeight(skeleton[side]) <= MAX_RETRACTED_WRIST_HEIGHT,
  });
}
