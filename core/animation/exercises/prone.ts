import { createAnimation, sampleAnimation } from '../animation';
import { alternateSides, setFeet, setHands } from '../keyframeHelpers';
import { PUSH_UP_ANIMATION } from '../movements/pushUp';
import { ANKLE_HEIGHT, HIP_HEIGHT, type Posture } from '../posture';

const HIGH_PLANK = sampleAnimation(PUSH_UP_ANIMATION, 0);

export const MOUNTAIN_CLIMBER_ANIMATION = alternateSides(
  createAnimation(450, {
    0: { ...HIGH_PLANK, hip: [0, 0.29, -0.02], pitchDeg: 80, rightFoot: [0.05, 0.15, -0.1] },
  }),
);

const UPRIGHT: Partial<Posture> = { yawDeg: 90 };
const HANDS_DOWN: Partial<Posture> = {
  ...HIGH_PLANK,
  hip: [0, 0.25, -0.03],
  ...setFeet(0.08, ANKLE_HEIGHT, 0),
};

export const BURPEE_ANIMATION = createAnimation(3400, {
  0: UPRIGHT,
  600: HANDS_DOWN,
  800: { ...HIGH_PLANK, hip: [0, 0.38, -0.02], pitchDeg: 97, ...setFeet(0.06, 0.2, -0.26) },
  1050: HIGH_PLANK,
  1450: HIGH_PLANK,
  1700: { ...HIGH_PLANK, hip: [0, 0.38, -0.02], pitchDeg: 97, ...setFeet(0.06, 0.2, -0.26) },
  1950: HANDS_DOWN,
  2300: { ...UPRIGHT, hip: [0, 0.42, -0.06], pitchDeg: 22, ...setHands(0.03, 0, 0.32) },
  2620: { ...UPRIGHT, hip: [0, 0.62, 0], ...setFeet(0.06, 0.14, -0.02), ...setHands(0.04, 0.3, 0.14) },
  3000: { ...UPRIGHT, hip: [0, 0.47, -0.04], pitchDeg: 12, ...setHands(0.04, -0.14, 0.28) },
});

const STANDING_AT_END: Partial<Posture> = {
  ...UPRIGHT,
  hip: [0, HIP_HEIGHT, -0.46],
  ...setFeet(0.05, ANKLE_HEIGHT, -0.46),
};
const FOLDED: Partial<Posture> = {
  ...STANDING_AT_END,
  hip: [0, 0.515, -0.5],
  pitchDeg: 125,
  ...setHands(0, -0.325, 0.03),
};
const PIKE: Partial<Posture> = {
  ...HIGH_PLANK,
  hip: [0, 0.46, -0.19],
  pitchDeg: 128,
  ...setFeet(0.05, 0.06, -0.46),
  ...setHands(0.02, -0.255, 0.21),
};
const HANDS_WALKING: Partial<Posture> = {
  ...PIKE,
  hip: [0, 0.49, -0.26],
  pitchDeg: 120,
  leftHand: [0, -0.32, -0.06],
  rightHand: [0, -0.28, 0.17],
};

export const INCHWORM_ANIMATION = createAnimation(6000, {
  0: STANDING_AT_END,
  1000: FOLDED,
  1800: HANDS_WALKING,
  2600: HIGH_PLANK,
  3200: HIGH_PLANK,
  4000: HANDS_WALKING,
  4800: FOLDED,
  5800: STANDING_AT_END,
});

export const DOWNWARD_DOG_ANIMATION = createAnimation(4000, {
  0: PIKE,
  2000: { ...PIKE, hip: [0, 0.475, -0.21], pitchDeg: 134, ...setHands(0.02, -0.24, 0.23) },
});

const FACE_DOWN: Partial<Posture> = {
  yawDeg: 90,
  hip: [0, 0.07, 0],
  pitchDeg: 85,
  ...setFeet(0.06, 0.07, -0.48),
};
const FLYING: Partial<Posture> = {
  ...FACE_DOWN,
  pitchDeg: 72,
  ...setFeet(0.06, 0.21, -0.46),
  ...setHands(0.03, 0.07, 0.325),
};

export const SUPERMAN_ANIMATION = createAnimation(3000, {
  0: { ...FACE_DOWN, ...setHands(0.03, -0.06, 0.325) },
  1000: FLYING,
  2000: FLYING,
});

const CHEST_LIFTED: Partial<Posture> = { ...FACE_DOWN, pitchDeg: 35, ...setHands(0.02, -0.295, 0.12) };

export const COBRA_ANIMATION = createAnimation(7000, {
  0: { ...FACE_DOWN, pitchDeg: 78, ...setHands(0.02, -0.11, 0) },
  1600: CHEST_LIFTED,
  5600: CHEST_LIFTED,
});
