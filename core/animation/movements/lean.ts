import { createAnimation } from '../animation';
import { alternateSides } from '../keyframeHelpers';
import type { Posture } from '../posture';

const LEANING: Partial<Posture> = { rollDeg: 22, hip: [-0.015, 0.515, 0], leftHand: [-0.16, -0.28, 0.02] };

export const LEAN_ANIMATION = alternateSides(
  createAnimation(1600, { 0: {}, 300: {}, 750: LEANING, 1100: LEANING }),
);
