import { createAnimation } from '../animation';
import { setFeet, setHands } from '../keyframeHelpers';
import { ANKLE_HEIGHT, type Posture } from '../posture';

const STANDING: Partial<Posture> = { yawDeg: 45, ...setFeet(0.1, ANKLE_HEIGHT, 0) };

export const SQUAT_POSTURE: Partial<Posture> = {
  ...STANDING,
  hip: [0, 0.29, -0.14],
  pitchDeg: 32,
  ...setHands(0, -0.02, 0.325),
};

export const SQUAT_ANIMATION = createAnimation(2200, {
  0: STANDING,
  150: STANDING,
  1100: SQUAT_POSTURE,
  2000: STANDING,
});
