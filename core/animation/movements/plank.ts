import { createAnimation } from '../animation';
import { setFeet, setHands } from '../keyframeHelpers';
import type { Posture } from '../posture';

const ON_FOREARMS: Partial<Posture> = {
  yawDeg: 90,
  hip: [0, 0.145, 0.017],
  pitchDeg: 84,
  ...setFeet(0.05, 0.09, -0.46),
  ...setHands(-0.08, -0.15, 0.15),
};

export const PLANK_ANIMATION = createAnimation(3000, {
  0: ON_FOREARMS,
  1500: { ...ON_FOREARMS, hip: [0, 0.153, 0.016], pitchDeg: 85.5 },
});
