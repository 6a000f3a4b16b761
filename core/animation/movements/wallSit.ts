import { createAnimation } from '../animation';
import { setFeet, setHands } from '../keyframeHelpers';
import { ANKLE_HEIGHT, type Posture } from '../posture';

const SEATED: Partial<Posture> = {
  yawDeg: 75,
  hip: [0, 0.29, -0.12],
  ...setFeet(0.07, ANKLE_HEIGHT, 0.12),
  ...setHands(-0.02, -0.26, 0.15),
};

export const WALL_SIT_ANIMATION = createAnimation(3000, { 0: SEATED, 1500: { ...SEATED, pitchDeg: 2 } });
