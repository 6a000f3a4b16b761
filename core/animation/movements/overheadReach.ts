import { createAnimation } from '../animation';
import { setFeet, setHands } from '../keyframeHelpers';

export const OVERHEAD_REACH_ANIMATION = createAnimation(3000, {
  0: setHands(0.03, 0.315, 0.02),
  1500: { hip: [0, 0.54, 0], ...setFeet(0.06, 0.06, 0), ...setHands(0, 0.33, 0) },
});
