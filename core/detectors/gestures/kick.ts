import { getJointLift, getKneeAngleDeg, getLimbPosition, isStanding } from '../skeleton/signals';
import type { Skeleton } from '../skeleton/skeleton';
import type { Detector } from '../types';
import { canAwaitNextPose, createLimbGestureDetector, type LimbContext } from './createLimbGestureDetector';

// Lifts are in body heights above the same joint of the standing leg; speeds in body heights per second.
const MIN_KNEE_LIFT = 0.03;
const MIN_ANKLE_LIFT = 0.02;
const MIN_SPEED = 0.6;
/** Faster than the foot of any walker. */
const MIN_SWEEP_SPEED = 2.4;
const MIN_STRAIGHT_KNEE_DEG = 140;
const MIN_EXTENSION_KNEE_LIFT = 0.055;
/** Knee lift plus ankle lift: a straight leg at 40° reaches it, and a jogging step does not. */
const MIN_TOTAL_LIFT = 0.17;
const MIN_ANKLE_TO_KNEE_SPEED_RATIO = 1.25;
const PEAK_SPEED_GAIN = 1.25;
const BACKSWING_MS = 500;
const MIN_BACKSWING_HEEL_LIFT = 0.13;
const MIN_BACKSWING_DESCENT = 0.03;
const MIN_FOLLOW_THROUGH_KNEE_LIFT = 0.12;

/** A straight leg that sweeps across the image, however low. */
function isSweeping({ skeleton, side, history, selectLimb }: LimbContext): boolean {
  const { velocity } = history.getMotion(selectLimb);
  return Math.abs(velocity.x) >= MIN_SWEEP_SPEED && getKneeAngleDeg(skeleton[side]) >= MIN_STRAIGHT_KNEE_DEG;
}

/** A kicking foot outruns its knee, whereas the foot under a raised knee only follows it. */
function isExtending(context: LimbContext): boolean {
  const { side, history, selectLimb } = context;
  const { speed } = history.getMotion(selectLimb);
  const kneeSpeed = history.getMotion((sample) => getLimbPosition(sample, side, 'knee')).speed;
  const isAccelerating = speed > history.getMotion(selectLimb, 1).speed * PEAK_SPEED_GAIN;
  if (isAccelerating && canAwaitNextPose(context)) return false;
  return speed >= Math.max(MIN_SPEED, kneeSpeed * MIN_ANKLE_TO_KNEE_SPEED_RATIO);
}

/** Perspective hides the speed of a foot that swings at the camera, but not the heel that rose behind it. */
function isFollowingThrough({ skeleton, side, history }: LimbContext, isRising: boolean): boolean {
  if (getJointLift(skeleton, side, 'knee') < MIN_FOLLOW_THROUGH_KNEE_LIFT) return false;
  const getHeelLift = (sample: Skeleton): number =>
    getJointLift(sample, side, 'knee') < MIN_KNEE_LIFT ? getJointLift(sample, side, 'ankle') : 0;
  const heelLift = history.getMaximum(getHeelLift, BACKSWING_MS);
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
  if (isLegLowered(context) || !isStanding(skeleton)) return false;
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
