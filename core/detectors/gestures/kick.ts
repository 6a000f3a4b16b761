import type { Motion } from '../skeleton/motionHistory';
import { getJointLift, getKneeAngleDeg, getLimbPosition, isStanding } from '../skeleton/signals';
import type { Skeleton } from '../skeleton/skeleton';
import type { Detector } from '../types';
import {
  BACKSWING_HOLD_MS,
  canAwaitNextPose,
  createLimbGestureDetector,
  type LimbContext,
} from './createLimbGestureDetector';

// Lifts are in body heights above the same joint of the standing leg; speeds in body heights per second.
const MIN_KNEE_LIFT = 0.03;
const MIN_ANKLE_LIFT = 0.02;
const MIN_SPEED = 0.6;
const MIN_SWING_SPEED = 2;
/** Faster than the foot of any walker. */
const MIN_SWEEP_SPEED = 2.4;
const MIN_STRAIGHT_KNEE_DEG = 140;
const MIN_EXTENSION_KNEE_LIFT = 0.055;
/** Knee lift plus ankle lift: a straight leg at 40° reaches it, and a jogging step does not. */
const MIN_TOTAL_LIFT = 0.17;
const MIN_ANKLE_TO_KNEE_SPEED_RATIO = 1.25;
const PEAK_SPEED_GAIN = 1.25;
const BACKSWING_MS = 500;
const MIN_BACKSWING_HEEL_LIFT = 0.08;
const MIN_BACKSWING_DESCENT = 0.03;
const MIN_FOLLOW_THROUGH_KNEE_LIFT = 0.12;
const DOWNSWING_MS = 250;
const MIN_DOWNSWING_DESCENT = 0.18;
const MIN_DOWNSWING_KNEE_RISE_SPEED = 0.4;
/** At contact the kicking shin is about as upright as the standing one. */
const MAX_CONTACT_SHIN_DIFFERENCE = 0.02;

/** A straight leg that sweeps across the image, however low. */
function isSweeping({ skeleton, side, history, selectLimb }: LimbContext): boolean {
  const { velocity } = history.getMotion(selectLimb);
  return Math.abs(velocity.x) >= MIN_SWEEP_SPEED && getKneeAngleDeg(skeleton[side]) >= MIN_STRAIGHT_KNEE_DEG;
}

function getKneeMotion({ side, history }: LimbContext, frameOffset = 0): Motion {
  return history.getMotion((sample) => getLimbPosition(sample, side, 'knee'), frameOffset);
}

/** A kicking foot outruns its knee, whereas the foot under a raised knee only follows it. */
function isExtending(context: LimbContext): boolean {
  const { history, selectLimb } = context;
  const { speed } = history.getMotion(selectLimb);
  const previous = history.getMotion(selectLimb, 1);
  if (canAwaitNextPose(context)) {
    if (speed > previous.speed * PEAK_SPEED_GAIN) return false;
  } else if (previous.velocity.y < 0 && previous.speed >= MIN_SWING_SPEED) {
    // With few poses, the first one that shows the leg high enough can follow the extension.
    if (previous.speed >= getKneeMotion(context, 1).speed * MIN_ANKLE_TO_KNEE_SPEED_RATIO) return true;
  }
  return speed >= Math.max(MIN_SPEED, getKneeMotion(context).speed * MIN_ANKLE_TO_KNEE_SPEED_RATIO);
}

/** Returns how high the heel has been behind a lowered knee in the last `windowMs`. */
function getBackswingLift({ side, history }: LimbContext, windowMs: number): number {
  const getHeelLift = (sample: Skeleton): number =>
    getJointLift(sample, side, 'knee') < MIN_KNEE_LIFT ? getJointLift(sample, side, 'ankle') : 0;
  return history.getMaximum(getHeelLift, windowMs, BACKSWING_HOLD_MS);
}

/** A ball on the floor is struck as the heel falls under a rising knee. A runner's heel and knee fall together. */
function isEndingDownswing(context: LimbContext): boolean {
  const { skeleton, side, history, selectLimb } = context;
  const kneeLift = getJointLift(skeleton, side, 'knee');
  const ankleLift = getJointLift(skeleton, side, 'ankle');
  if (kneeLift < MIN_KNEE_LIFT || ankleLift - kneeLift > MAX_CONTACT_SHIN_DIFFERENCE) return false;
  // The supporting foot also falls, but to a level far under the kicking one.
  const descent = getBackswingLift(context, DOWNSWING_MS) - Math.abs(ankleLift);
  return (
    descent >= MIN_DOWNSWING_DESCENT &&
    -getKneeMotion(context).velocity.y >= MIN_DOWNSWING_KNEE_RISE_SPEED &&
    history.getPeakMotion(selectLimb, DOWNSWING_MS).speed >= MIN_SWING_SPEED
  );
}

/** Perspective hides the speed of a foot that swings at the camera, but not the heel that rose behind it. */
function isFollowingThrough(context: LimbContext, isRising: boolean): boolean {
  const { skeleton, side } = context;
  if (getJointLift(skeleton, side, 'knee') < MIN_FOLLOW_THROUGH_KNEE_LIFT) return false;
  const heelLift = getBackswingLift(context, BACKSWING_MS);
  const descent = heelLift - getJointLift(skeleton, side, 'ankle');
  return heelLift >= MIN_BACKSWING_HEEL_LIFT && (descent >= MIN_BACKSWING_DESCENT || !isRising);
}

function isLegLowered({ skeleton, side }: LimbContext): boolean {
  return (
    getJointLift(skeleton, side, 'knee') < MIN_KNEE_LIFT ||
    getJointLift(skeleton, side, 'ankle') < MIN_ANKLE_LIFT
  );
}

function isAtContact(context: LimbContext): boolean {
  const { skeleton, side, history, selectLimb } = context;
  if (!isStanding(skeleton)) return false;
  if (isEndingDownswing(context)) return true;
  if (isLegLowered(context)) return false;
  const isRising = history.getMotion(selectLimb).velocity.y < 0;
  if (isRising && isSweeping(context)) return true;
  const kneeLift = getJointLift(skeleton, side, 'knee');
  const totalLift = kneeLift + getJointLift(skeleton, side, 'ankle');
  if (kneeLift < MIN_EXTENSION_KNEE_LIFT || totalLift < MIN_TOTAL_LIFT) return false;
  return (isRising && isExtending(context)) || isFollowingThrough(context, isRising);
}

export function createKickDetector(): Detector {
  return createLimbGestureDetector({
    joint: 'ankle',
    extensionMs: 250,
    cooldownMs: 600,
    minSpeed: MIN_SPEED,
    fullSpeed: 3.5,
    isAtDecisiveMoment: isAtContact,
    isRetracted: isLegLowered,
  });
}
