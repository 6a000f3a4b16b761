import { createAnimation } from '../animation';
import { setHands, turnAnimation } from '../keyframeHelpers';
import type { Posture } from '../posture';

const FOLDED: Partial<Posture> = { hip: [0, 0.512, -0.08], pitchDeg: 108, ...setHands(-0.03, -0.31, -0.1) };

export const TOE_TOUCH_ANIMATION = turnAnimation(
  createAnimation(2600, { 0: {}, 150: {}, 1150: FOLDED, 1400: FOLDED, 2400: {} }),
  70,
);
