import { createAnimation } from '../animation';
import { alternateSides, setFeet, setHands } from '../keyframeHelpers';
import { ANKLE_HEIGHT, type Posture } from '../posture';

const ALL_FOURS: Partial<Posture> = {
  yawDeg: 90,
  hip: [0, 0.285, -0.1],
  pitchDeg: 79,
  ...setFeet(0.06, 0.07, -0.34),
  ...setHands(0, -0.325, 0),
};
const LIMBS_EXTENDED: Partial<Posture> = {
  ...ALL_FOURS,
  leftHand: [0, 0.02, 0.33],
  rightFoot: [0.06, 0.31, -0.58],
};

export const BIRD_DOG_ANIMATION = alternateSides(
  createAnimation(2800, { 0: ALL_FOURS, 900: LIMBS_EXTENDED, 1900: LIMBS_EXTENDED }),
);

const HEEL_RISING: Partial<Posture> = { ...ALL_FOURS, rightFoot: [0.06, 0.32, -0.44] };

export const DONKEY_KICK_ANIMATION = alternateSides(
  createAnimation(
    1600,
    {
      0: ALL_FOURS,
      350: HEEL_RISING,
      700: { ...ALL_FOURS, rightFoot: [0.06, 0.58, -0.28] },
      1050: HEEL_RISING,
      1400: ALL_FOURS,
    },
    'linear',
  ),
);

const SEATED_ON_HEELS: Partial<Posture> = {
  ...ALL_FOURS,
  hip: [0, 0.19, -0.29],
  pitchDeg: 100,
  ...setHands(0.02, -0.11, 0.31),
};

export const CHILD_POSE_ANIMATION = createAnimation(4400, {
  0: SEATED_ON_HEELS,
  2200: { ...SEATED_ON_HEELS, hip: [0, 0.205, -0.275], ...setHands(0.02, -0.125, 0.295) },
});

const LUNGING: Partial<Posture> = {
  yawDeg: 90,
  hip: [0, 0.26, 0],
  leftFoot: [-0.06, 0.07, -0.35],
  rightFoot: [0.06, ANKLE_HEIGHT, 0.26],
  ...setHands(0, -0.24, 0.19),
};

export const LOW_LUNGE_ANIMATION = createAnimation(4000, {
  0: LUNGING,
  2000: { ...LUNGING, hip: [0, 0.225, 0.05], pitchDeg: -6, ...setHands(0, -0.21, 0.21) },
});
