import { CENTER_LANE_INDEX } from '@/core/activities/hurdleRun/course';
import { getNextMove } from '@/core/activities/hurdleRun/nextMove';
import type { HurdleRunState } from '@/core/activities/hurdleRun/rules';
import { sampleAnimation } from '@/core/animation/animation';
import { turnAnimation } from '@/core/animation/keyframeHelpers';
import { DUCK_ANIMATION } from '@/core/animation/movements/duck';
import { JUMP_ANIMATION } from '@/core/animation/movements/jump';
import { RUN_IN_PLACE_ANIMATION } from '@/core/animation/movements/runInPlace';

import type { SkilledPlayer } from '../simulation/types';
import { createMovementPlayer, shiftPosture } from './movementPlayer';

const FRONTAL_RUN_ANIMATION = turnAnimation(RUN_IN_PLACE_ANIMATION, 0);
/** In body heights. */
const LANE_OFFSET = 0.22;
const MOVE_LEAD_MS = 900;
const MOVE_SPEED_FACTOR = 1.35;

export const HURDLE_RUN_PLAYER: SkilledPlayer<HurdleRunState> = {
  createBot() {
    const movementPlayer = createMovementPlayer();
    let laneIndex = CENTER_LANE_INDEX;
    let handledRowIndex = -1;
    return ({ session: { state }, actionTimeMs }) => {
      const { row, move, remainingMs } = getNextMove(state.course, state.runner);
      if (row.obstacles[laneIndex] === 'barrier')
        laneIndex = row.obstacles.findIndex((obstacle) => obstacle !== 'barrier');
      if (
        (move === 'jump' || move === 'duck') &&
        remainingMs <= MOVE_LEAD_MS &&
        row.index !== handledRowIndex
      ) {
        handledRowIndex = row.index;
        movementPlayer.startMovement(
          move === 'jump' ? JUMP_ANIMATION : DUCK_ANIMATION,
          actionTimeMs,
          MOVE_SPEED_FACTOR,
        );
      }
      const posture =
        movementPlayer.getPosture(actionTimeMs) ?? sampleAnimation(FRONTAL_RUN_ANIMATION, actionTimeMs);
      return shiftPosture(posture, (laneIndex - CENTER_LANE_INDEX) * LANE_OFFSET);
    };
  },
  hasWon: (record) => record.count >= 15 && record.missCount <= 2,
};
