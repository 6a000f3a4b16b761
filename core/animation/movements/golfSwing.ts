import { createAnimation } from '../animation';
import { setFeet, setHands } from '../keyframeHelpers';
import { ANKLE_HEIGHT, type Posture } from '../posture';

/** A right-handed golfer over the ball, with joined hands. */
export const ADDRESS_POSTURE: Partial<Posture> = {
  hip: [0, 0.5, -0.05],
  pitchDeg: 28,
  ...setFeet(0.12, ANKLE_HEIGHT, 0),
  ...setHands(-0.09, -0.3, 0.07),
};

const HALFWAY_BACK: Partial<Posture> = {
  ...ADDRESS_POSTURE,
  twistDeg: 35,
  leftHand: [0.27, -0.15, 0.08],
  rightHand: [0.11, -0.19, 0.18],
};
const TOP: Partial<Posture> = {
  ...ADDRESS_POSTURE,
  hip: [0.02, 0.5, -0.05],
  twistDeg: 65,
  leftHand: [0.23, 0.16, -0.06],
  rightHand: [0.15, 0.08, 0.1],
};
const FINISH: Partial<Posture> = {
  ...ADDRESS_POSTURE,
  hip: [-0.07, 0.51, 0],
  rightFoot: [0.11, 0.08, -0.03],
  pitchDeg: 8,
  twistDeg: -65,
  leftHand: [-0.13, 0.14, 0.1],
  rightHand: [-0.2, 0.17, -0.08],
};

/** Impact is at 1,550 ms. */
export const GOLF_SWING_ANIMATION = createAnimation(
  3600,
  {
    0: ADDRESS_POSTURE,
    400: ADDRESS_POSTURE,
    800: HALFWAY_BACK,
    1200: TOP,
    1320: TOP,
    1460: HALFWAY_BACK,
    1550: { ...ADDRESS_POSTURE, hip: [-0.04, 0.5, -0.04] },
    1650: {
      ...FINISH,
      pitchDeg: 22,
      twistDeg: -35,
      leftHand: [-0.11, -0.18, 0.18],
      rightHand: [-0.27, -0.15, 0.08],
    },
    1850: FINISH,
    2400: FINISH,
    3300: ADDRESS_POSTURE,
  },
  'linear',
);
