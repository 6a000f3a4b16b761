import { interpolate } from '@/core/math/scalar';

import { interpolateVector, type Vector3 } from './vector3';

/** A body's stance, in body heights. Elbows and knees follow by inverse kinematics. */
export interface Posture {
  /** Hip centre, from the point on the floor under the standing figure. */
  hip: Vector3;
  /** Ankles, from the same point. An ankle rests at y = `ANKLE_HEIGHT`. */
  leftFoot: Vector3;
  rightFoot: Vector3;
  /** Wrists, from their own shoulders, along axes that do not tilt with the trunk. An arm is 0.33 long. */
  leftHand: Vector3;
  rightHand: Vector3;
  /** Trunk tilt: 90 is face down and -90 is on the back. */
  pitchDeg: number;
  /** Trunk lean towards the figure's right. */
  rollDeg: number;
  /** Shoulder rotation about the spine, towards the figure's right. */
  twistDeg: number;
  /** View of the whole figure: 0 faces the viewer like a mirror image, and 90 faces the screen's right. */
  yawDeg: number;
}

export const ANKLE_HEIGHT = 0.04;
export const HIP_HEIGHT = 0.52;

export const STANDING_POSTURE: Posture = {
  hip: [0, HIP_HEIGHT, 0],
  leftFoot: [-0.06, ANKLE_HEIGHT, 0],
  rightFoot: [0.06, ANKLE_HEIGHT, 0],
  leftHand: [-0.05, -0.32, 0.02],
  rightHand: [0.05, -0.32, 0.02],
  pitchDeg: 0,
  rollDeg: 0,
  twistDeg: 0,
  yawDeg: 0,
};

export function createPosture(overrides: Partial<Posture>): Posture {
  return { ...STANDING_POSTURE, ...overrides };
}

export function interpolatePosture(from: Posture, to: Posture, fraction: number): Posture {
  return {
    hip: interpolateVector(from.hip, to.hip, fraction),
    leftFoot: interpolateVector(from.leftFoot, to.leftFoot, fraction),
    rightFoot: interpolateVector(from.rightFoot, to.rightFoot, fraction),
    leftHand: interpolateVector(from.leftHand, to.leftHand, fraction),
    rightHand: interpolateVector(from.rightHand, to.rightHand, fraction),
    pitchDeg: interpolate(from.pitchDeg, to.pitchDeg, fraction),
    rollDeg: interpolate(from.rollDeg, to.rollDeg, fraction),
    twistDeg: interpolate(from.twistDeg, to.twistDeg, fraction),
    yawDeg: interpolate(from.yawDeg, to.yawDeg, fraction),
  };
}

/** Returns the same stance performed with the other side of the body. */
export function mirrorPosture(posture: Posture): Posture {
  const mirrorVector = ([x, y, z]: Vector3): Vector3 => [-x, y, z];
  return {
    ...posture,
    hip: mirrorVector(posture.hip),
    leftFoot: mirrorVector(posture.rightFoot),
    rightFoot: mirrorVector(posture.leftFoot),
    leftHand: mirrorVector(posture.rightHand),
    rightHand: mirrorVector(posture.leftHand),
    rollDeg: -posture.rollDeg,
    twistDeg: -posture.twistDeg,
  };
}
