import { getJointAngleDeg } from '@/core/math/geometry';
import { smoothValue } from '@/core/math/smoothing';

import { createSkeletonDetector } from '../skeleton/createSkeletonDetector';
import { getElevationDeg, getWristHeight, mergeSides } from '../skeleton/signals';
import { type Joints, MIN_VISIBLE_SCORE } from '../skeleton/skeleton';
import type { Detector } from '../types';
import { createRepetitionCounter, toProgress } from './repetitionCounter';

// Lengths are in body heights.
const MAX_TRUNK_ELEVATION_DEG = 45;
const MAX_WRIST_HEIGHT_ABOVE_LEGS = 0.15;
const MAX_KNEE_HEIGHT_ABOVE_HIPS = 0.06;
const MAX_HIP_HEIGHT = 0.38;
const MIN_ARM_LENGTH = 0.24;
const ARM_LENGTH_GROWTH_MS = 100;
const ARM_LENGTH_DECAY_MS = 20_000;
// Shoulder height as a share of the arm's length, at elbow angles of about 135° and 90°.
const STRAIGHT_ARM_RATIO = 0.93;
const LOWERED_ARM_RATIO = 0.72;
const MIN_HIP_ANGLE_DEG = 135;

/** Tells whether a horizontal body in side view has its hands on the floor. */
export function isInFrontSupport({ shoulder, wrist, knee, ankle }: Joints): boolean {
  const floorY = Math.max(knee.y, ankle.y);
  return (
    wrist.score >= MIN_VISIBLE_SCORE &&
    Math.abs(getElevationDeg(shoulder)) <= MAX_TRUNK_ELEVATION_DEG &&
    floorY <= MAX_HIP_HEIGHT &&
    floorY - wrist.y <= MAX_WRIST_HEIGHT_ABOVE_LEGS &&
    -knee.y <= MAX_KNEE_HEIGHT_ABOVE_HIPS
  );
}

/** Counts push-ups from the toes or the knees by shoulder height, since flared elbows hide their angle. */
export function createPushUpDetector(): Detector {
  return createSkeletonDetector(() => {
    let armLength = MIN_ARM_LENGTH;
    return createRepetitionCounter({
      countsAt: 'return',
      shortfallReason: 'goLower',
      getProgress(skeleton) {
        const joints = mergeSides(skeleton);
        if (!isInFrontSupport(joints)) return null;
        const shoulderHeight = -getWristHeight(joints);
        const timeConstantMs = shoulderHeight > armLength ? ARM_LENGTH_GROWTH_MS : ARM_LENGTH_DECAY_MS;
        armLength = smoothValue(
          armLength,
          Math.max(shoulderHeight, MIN_ARM_LENGTH),
          skeleton.elapsedMs,
          timeConstantMs,
        );
        return toProgress(shoulderHeight / armLength, STRAIGHT_ARM_RATIO, LOWERED_ARM_RATIO);
      },
      findFault(skeleton) {
        const { shoulder, hip, knee } = mergeSides(skeleton);
        return getJointAngleDeg(shoulder, hip, knee) < MIN_HIP_ANGLE_DEG ? 'straightenBody' : null;
      },
    });
  });
}
