import { createAnimation } from '../animation';
import { alternateSides, createCyclicAnimation, setFeet, setHands, turnAnimation } from '../keyframeHelpers';
import { ANKLE_HEIGHT, type Posture } from '../posture';

const HANDS_ON_HIPS: Partial<Posture> = { ...setFeet(0.1, ANKLE_HEIGHT, 0), ...setHands(0.01, -0.23, 0.02) };

export const REST_ANIMATION = createAnimation(3600, {
  0: { ...HANDS_ON_HIPS, hip: [0, 0.51, 0], pitchDeg: 8 },
  1800: { ...HANDS_ON_HIPS, hip: [0, 0.518, 0], pitchDeg: -3 },
});

const SKATER_LANDING: Partial<Posture> = {
  hip: [0.2, 0.43, -0.08],
  pitchDeg: 28,
  rollDeg: -10,
  rightFoot: [0.2, ANKLE_HEIGHT, 0],
  leftFoot: [0.42, 0.12, -0.28],
  leftHand: [0.24, -0.2, 0.1],
  rightHand: [0.31, 0.04, -0.1],
};

export const SKATER_ANIMATION = alternateSides(
  createAnimation(
    900,
    {
      0: { hip: [0, 0.56, 0], pitchDeg: 12, ...setFeet(0.2, 0.12, 0), ...setHands(0.1, -0.28, 0.1) },
      320: SKATER_LANDING,
      580: SKATER_LANDING,
    },
    'linear',
  ),
);

const CROUCH: Partial<Posture> = { hip: [0, 0.41, -0.09], pitchDeg: 28, ...setHands(0.04, -0.26, -0.18) };

export const TUCK_JUMP_ANIMATION = turnAnimation(
  createAnimation(1700, {
    0: {},
    400: CROUCH,
    780: { hip: [0, 0.72, -0.04], pitchDeg: 12, ...setFeet(0.06, 0.52, 0.08), ...setHands(0, -0.12, 0.27) },
    1160: { ...CROUCH, ...setHands(0.04, -0.24, 0.16) },
    1500: {},
  }),
  70,
);

export const BUTT_KICK_ANIMATION = turnAnimation(
  alternateSides(
    createAnimation(420, {
      0: { hip: [0, 0.505, 0], pitchDeg: 6, ...setHands(0.02, -0.17, 0.12) },
      210: {
        hip: [0, 0.535, 0],
        pitchDeg: 8,
        leftFoot: [-0.06, 0.06, 0],
        rightFoot: [0.06, 0.43, -0.19],
        leftHand: [-0.02, -0.22, -0.02],
        rightHand: [0.02, -0.06, 0.19],
      },
    }),
  ),
  80,
);

const GUARD = setHands(-0.04, 0.01, 0.14);
const CHAMBERED: Partial<Posture> = { ...GUARD, pitchDeg: -5, rightFoot: [0.06, 0.32, 0.16] };

export const FRONT_KICK_ANIMATION = turnAnimation(
  alternateSides(
    createAnimation(
      1500,
      {
        0: GUARD,
        300: GUARD,
        520: CHAMBERED,
        660: { ...GUARD, pitchDeg: -14, rightFoot: [0.06, 0.54, 0.48] },
        740: { ...GUARD, pitchDeg: -14, rightFoot: [0.06, 0.54, 0.48] },
        940: CHAMBERED,
        1250: GUARD,
      },
      'linear',
    ),
  ),
  70,
);

export const ARM_CIRCLE_ANIMATION = createCyclicAnimation(1100, (phase) => ({
  ...setFeet(0.1, ANKLE_HEIGHT, 0),
  ...setHands(0.32, 0.09 * Math.sin(phase), 0.09 * Math.cos(phase)),
}));

const HEEL_HELD: Partial<Posture> = {
  yawDeg: 90,
  rightFoot: [0.06, 0.48, -0.14],
  rightHand: [0, -0.31, -0.13],
  leftHand: [0, 0.02, 0.33],
};

export const QUAD_STRETCH_ANIMATION = createAnimation(3600, {
  0: HEEL_HELD,
  1800: { ...HEEL_HELD, pitchDeg: 3, rightFoot: [0.06, 0.51, -0.15], rightHand: [0, -0.29, -0.16] },
});
