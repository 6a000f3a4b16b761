import type { Animation } from '../animation';
import { createCyclicAnimation } from '../keyframeHelpers';
import { ANKLE_HEIGHT } from '../posture';

/** Returns two running steps per loop; the ankle rises by `footLift` and moves forwards by `footReach`. */
export function createRunningAnimation(durationMs: number, footLift: number, footReach: number): Animation {
  return createCyclicAnimation(durationMs, (phase) => {
    const swing = Math.sin(phase);
    const leftLift = Math.max(0, -swing);
    const rightLift = Math.max(0, swing);
    return {
      yawDeg: 35,
      hip: [0, 0.505 + 0.014 * Math.abs(swing), 0],
      pitchDeg: 4,
      leftFoot: [-0.06, ANKLE_HEIGHT + footLift * leftLift, footReach * leftLift],
      rightFoot: [0.06, ANKLE_HEIGHT + footLift * rightLift, footReach * rightLift],
      leftHand: [-0.02, -0.17 + 0.06 * swing, 0.11 + 0.08 * swing],
      rightHand: [0.02, -0.17 - 0.06 * swing, 0.11 - 0.08 * swing],
    };
  });
}

export const RUN_IN_PLACE_ANIMATION = createRunningAnimation(700, 0.12, -0.1);
