import { clamp, getFraction, interpolate } from '@/core/math/scalar';

import { GRAVITY } from '../gravity';
import type { Detector } from '../types';
import { createInputDetector, type BodySample, type BodyWindow } from './inputDetector';

/** Lengths are in body heights, and speeds in body heights per second. */
const MIN_TAKE_OFF_SPEED = 0.35;
const MIN_FOOT_LIFT = 0.02;
/** Hips under their standing level are usually rising from a squat, so the feet must show more. */
const MIN_CROUCHED_FOOT_LIFT = 0.06;
const MIN_TRUNK_RISE = 0.04;
/** A rise onto the toes peaks lower than this. */
const MIN_JUMP_HEIGHT = 0.05;
/** With one foot raised, a jump must be higher than a running step. */
const MIN_ONE_FOOT_JUMP_HEIGHT = 0.085;
const MAX_LEVEL_FEET_DIFFERENCE = 0.05;
const FULL_JUMP_HEIGHT = 0.2;
const PUSH_DURATION_MS = 320;
/** The thresholds apply up to this interval between poses; a longer one hides part of the take-off. */
const REFERENCE_POSE_INTERVAL_MS = 35;

/** Returns the height that the feet will reach on a ballistic path, or `undefined` if this is no take-off. */
function predictJumpHeight({ samples, latest, stance, velocity, hasFeet }: BodyWindow): number | undefined {
  const intervalMs = Math.max(
    REFERENCE_POSE_INTERVAL_MS,
    latest.timestampMs - samples[samples.length - 2].timestampMs,
  );
  const feetDifference = (2 * (latest.lowerAnkleY - latest.ankleCenter.y)) / stance.bodyHeight;
  const isOneFooted = hasFeet && feetDifference > MAX_LEVEL_FEET_DIFFERENCE;
  // Gravity slows a jump before a late pose shows it. Uneven feet can be a step out of a lunge, with no flight.
  const speedLoss = isOneFooted ? 0 : (GRAVITY * (intervalMs - REFERENCE_POSE_INTERVAL_MS)) / 2000;
  if (-velocity.y <= Math.max(0, MIN_TAKE_OFF_SPEED - speedLoss)) return undefined;

  const push = samples.filter(({ timestampMs }) => latest.timestampMs - timestampMs <= PUSH_DURATION_MS);
  // The second lowest sample reduces noise, but at a low pose rate it is already far above the lowest.
  const secondWeight = (REFERENCE_POSE_INTERVAL_MS / intervalMs) ** 2 / 2;
  const getRise = (getY: (sample: BodySample) => number): number => {
    const [lowestY, secondLowestY = lowestY] = push.map(getY).sort((first, second) => second - first);
    return (interpolate(lowestY, secondLowestY, secondWeight) - getY(latest)) / stance.bodyHeight;
  };
  const trunkRise = Math.min(
    getRise(({ hipCenter }) => hipCenter.y),
    getRise(({ shoulderCenter }) => shoulderCenter.y),
  );
  const hipElevation = (stance.hipY - latest.hipCenter.y) / stance.bodyHeight;
  const lift = hasFeet ? getRise(({ lowerAnkleY }) => lowerAnkleY) : hipElevation;
  const minLift = clamp(MIN_FOOT_LIFT - hipElevation, MIN_FOOT_LIFT, MIN_CROUCHED_FOOT_LIFT);
  if (trunkRise < MIN_TRUNK_RISE || lift < minLift) return undefined;

  const height = lift + velocity.y ** 2 / (2 * GRAVITY);
  return height >= (isOneFooted ? MIN_ONE_FOOT_JUMP_HEIGHT : MIN_JUMP_HEIGHT) ? height : undefined;
}

/** Fires at take-off; `intensity` follows the predicted height. */
export function createJumpDetector(): Detector {
  let landingMs = -Infinity;
  let isAscending = false;

  return createInputDetector((body) => {
    const { timestampMs } = body.latest;
    isAscending &&= body.velocity.y < 0;
    if (isAscending || timestampMs < landingMs) return undefined;
    const height = predictJumpHeight(body);
    if (height === undefined) return undefined;
    landingMs = timestampMs + 2000 * Math.sqrt((2 * Math.min(height, FULL_JUMP_HEIGHT)) / GRAVITY);
    isAscending = true;
    return { intensity: getFraction(height, MIN_JUMP_HEIGHT, FULL_JUMP_HEIGHT) };
  });
}
