import { createAnimation } from '@/core/animation/animation';
import { alternateSides, createCyclicAnimation, setFeet, setHands } from '@/core/animation/keyframeHelpers';
import { ANKLE_HEIGHT, type Posture } from '@/core/animation/posture';

/** Two strides per loop. */
export const SKATING_ANIMATION = createCyclicAnimation(1500, (phase) => {
  const sway = Math.sin(phase);
  const [leftPush, rightPush] = [Math.max(0, sway), Math.max(0, -sway)];
  return {
    hip: [0.13 * sway, 0.44, -0.05],
    pitchDeg: 30,
    rollDeg: 8 * sway,
    leftFoot: [-0.12 - 0.07 * leftPush, ANKLE_HEIGHT + 0.07 * leftPush, -0.12 * leftPush],
    rightFoot: [0.12 + 0.07 * rightPush, ANKLE_HEIGHT + 0.07 * rightPush, -0.12 * rightPush],
    leftHand: [-0.08 + 0.22 * sway, -0.24 + 0.16 * rightPush, 0.06],
    rightHand: [0.08 + 0.22 * sway, -0.24 + 0.16 * leftPush, 0.06],
  };
});

const PADDLE_LEVEL: Partial<Posture> = setHands(0.1, -0.03, 0.2);

/** One stroke on the right. */
export const PADDLE_STROKE_ANIMATION = createAnimation(520, {
  0: PADDLE_LEVEL,
  260: { rollDeg: 6, twistDeg: 15, rightHand: [0.17, -0.26, 0.05], leftHand: [0.02, 0.08, 0.22] },
});

export const PADDLING_ANIMATION = alternateSides(PADDLE_STROKE_ANIMATION);

export const SWEEPING_ANIMATION = createCyclicAnimation(440, (phase) => {
  const sway = 0.13 * Math.sin(phase);
  return {
    hip: [0, 0.48, -0.04],
    pitchDeg: 24,
    ...setFeet(0.13, ANKLE_HEIGHT, 0),
    leftHand: [0.08 + sway, -0.14, 0.12],
    rightHand: [-0.04 + sway, -0.24, 0.12],
  };
});

export const STREAMLINE_POSTURE: Partial<Posture> = {
  ...setHands(-0.02, 0.33, 0),
  ...setFeet(0.04, ANKLE_HEIGHT, 0),
};

export const DIVE_ANIMATION = createAnimation(1400, {
  0: {},
  300: {},
  600: STREAMLINE_POSTURE,
  1100: STREAMLINE_POSTURE,
});
