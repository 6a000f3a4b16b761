import { createCyclicAnimation, setFeet } from '../keyframeHelpers';
import { SUPINE_POSTURE } from './sitUp';

export const LEG_RAISE_ANIMATION = createCyclicAnimation(2800, (phase) => {
  const angleRadians = 0.72 * (1 - Math.cos(phase));
  return {
    ...SUPINE_POSTURE,
    ...setFeet(0.05, 0.06 + 0.48 * Math.sin(angleRadians), 0.48 * Math.cos(angleRadians)),
  };
});
