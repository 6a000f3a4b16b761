import { createAnimation } from '../animation';
import { setFeet, setHands } from '../keyframeHelpers';
import { ANKLE_HEIGHT, type Posture } from '../posture';

const READY: Partial<Posture> = {
  hip: [0, 0.495, -0.02],
  pitchDeg: 10,
  ...setFeet(0.13, ANKLE_HEIGHT, 0),
  ...setHands(0.04, -0.18, 0.17),
};

/** A right-handed forehand, with contact at 850 ms. */
export const RACKET_SWING_ANIMATION = createAnimation(1900, {
  0: READY,
  650: { ...READY, hip: [0.04, 0.48, -0.02], twistDeg: 35, rightHand: [0.25, -0.17, -0.08] },
  700: { ...READY, hip: [0.04, 0.48, -0.02], twistDeg: 38, rightHand: [0.26, -0.17, -0.04] },
  1000: { ...READY, hip: [-0.03, 0.495, 0], twistDeg: -40, rightHand: [-0.2, 0.05, 0.22] },
});

/** Right-handed, with contact at 850 ms. */
export const BACKHAND_ANIMATION = createAnimation(1900, {
  0: READY,
  700: { ...READY, hip: [-0.04, 0.48, -0.02], twistDeg: -40, rightHand: [-0.22, -0.16, 0.12] },
  1000: { ...READY, hip: [0.03, 0.495, 0], twistDeg: 20, rightHand: [0.25, 0.06, 0.19] },
});

/** A right-handed smash, with contact at 1,100 ms. */
export const OVERHEAD_ANIMATION = createAnimation(2000, {
  0: READY,
  700: { ...READY, pitchDeg: -5, twistDeg: 35, rightHand: [0.1, 0.17, -0.08], leftHand: [-0.05, 0.08, 0.24] },
  950: {
    ...READY,
    hip: [0, 0.51, 0],
    pitchDeg: 0,
    rollDeg: -8,
    rightHand: [0.04, 0.31, 0.08],
    leftHand: [-0.05, -0.05, 0.2],
  },
  1230: { ...READY, pitchDeg: 22, twistDeg: -30, rightHand: [-0.1, -0.19, 0.24] },
});
