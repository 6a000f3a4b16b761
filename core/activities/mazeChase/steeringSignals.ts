import { createSideStepDetector } from '@/core/detectors/inputs/sideStep';
import type { BodyState } from '@/core/detectors/types';
import { getDistance } from '@/core/math/geometry';
import { clamp } from '@/core/math/scalar';
import { smoothValue } from '@/core/math/smoothing';
import { JOINTS, SIDES } from '@/core/pose/keypoints';
import { MIN_KEYPOINT_SCORE } from '@/core/pose/plausibility';
import type { Pose } from '@/core/pose/types';

/** A signal starts at a strength of 1 and lasts until it falls below this. */
export const RELEASE_STRENGTH = 0.6;

/** Lengths are in body heights. The shoulders' shift over the hips, unlike their angle, stays steady in a bow. */
const LEAN_SHIFT = 0.055;
const MIN_LEAN_SHOULDER_TRAVEL = 0.02;
const SQUAT_DEPTH = 0.1;
const BOTH_HANDS_RISE = 0.1;
const ONE_HAND_RISE = 0.22;
const MIN_STEP_OFFSET = 0.1;
const MAX_STEP_DURATION_MS = 1200;
const SHOULDER_TIME_CONSTANT_MS = 1000;
const HOME_TIME_CONSTANT_MS = 6000;

/** Returns a function that gives a value's difference from its own moving average. */
function createHighPassFilter(timeConstantMs: number): (value: number, timeMs: number) => number {
  let average = 0;
  let previousTimeMs = -Infinity;
  return (value, timeMs) => {
    average = smoothValue(average, value, timeMs - previousTimeMs, timeConstantMs);
    previousTimeMs = timeMs;
    return value - average;
  };
}

/** One raised hand is enough only while `isUpright`, because a side bend often takes an arm overhead. */
export function getArmStrength(
  pose: Pose,
  { hands, shoulderCenter, bodyHeight }: BodyState,
  isUpright: boolean,
): number {
  const rises = SIDES.map((side) => {
    if (hands[side].isVisible) return (shoulderCenter.y - hands[side].position.y) / bodyHeight;
    // A raised hand often leaves the image; it is then about twice as high as the elbow.
    const elbow = pose[JOINTS[side].elbow];
    return elbow.score >= MIN_KEYPOINT_SCORE ? (2 * (shoulderCenter.y - elbow.y)) / bodyHeight : 0;
  });
  return Math.max(Math.min(...rises) / BOTH_HANDS_RISE, isUpright ? Math.max(...rises) / ONE_HAND_RISE : 0);
}

/** The part of the shoulders' drop that a sideways tilt explains is no squat. */
export function getSquatStrength({
  shoulderCenter,
  hipCenter,
  verticalOffset,
  bodyHeight,
}: BodyState): number {
  const tiltDrop = (getDistance(shoulderCenter, hipCenter) - (hipCenter.y - shoulderCenter.y)) / bodyHeight;
  return (-verticalOffset - tiltDrop) / SQUAT_DEPTH;
}

/** Returns a function that gives the strength of a lean, positive to the right. */
export function createLeanReader(): (body: BodyState, timeMs: number) => number {
  const getShoulderTravel = createHighPassFilter(SHOULDER_TIME_CONSTANT_MS);
  return ({ shoulderCenter, hipCenter, sideOffset, bodyHeight }, timeMs) => {
    const shift = (shoulderCenter.x - hipCenter.x) / bodyHeight;
    // The hips lead a step and tilt the trunk the other way, so only moving shoulders start a lean.
    const canStart =
      Math.sign(shift) * getShoulderTravel(sideOffset + shift, timeMs) >= MIN_LEAN_SHOULDER_TRAVEL;
    const strength = shift / LEAN_SHIFT;
    return canStart ? strength : clamp(strength, -RELEASE_STRENGTH, RELEASE_STRENGTH);
  };
}

/**
 * Returns a function that gives the sign of a step, once, as it takes the player away from their usual spot,
 * and otherwise 0. The step back to that spot does not steer.
 */
export function createStepReader(): (pose: Pose, body: BodyState, timeMs: number) => number {
  const detector = createSideStepDetector();
  const getHomeOffset = createHighPassFilter(HOME_TIME_CONSTANT_MS);
  let stepSign = 0;
  let stepEndMs = 0;
  return (pose, { sideOffset }, timeMs) => {
    for (const event of detector.processPose(pose, timeMs)) {
      if (event.type !== 'repetition') continue;
      stepSign = Math.sign(event.velocity?.x ?? 0);
      stepEndMs = timeMs + MAX_STEP_DURATION_MS;
    }
    if (stepSign * getHomeOffset(sideOffset, timeMs) < MIN_STEP_OFFSET || timeMs >= stepEndMs) return 0;
    stepEndMs = timeMs;
    return stepSign;
  };
}
