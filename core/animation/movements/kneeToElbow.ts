import { createAnimation } from '../animation';
import { alternateSides, setFeet, setHands } from '../keyframeHelpers';
import { ANKLE_HEIGHT, type Posture } from '../posture';

const STANDING: Partial<Posture> = { ...setFeet(0.08, ANKLE_HEIGHT, 0), ...setHands(-0.03, 0.11, 0) };
const CRUNCHED: Partial<Posture> = {
  ...STANDING,
  hip: [-0.03, 0.51, -0.02],
  rightFoot: [-0.05, 0.36, 0.13],
  leftHand: [0.13, -0.07, 0.15],
  pitchDeg: 32,
  rollDeg: 12,
  twistDeg: 55,
};

export const KNEE_TO_ELBOW_ANIMATION = alternateSides(
  createAnimation(1400, { 0: STANDING, 100: STANDING, 750: CRUNCHED }),
);
