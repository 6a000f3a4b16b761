import { createCyclicAnimation, setFeet, setHands } from '../keyframeHelpers';
import { ANKLE_HEIGHT, HIP_HEIGHT } from '../posture';

/** One two-foot jump per loop, 120 a minute. */
export const ROPE_ANIMATION = createCyclicAnimation(500, (phase) => {
  const rise = 0.025 - 0.05 * Math.cos(phase);
  return {
    hip: [0, HIP_HEIGHT - 0.005 + rise, 0],
    ...setFeet(0.045, ANKLE_HEIGHT + Math.max(0, rise), 0),
    ...setHands(0.14, -0.24 + 0.02 * Math.cos(phase), 0.1 + 0.02 * Math.sin(phase)),
  };
});
