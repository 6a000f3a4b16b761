import { createAnimation } from '../animation';
import { setFeet, setHands, turnAnimation } from '../keyframeHelpers';
import { ANKLE_HEIGHT } from '../posture';
import { SQUAT_POSTURE } from './squat';

const STANDING = setFeet(0.1, ANKLE_HEIGHT, 0);

export const SQUAT_JUMP_ANIMATION = turnAnimation(
  createAnimation(2000, {
    0: STANDING,
    700: SQUAT_POSTURE,
    1150: { hip: [0, 0.66, 0], ...setFeet(0.09, 0.18, -0.02), ...setHands(0.08, -0.27, -0.16) },
    1520: { ...STANDING, hip: [0, 0.47, -0.05], pitchDeg: 14, ...setHands(0.04, -0.26, 0.14) },
  }),
  45,
);
