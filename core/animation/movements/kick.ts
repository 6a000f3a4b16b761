import { createAnimation } from '../animation';
import { turnAnimation } from '../keyframeHelpers';
import type { Posture } from '../posture';

const PLANTED: Partial<Posture> = { hip: [-0.03, 0.505, 0], leftHand: [-0.26, -0.14, 0.1] };

/** A right-footed kick, with contact at about 850 ms. */
export const KICK_ANIMATION = turnAnimation(
  createAnimation(
    2000,
    {
      0: {},
      300: {},
      680: { ...PLANTED, pitchDeg: 10, rightFoot: [0.08, 0.2, -0.27], rightHand: [0.1, -0.28, 0.08] },
      790: { ...PLANTED, rightFoot: [0.06, 0.06, 0.02] },
      860: { ...PLANTED, pitchDeg: -6, rightFoot: [0.04, 0.14, 0.32], rightHand: [0.12, -0.27, -0.1] },
      1000: { ...PLANTED, pitchDeg: -12, rightFoot: [0.02, 0.34, 0.45], rightHand: [0.14, -0.23, -0.16] },
      1250: { ...PLANTED, pitchDeg: -4, rightFoot: [0.05, 0.12, 0.24] },
      1550: {},
    },
    'linear',
  ),
  35,
);
