import { STEP_GAIN } from '@/core/activities/poseWall/measureFit';
import type { PoseWallState } from '@/core/activities/poseWall/rules';
import { interpolatePosture, STANDING_POSTURE } from '@/core/animation/posture';
import { easeInOut, getFraction } from '@/core/math/scalar';

import type { SkilledPlayer } from '../simulation/types';
import { shiftPosture } from './movementPlayer';

const MOVE_START_MS = 600;
const MOVE_END_MS = 1400;

export const POSE_WALL_PLAYER: SkilledPlayer<PoseWallState> = {
  createBot:
    () =>
    ({ session, player, actionTimeMs }) => {
      const { figures, startMs } = session.state.wall;
      const { posture, x, homeX } = figures[player.index];
      const progress = easeInOut(getFraction(actionTimeMs - startMs, MOVE_START_MS, MOVE_END_MS));
      return interpolatePosture(STANDING_POSTURE, shiftPosture(posture, (x - homeX) / STEP_GAIN), progress);
    },
  hasWon: (record) => record.count >= 12 && record.missCount <= 1,
};
