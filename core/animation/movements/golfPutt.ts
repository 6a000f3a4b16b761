import { createAnimation } from '../animation';
import { ADDRESS_POSTURE } from './golfSwing';

/** Impact is at 1,450 ms. */
export const GOLF_PUTT_ANIMATION = createAnimation(3200, {
  0: ADDRESS_POSTURE,
  500: ADDRESS_POSTURE,
  1200: { ...ADDRESS_POSTURE, twistDeg: 10, leftHand: [0.17, -0.27, 0.06], rightHand: [-0.01, -0.29, 0.08] },
  1700: { ...ADDRESS_POSTURE, twistDeg: -10, leftHand: [0.01, -0.29, 0.08], rightHand: [-0.17, -0.27, 0.06] },
  2800: ADDRESS_POSTURE,
});
