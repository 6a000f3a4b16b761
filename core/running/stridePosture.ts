import { ANKLE_HEIGHT, createPosture, interpolatePosture, type Posture } from '@/core/animation/posture';
import type { Vector3 } from '@/core/animation/vector3';

const YAW_DEG = 75;
const RESTING_POSTURE = createPosture({ yawDeg: YAW_DEG });

/** The foot is ahead at phase 0, pushes back along the ground, and returns through the air, heel first. */
function getFoot(x: number, phase: number): Vector3 {
  return [x, ANKLE_HEIGHT + 0.2 * Math.max(0, 0.25 - Math.sin(phase + 0.5)), 0.25 * Math.cos(phase) - 0.05];
}

function getHand(x: number, phase: number): Vector3 {
  return [x, -0.15 - 0.05 * Math.cos(phase), 0.07 - 0.15 * Math.cos(phase)];
}

/** Returns a figure that runs to the right, `stepCount` steps into its run. An `effort` of 0 stands still. */
export function getStridePosture(stepCount: number, effort: number): Posture {
  const phase = Math.PI * stepCount;
  const runningPosture = createPosture({
    yawDeg: YAW_DEG,
    pitchDeg: 10,
    hip: [0, 0.485 + 0.02 * Math.cos(2 * phase), 0],
    leftFoot: getFoot(-0.05, phase),
    rightFoot: getFoot(0.05, phase + Math.PI),
    leftHand: getHand(-0.02, phase),
    rightHand: getHand(0.02, phase + Math.PI),
  });
  return interpolatePosture(RESTING_POSTURE, runningPosture, effort);
}
