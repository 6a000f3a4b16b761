import { createAnimation } from '../animation';
import { alternateSides, setFeet, setHands } from '../keyframeHelpers';
import { ANKLE_HEIGHT, HIP_HEIGHT, type Posture } from '../posture';

const HANDS_ON_HIPS: Partial<Posture> = { yawDeg: 65, ...setHands(0, -0.26, 0.02) };
const STANDING: Partial<Posture> = {
  ...HANDS_ON_HIPS,
  hip: [0, HIP_HEIGHT, -0.15],
  ...setFeet(0.06, ANKLE_HEIGHT, -0.15),
};
const STEPPING: Partial<Posture> = { ...STANDING, hip: [0, 0.51, -0.07], rightFoot: [0.06, 0.09, 0.06] };
const SPLIT: Partial<Posture> = {
  ...STANDING,
  hip: [0, 0.46, 0.06],
  leftFoot: [-0.06, 0.06, -0.15],
  rightFoot: [0.06, ANKLE_HEIGHT, 0.3],
};
const LOWERED: Partial<Posture> = { ...SPLIT, hip: [0, 0.3, 0.09], leftFoot: [-0.06, 0.09, -0.17] };

export const LUNGE_ANIMATION = alternateSides(
  createAnimation(
    2400,
    {
      0: STANDING,
      200: STANDING,
      450: STEPPING,
      700: SPLIT,
      1150: LOWERED,
      1300: LOWERED,
      1750: SPLIT,
      2000: STEPPING,
      2250: STANDING,
    },
    'linear',
  ),
);
