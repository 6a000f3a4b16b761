import { createAnimation } from '../animation';
import { setFeet, setHands } from '../keyframeHelpers';
import type { Posture } from '../posture';

const ON_TOES: Partial<Posture> = { yawDeg: 90, ...setFeet(0.05, 0.09, -0.46) };
const RAISED: Partial<Posture> = {
  ...ON_TOES,
  hip: [0, 0.245, -0.005],
  pitchDeg: 71,
  ...setHands(0.03, -0.325, -0.02),
};
const LOWERED: Partial<Posture> = {
  ...ON_TOES,
  hip: [0, 0.125, 0.02],
  pitchDeg: 86,
  ...setHands(0.03, -0.128, -0.06),
};

export const PUSH_UP_ANIMATION = createAnimation(2000, {
  0: RAISED,
  200: RAISED,
  1050: LOWERED,
  1850: RAISED,
});
