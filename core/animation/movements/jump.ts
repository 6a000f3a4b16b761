import { createAnimation } from '../animation';
import { setFeet, setHands } from '../keyframeHelpers';
import type { Posture } from '../posture';

const CROUCH: Partial<Posture> = { hip: [0, 0.48, -0.04], pitchDeg: 14, ...setHands(0.06, -0.28, -0.1) };

export const JUMP_ANIMATION = createAnimation(1500, {
  0: {},
  300: {},
  520: CROUCH,
  810: { hip: [0, 0.66, 0], ...setFeet(0.06, 0.2, -0.02), ...setHands(0.14, -0.05, 0.2) },
  1100: CROUCH,
  1350: {},
});
