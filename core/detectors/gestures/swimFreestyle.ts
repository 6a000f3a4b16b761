import { getJointLift } from '../skeleton/signals';
import type { Detector } from '../types';
import { createLimbGestureDetector, getRise, type LimbContext } from './createLimbGestureDetector';

// Depths are in body heights below the shoulder centre.
const RECOVERY_MS = 1000;
const MAX_CATCH_DEPTH = 0.02;
const MIN_PULL_DEPTH = 0.1;
const MIN_RECOVERY_RISE = 0.12;
/** The arms are in opposite phases, unlike in a jumping jack or a breaststroke. */
const MIN_LIFT_ABOVE_OTHER_HAND = 0.12;
const MAX_CATCH_RISE_SPEED = 0.3;

function isAtCatch(context: LimbContext): boolean {
  const { skeleton, side, history, selectLimb } = context;
  return (
    selectLimb(skeleton).y <= MAX_CATCH_DEPTH &&
    getJointLift(skeleton, side, 'wrist') >= MIN_LIFT_ABOVE_OTHER_HAND &&
    -history.getMotion(selectLimb).velocity.y <= MAX_CATCH_RISE_SPEED &&
    getRise(context, selectLimb, RECOVERY_MS) >= MIN_RECOVERY_RISE
  );
}

/** Fires once per arm stroke, when the hand has reached forwards and starts to pull. */
export function createSwimFreestyleDetector(): Detector {
  return createLimbGestureDetector({
    joint: 'wrist',
    extensionMs: 400,
    cooldownMs: 150,
    minSpeed: 0.25,
    fullSpeed: 2.5,
    isAtDecisiveMoment: isAtCatch,
    isRetracted: ({ skeleton, selectLimb }) => selectLimb(skeleton).y >= MIN_PULL_DEPTH,
  });
}
