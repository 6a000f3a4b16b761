import { createAnimation } from '../animation';
import { setFeet, setHands } from '../keyframeHelpers';
import { ANKLE_HEIGHT, type Posture } from '../posture';

/** On the back in side view, with bent knees and the arms on the floor. */
export const SUPINE_POSTURE: Partial<Posture> = {
  yawDeg: 90,
  pitchDeg: -90,
  hip: [0, 0.06, 0],
  ...setFeet(0.06, ANKLE_HEIGHT, 0.3),
  ...setHands(0.04, -0.03, 0.325),
};

const LYING: Partial<Posture> = { ...SUPINE_POSTURE, ...setHands(-0.1, 0.08, 0.01) };
const RAISED: Partial<Posture> = { ...SUPINE_POSTURE, pitchDeg: -5, ...setHands(-0.1, 0.01, 0.1) };

export const SIT_UP_ANIMATION = createAnimation(2000, { 0: LYING, 200: LYING, 1050: RAISED });
