import { clamp } from '@/core/math/scalar';
import { JOINTS, KEYPOINT, SIDES } from '@/core/pose/keypoints';
import type { Pose } from '@/core/pose/types';

import type { Posture } from './posture';
import {
  addScaled,
  computeDotProduct,
  getLength,
  normalizeVector,
  rotateVector,
  type Vector3,
} from './vector3';

const MAX_PLANTED_ANKLE_HEIGHT = 0.055;
/** The vertical share of the shin's length. */
const MIN_PLANTED_SHIN_DROP = 0.6;

/** Where a figure stands and how tall it is, in the units of the resulting pose. */
export interface Placement {
  x: number;
  floorY: number;
  bodyHeight: number;
}

/** Segment lengths in body heights. */
export const PROPORTIONS = {
  torso: 0.3,
  halfShoulderWidth: 0.105,
  halfHipWidth: 0.06,
  armSegment: 0.165,
  legSegment: 0.24,
} as const;

const [X_AXIS, Y_AXIS, Z_AXIS] = [0, 1, 2];
const BODY_SIDES = {
  left: { sign: -1, eye: KEYPOINT.leftEye, hand: 'leftHand', foot: 'leftFoot' },
  right: { sign: 1, eye: KEYPOINT.rightEye, hand: 'rightHand', foot: 'rightFoot' },
} as const;

/** Solves a limb of two equal segments whose middle joint bends towards `pole`. */
function solveLimb(root: Vector3, offset: Vector3, segmentLength: number, pole: Vector3): [Vector3, Vector3] {
  const direction = normalizeVector(offset);
  const reach = clamp(getLength(offset), 0, 2 * segmentLength);
  const bendDirection = normalizeVector(addScaled(pole, direction, -computeDotProduct(pole, direction)));
  const bendDistance = Math.sqrt(Math.max(0, segmentLength ** 2 - (reach / 2) ** 2));
  return [
    addScaled(addScaled(root, direction, reach / 2), bendDirection, bendDistance),
    addScaled(root, direction, reach),
  ];
}

function getJointPositions(posture: Posture): Vector3[] {
  const rotateWithTrunk = (vector: Vector3): Vector3 => {
    const twisted = rotateVector(vector, Z_AXIS, X_AXIS, posture.twistDeg);
    return rotateVector(
      rotateVector(twisted, Y_AXIS, X_AXIS, posture.rollDeg),
      Y_AXIS,
      Z_AXIS,
      posture.pitchDeg,
    );
  };
  const getTrunkPoint = (offset: Vector3): Vector3 => addScaled(posture.hip, rotateWithTrunk(offset));
  const positions: Vector3[] = [getTrunkPoint([0, 0.405, 0.06])];

  for (const side of SIDES) {
    const { sign, eye, hand, foot } = BODY_SIDES[side];
    const joints = JOINTS[side];
    positions[eye] = getTrunkPoint([sign * 0.02, 0.42, 0.05]);
    positions[joints.ear] = getTrunkPoint([sign * 0.045, 0.41, 0]);

    const shoulder = getTrunkPoint([sign * PROPORTIONS.halfShoulderWidth, PROPORTIONS.torso, 0]);
    const elbowPole = rotateWithTrunk([sign * 0.6, -0.7, -0.4]);
    const [elbow, wrist] = solveLimb(shoulder, posture[hand], PROPORTIONS.armSegment, elbowPole);
    positions[joints.shoulder] = shoulder;
    positions[joints.elbow] = elbow;
    positions[joints.wrist] = wrist;
    positions[joints.finger] = addScaled(wrist, addScaled(wrist, elbow, -1), 0.35);

    const hip = addScaled(posture.hip, [sign * PROPORTIONS.halfHipWidth, 0, 0]);
    const legOffset = addScaled(posture[foot], hip, -1);
    const kneePole = rotateVector([0, legOffset[1], legOffset[2]], Z_AXIS, Y_AXIS, 90);
    const outwardPole = addScaled(normalizeVector(kneePole), [sign * 0.25, 0, 0]);
    const [knee, ankle] = solveLimb(hip, legOffset, PROPORTIONS.legSegment, outwardPole);
    const shinDirection = normalizeVector(addScaled(ankle, knee, -1));
    // A foot that stands on the floor stays flat while the shin tilts.
    const isPlanted = ankle[1] <= MAX_PLANTED_ANKLE_HEIGHT && -shinDirection[1] >= MIN_PLANTED_SHIN_DROP;
    const soleNormal: Vector3 = isPlanted ? [0, -1, 0] : shinDirection;
    const footDirection = rotateVector([sign * 0.25, soleNormal[1], soleNormal[2]], Z_AXIS, Y_AXIS, 90);
    const getSolePoint = (distance: number): Vector3 => {
      const [x, y, z] = addScaled(addScaled(ankle, soleNormal, 0.03), footDirection, distance);
      return [x, Math.max(0, y), z];
    };
    positions[joints.hip] = hip;
    positions[joints.knee] = knee;
    positions[joints.ankle] = ankle;
    positions[joints.heel] = getSolePoint(-0.03);
    positions[joints.toe] = getSolePoint(0.1);
  }
  return positions;
}

/** Projects `posture` as a mirror would show it: the figure's right hand is on the screen's right. */
export function projectPosture(posture: Posture, { x, floorY, bodyHeight }: Placement): Pose {
  return getJointPositions(posture).map((position) => {
    const [viewX, viewY] = rotateVector(position, Z_AXIS, X_AXIS, posture.yawDeg);
    return { x: x + viewX * bodyHeight, y: floorY - viewY * bodyHeight, score: 1 };
  });
}
