import { interpolate } from '@/core/math/scalar';

import { createCyclicAnimation, getAbductedHand, setFeet, setHands } from '../keyframeHelpers';
import { ANKLE_HEIGHT } from '../posture';

export const JUMPING_JACK_ANIMATION = createCyclicAnimation(1000, (phase) => {
  const spread = (1 - Math.cos(phase)) / 2;
  const rise = 0.04 * Math.sin(phase) ** 2;
  return {
    hip: [0, interpolate(0.51, 0.49, spread) + rise, 0],
    ...setFeet(interpolate(0.05, 0.2, spread), ANKLE_HEIGHT + rise, 0),
    ...setHands(...getAbductedHand(interpolate(10, 175, spread))),
  };
});
