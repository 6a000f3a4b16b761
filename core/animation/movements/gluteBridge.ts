import { createAnimation } from '../animation';
import type { Posture } from '../posture';
import { SUPINE_POSTURE } from './sitUp';

const RAISED: Partial<Posture> = { ...SUPINE_POSTURE, pitchDeg: -118, hip: [0, 0.2, -0.035] };

export const GLUTE_BRIDGE_ANIMATION = createAnimation(2400, {
  0: SUPINE_POSTURE,
  200: SUPINE_POSTURE,
  1100: RAISED,
  1500: RAISED,
});
