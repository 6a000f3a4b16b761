import { createAnimation } from '../animation';
import { alternateSides, setFeet, setHands } from '../keyframeHelpers';
import { ANKLE_HEIGHT, type Posture } from '../posture';

const GUARD: Partial<Posture> = {
  yawDeg: 45,
  hip: [0, 0.5, 0],
  pitchDeg: 6,
  ...setFeet(0.12, ANKLE_HEIGHT, 0),
  ...setHands(-0.04, 0.01, 0.13),
};

export const PUNCH_ANIMATION = alternateSides(
  createAnimation(700, {
    0: GUARD,
    150: GUARD,
    350: { ...GUARD, twistDeg: -30, rightHand: [-0.05, 0.03, 0.325] },
    620: GUARD,
  }),
);
