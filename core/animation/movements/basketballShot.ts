import { createAnimation } from '../animation';
import { setFeet, setHands, turnAnimation } from '../keyframeHelpers';
import { ANKLE_HEIGHT, type Posture } from '../posture';

const HOLDING: Partial<Posture> = { ...setFeet(0.09, ANKLE_HEIGHT, 0), ...setHands(-0.03, -0.13, 0.17) };
const FOLLOW_THROUGH: Partial<Posture> = {
  ...HOLDING,
  leftHand: [0.02, 0.2, 0.12],
  rightHand: [-0.02, 0.31, 0.1],
};

/** A right-handed shot, with the release at 1,100 ms. */
export const BASKETBALL_SHOT_ANIMATION = turnAnimation(
  createAnimation(2300, {
    0: HOLDING,
    200: HOLDING,
    700: { ...HOLDING, hip: [0, 0.42, -0.08], pitchDeg: 18, ...setHands(-0.03, -0.08, 0.17) },
    1100: { ...FOLLOW_THROUGH, hip: [0, 0.55, 0], ...setFeet(0.09, 0.07, 0) },
    1500: FOLLOW_THROUGH,
  }),
  25,
);
