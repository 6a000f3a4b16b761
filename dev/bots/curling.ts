import { AIM_SPEED_M_PER_SEC } from '@/core/activities/curling/rules';
import { BUTTON, createStone, predictPosition } from '@/core/activities/curling/stones';
import type { CurlingGame } from '@/core/activities/curling/types';
import { SWEEPING_ANIMATION } from '@/core/activities/sportsShow/movements';
import type { ShowState } from '@/core/activities/sportsShow/types';
import { sampleAnimation } from '@/core/animation/animation';
import { LUNGE_ANIMATION } from '@/core/animation/movements/lunge';
import { STANDING_POSTURE } from '@/core/animation/posture';

import type { SkilledPlayer } from '../simulation/types';
import { createMovementPlayer } from './movementPlayer';
import { createAimingPosture, hasWonEvent, scaleAnimation } from './sportsShow';

const DELIVERY_ANIMATION = scaleAnimation(LUNGE_ANIMATION, 0.8);
const AIM_TOLERANCE_M = 0.12;
/** The distance that the stop marker still moves after the decision to stop sweeping. */
const SWEEPING_LAG_M = 0.3;

export const CURLING_PLAYER: SkilledPlayer<ShowState<CurlingGame>> = {
  createBot() {
    const movement = createMovementPlayer();
    return ({ session, actionTimeMs }) => {
      const { phase, stone, aimXM } = session.state.game;
      if (phase === 'slide' && stone.athleteIndex === 0) {
        return sampleAnimation(
          SWEEPING_ANIMATION,
          predictPosition(stone).y < BUTTON.y - SWEEPING_LAG_M ? actionTimeMs : 0,
        );
      }
      if (phase !== 'aim') return STANDING_POSTURE;
      const errorM = -predictPosition(createStone(0, aimXM, BUTTON.y, stone.curlRadPerSec)).x;
      if (Math.abs(errorM) <= AIM_TOLERANCE_M && !movement.getPosture(actionTimeMs))
        movement.startMovement(DELIVERY_ANIMATION, actionTimeMs);
      return movement.getPosture(actionTimeMs) ?? createAimingPosture(errorM / AIM_SPEED_M_PER_SEC);
    };
  },
  hasWon: hasWonEvent,
};
