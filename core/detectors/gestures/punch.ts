import type { Side } from '@/core/pose/types';

import type { PointSelector } from '../skeleton/motionHistory';
import { getOppositeSide, getWristHeight } from '../skeleton/signals';
import type { Detector } from '../types';
import {
  canAwaitNextPose,
  createLimbGestureDetector,
  getRise,
  type LimbContext,
  wasArmBent,
} from './createLimbGestureDetector';

// A fist that travels towards the camera hardly moves in the image, but from any angle its elbow
// rises from the ribs towards shoulder level. Lengths are in body heights.
const EXTENSION_MS = 350;
const MIN_ELBOW_RISE = 0.05;
const MAX_ELBOW_DROP = 0.1;
const MIN_WRIST_HEIGHT = -0.12;
const MAX_APEX_RISE_SPEED = 0.35;
/** Raising both arms is not a punch. */
const MAX_OTHER_ELBOW_RISE_RATIO = 0.6;
const MAX_RETRACTED_RISE = 0.025;

function createElbowSelector(side: Side): PointSelector {
  return ({ [side]: { elbow, shoulder } }) => ({ x: elbow.x - shoulder.x, y: elbow.y - shoulder.y });
}

function getElbowRise(context: LimbContext, side: Side): number {
  return getRise(context, createElbowSelector(side), EXTENSION_MS);
}

function isAtFullExtension(context: LimbContext): boolean {
  const { skeleton, side, history } = context;
  const selectElbow = createElbowSelector(side);
  if (selectElbow(skeleton).y > MAX_ELBOW_DROP || getWristHeight(skeleton[side]) < MIN_WRIST_HEIGHT)
    return false;
  const hasPeaked =
    !canAwaitNextPose(context) || -history.getMotion(selectElbow).velocity.y <= MAX_APEX_RISE_SPEED;
  const rise = getElbowRise(context, side);
  return (
    hasPeaked &&
    rise >= MIN_ELBOW_RISE &&
    getElbowRise(context, getOppositeSide(side)) <= rise * MAX_OTHER_ELBOW_RISE_RATIO &&
    wasArmBent(context, EXTENSION_MS)
  );
}

export function createPunchDetector(): Detector {
  return createLimbGestureDetector({
    joint: 'wrist',
    extensionMs: EXTENSION_MS,
    cooldownMs: 150,
    minSpeed: 0.3,
    fullSpeed: 2,
    isAtDecisiveMoment: isAtFullExtension,
    isRetracted: (context) => getElbowRise(context, context.side) <= MAX_RETRACTED_RISE,
  });
}
