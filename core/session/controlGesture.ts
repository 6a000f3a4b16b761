import { createPosture } from '@/core/animation/posture';
import { getAngleDifferenceDeg, getDirectionDeg, getJointAngleDeg } from '@/core/math/geometry';
import { clamp } from '@/core/math/scalar';
import { JOINTS, SIDES } from '@/core/pose/keypoints';
import { getHipCenter, getShoulderCenter } from '@/core/pose/measurements';
import type { Pose, Side } from '@/core/pose/types';

import { TICK_MS } from './timing';

/**
 * The hands-free control is an L: one arm straight up and the other pointing level at a choice. A cheer is
 * symmetric and a side stretch bends the trunk or the elbow, so neither matches it.
 */
export interface ControlGesture {
  /** The screen's side that is pointed at: right continues (Resume, Again) and left stops (Finish). */
  direction: Side | null;
  heldDurationMs: number;
  /** False until the arms have left the pose, so one long hold never makes two choices. */
  isArmed: boolean;
}

/** The pose that points right. */
export const CONTROL_POSTURE = createPosture({ leftHand: [0, 0.33, 0], rightHand: [0.33, 0, 0] });

/** Arms that only pass through the pose stay under this progress, and bring up no ring. */
export const MIN_SHOWN_CONTROL_PROGRESS = 0.25;
const HOLD_DURATION_MS = 1500;
/** Progress drains at this multiple of real time, so that a single noisy frame does not restart a hold. */
const DECAY_RATE = 3;
const ARM_TOLERANCE_DEG = 28;
const TRUNK_TOLERANCE_DEG = 12;
const MIN_ELBOW_ANGLE_DEG = 130;
const MIN_WRIST_SCORE = 0.3;

export function createControlGesture(): ControlGesture {
  return { direction: null, heldDurationMs: 0, isArmed: false };
}

function isArmPointing(pose: Pose, side: Side, directionDeg: number): boolean {
  const [shoulder, elbow, wrist] = [
    pose[JOINTS[side].shoulder],
    pose[JOINTS[side].elbow],
    pose[JOINTS[side].wrist],
  ];
  // In a small room the raised hand leaves the image, and the upper arm alone gives the direction.
  const tip = wrist.score < MIN_WRIST_SCORE ? elbow : wrist;
  if (tip.score < MIN_WRIST_SCORE) return false;
  if (tip === wrist && getJointAngleDeg(shoulder, elbow, wrist) < MIN_ELBOW_ANGLE_DEG) return false;
  return getAngleDifferenceDeg(getDirectionDeg(shoulder, tip), directionDeg) <= ARM_TOLERANCE_DEG;
}

/** `pose` is in stage coordinates. */
export function getControlDirection(pose: Pose | null): Side | null {
  if (!pose) return null;
  if (Math.abs(getDirectionDeg(getHipCenter(pose), getShoulderCenter(pose))) > TRUNK_TOLERANCE_DEG)
    return null;
  const hasArmPointing = (directionDeg: number): boolean =>
    SIDES.some((side) => isArmPointing(pose, side, directionDeg));
  if (!hasArmPointing(0)) return null;
  if (hasArmPointing(90)) return 'right';
  return hasArmPointing(-90) ? 'left' : null;
}

/** Advances the hold by one tick. */
export function advanceControlGesture(gesture: ControlGesture, direction: Side | null): void {
  gesture.isArmed ||= direction === null;
  if (!gesture.isArmed) return;
  // Draining a complete hold would let one noisy frame repeat its choice.
  if (getControlChoice(gesture) && direction !== gesture.direction) gesture.heldDurationMs = 0;
  if (gesture.heldDurationMs === 0) gesture.direction = direction;
  const isHeld = direction !== null && direction === gesture.direction;
  const heldDurationMs = gesture.heldDurationMs + (isHeld ? TICK_MS : -DECAY_RATE * TICK_MS);
  gesture.heldDurationMs = clamp(heldDurationMs, 0, HOLD_DURATION_MS);
}

export function getControlProgress(gesture: ControlGesture, direction: Side): number {
  return gesture.direction === direction ? gesture.heldDurationMs / HOLD_DURATION_MS : 0;
}

/** Returns the direction whose hold is complete. */
export function getControlChoice(gesture: ControlGesture): Side | null {
  return gesture.heldDurationMs >= HOLD_DURATION_MS ? gesture.direction : null;
}
