import { interpolate } from '@/core/math/scalar';

import { alternateSides, createCyclicAnimation, getAbductedHand, setFeet } from '../keyframeHelpers';
import { ANKLE_HEIGHT } from '../posture';

export const SIDE_BEND_ANIMATION = alternateSides(
  createCyclicAnimation(2400, (phase) => {
    const bend = (1 - Math.cos(phase)) / 2;
    return {
      hip: [-0.03 * bend, 0.512, 0],
      rollDeg: 30 * bend,
      ...setFeet(0.12, ANKLE_HEIGHT, 0),
      leftHand: getAbductedHand(interpolate(-10, -230, bend)),
      rightHand: [interpolate(0.057, -0.12, bend), interpolate(-0.32, -0.2, bend), 0],
    };
  }),
);
