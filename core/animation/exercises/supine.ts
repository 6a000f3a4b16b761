import { createAnimation } from '../animation';
import { alternateSides, createCyclicAnimation, setFeet, setHands } from '../keyframeHelpers';
import { SUPINE_POSTURE } from '../movements/sitUp';
import type { Posture } from '../posture';
import type { Vector3 } from '../vector3';

function getPedalingFoot(x: number, phase: number): Vector3 {
  return [x, 0.24 - 0.05 * Math.cos(phase) - 0.04 * Math.sin(phase), 0.32 + 0.14 * Math.cos(phase)];
}

export const BICYCLE_CRUNCH_ANIMATION = createCyclicAnimation(1800, (phase) => ({
  ...SUPINE_POSTURE,
  pitchDeg: -60,
  twistDeg: -22 * Math.cos(phase),
  ...setHands(-0.03, 0.09, -0.07),
  leftFoot: getPedalingFoot(-0.06, phase + Math.PI),
  rightFoot: getPedalingFoot(0.06, phase),
}));

function getStraightLegFoot(x: number, elevationRadians: number): Vector3 {
  return [x, 0.06 + 0.48 * Math.sin(elevationRadians), 0.48 * Math.cos(elevationRadians)];
}

export const FLUTTER_KICK_ANIMATION = createCyclicAnimation(800, (phase) => ({
  ...SUPINE_POSTURE,
  leftFoot: getStraightLegFoot(-0.06, 0.4 - 0.22 * Math.cos(phase)),
  rightFoot: getStraightLegFoot(0.06, 0.4 + 0.22 * Math.cos(phase)),
}));

const TABLETOP: Partial<Posture> = {
  ...SUPINE_POSTURE,
  ...setFeet(0.06, 0.3, 0.24),
  ...setHands(0, 0.33, 0.02),
};
const LIMBS_LOWERED: Partial<Posture> = {
  ...TABLETOP,
  leftHand: [0, 0.15, -0.295],
  rightFoot: [0.06, 0.14, 0.475],
};

export const DEAD_BUG_ANIMATION = alternateSides(
  createAnimation(2200, { 0: TABLETOP, 950: LIMBS_LOWERED, 1250: LIMBS_LOWERED }),
);

const BALANCED: Partial<Posture> = {
  ...SUPINE_POSTURE,
  pitchDeg: -36,
  ...setFeet(0.06, 0.39, 0.35),
  ...setHands(0.02, -0.02, 0.33),
};

export const BOAT_ANIMATION = createAnimation(3000, {
  0: BALANCED,
  1500: { ...BALANCED, pitchDeg: -39, ...setFeet(0.06, 0.37, 0.37) },
});
