import { createCyclicAnimation, setFeet } from '../keyframeHelpers';
import { ANKLE_HEIGHT } from '../posture';

/** Two strokes per loop, standing. */
export const SWIM_FREESTYLE_ANIMATION = createCyclicAnimation(1600, (phase) => {
  const reach = Math.sin(phase - 1);
  const recovery = Math.cos(phase - 1);
  return {
    yawDeg: 45,
    hip: [0, 0.505, -0.04],
    pitchDeg: 35,
    twistDeg: -22 * reach,
    ...setFeet(0.1, ANKLE_HEIGHT, 0),
    leftHand: [
      -0.07 + 0.09 * recovery,
      -0.04 - 0.2 * reach - 0.1 * recovery,
      0.04 - 0.25 * reach + 0.13 * recovery,
    ],
    rightHand: [
      0.07 + 0.09 * recovery,
      -0.04 + 0.2 * reach + 0.1 * recovery,
      0.04 + 0.25 * reach - 0.13 * recovery,
    ],
  };
});
