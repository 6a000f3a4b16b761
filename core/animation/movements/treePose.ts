import { createAnimation } from '../animation';
import { ANKLE_HEIGHT, HIP_HEIGHT, type Posture } from '../posture';

const BALANCED: Partial<Posture> = {
  hip: [-0.02, HIP_HEIGHT, 0],
  leftFoot: [-0.04, ANKLE_HEIGHT, 0],
  rightFoot: [-0.02, 0.27, 0.01],
  // The rig's knees bend forwards, so the hips turn away while the shoulders face the viewer.
  yawDeg: 45,
  twistDeg: -45,
  leftHand: [0.064, 0.27, 0.064],
  rightHand: [-0.064, 0.27, -0.064],
};

export const TREE_POSE_ANIMATION = createAnimation(3000, {
  0: { ...BALANCED, rollDeg: -1 },
  1500: { ...BALANCED, rollDeg: 2 },
});
