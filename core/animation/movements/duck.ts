import { createAnimation } from '../animation';
import { setHands } from '../keyframeHelpers';
import type { Posture } from '../posture';

const DUCKED: Partial<Posture> = { hip: [0, 0.32, -0.12], pitchDeg: 40, ...setHands(-0.01, 0.1, 0.13) };

export const DUCK_ANIMATION = createAnimation(1800, { 0: {}, 300: {}, 700: DUCKED, 1100: DUCKED, 1550: {} });
