import { ANKLE_HEIGHT, createPosture, mirrorPosture, type Posture } from '@/core/animation/posture';

import type { Direction } from './maze';

const RIGHT_POSTURE = createPosture({
  rollDeg: 26,
  leftFoot: [-0.1, ANKLE_HEIGHT, 0],
  rightFoot: [0.1, ANKLE_HEIGHT, 0],
  leftHand: [-0.16, -0.26, 0],
  rightHand: [0.1, -0.3, 0],
});

/** The pose that demonstrates each direction. */
export const STEERING_POSTURES: Record<Direction, Posture> = {
  left: mirrorPosture(RIGHT_POSTURE),
  right: RIGHT_POSTURE,
  up: createPosture({ leftHand: [-0.12, 0.3, 0.05], rightHand: [0.12, 0.3, 0.05] }),
  down: createPosture({
    hip: [0, 0.26, -0.08],
    leftFoot: [-0.17, ANKLE_HEIGHT, 0],
    rightFoot: [0.17, ANKLE_HEIGHT, 0],
    leftHand: [-0.16, -0.14, 0.15],
    rightHand: [0.16, -0.14, 0.15],
    pitchDeg: 20,
  }),
};
