import { ANKLE_HEIGHT, createPosture, type Posture } from '@/core/animation/posture';

const STRIDE_DURATION_MS = 1100;

/** Returns a walker's posture around stationary hips; the caller's placement supplies the travel. */
export function createWalkingPosture(timeMs: number, yawDeg: number): Posture {
  const phase = (2 * Math.PI * timeMs) / STRIDE_DURATION_MS;
  const stride = 0.19 * Math.sin(phase);
  const lift = 0.06 * Math.cos(phase);
  return createPosture({
    yawDeg,
    hip: [0, 0.495 + 0.013 * Math.cos(2 * phase), 0],
    leftFoot: [-0.06, ANKLE_HEIGHT + Math.max(0, lift), stride],
    rightFoot: [0.06, ANKLE_HEIGHT + Math.max(0, -lift), -stride],
    leftHand: [-0.05, -0.3, -stride / 2],
    rightHand: [0.05, -0.3, stride / 2],
  });
}
