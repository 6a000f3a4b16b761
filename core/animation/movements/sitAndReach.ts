import { createAnimation } from '../animation';
import { setFeet, setHands } from '../keyframeHelpers';
import type { Posture } from '../posture';

const SEATED: Partial<Posture> = {
  yawDeg: 90,
  hip: [0, 0.06, -0.22],
  ...setFeet(0.06, 0.05, 0.26),
  ...setHands(0, -0.26, 0.14),
};
const REACHING: Partial<Posture> = { ...SEATED, pitchDeg: 38, ...setHands(-0.06, -0.12, 0.3) };

export const SIT_AND_REACH_ANIMATION = createAnimation(6000, {
  0: SEATED,
  600: SEATED,
  1800: REACHING,
  4500: REACHING,
  5500: SEATED,
});
