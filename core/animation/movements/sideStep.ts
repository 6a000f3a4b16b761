import { createAnimation } from '../animation';
import { setHands } from '../keyframeHelpers';
import { ANKLE_HEIGHT, HIP_HEIGHT, type Posture } from '../posture';

const ASIDE: Partial<Posture> = {
  hip: [0.3, HIP_HEIGHT, 0],
  leftFoot: [0.24, ANKLE_HEIGHT, 0],
  rightFoot: [0.36, ANKLE_HEIGHT, 0],
};
const ASTRIDE: Partial<Posture> = {
  hip: [0.15, 0.485, 0],
  rightFoot: [0.36, ANKLE_HEIGHT, 0],
  ...setHands(0.12, -0.28, 0.05),
};

/** Two steps per loop: to the right and back. */
export const SIDE_STEP_ANIMATION = createAnimation(
  2800,
  { 0: {}, 500: {}, 800: ASTRIDE, 1100: ASIDE, 1900: ASIDE, 2200: ASTRIDE, 2500: {} },
  'linear',
);
