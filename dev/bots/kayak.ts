import { getAdvisedSide, type KayakGame } from '@/core/activities/kayak/rules';
import { PADDLE_STROKE_ANIMATION } from '@/core/activities/sportsShow/movements';
import type { ShowState } from '@/core/activities/sportsShow/types';
import { mirrorAnimation } from '@/core/animation/animation';
import { STANDING_POSTURE } from '@/core/animation/posture';

import type { SkilledPlayer } from '../simulation/types';
import { createMovementPlayer } from './movementPlayer';
import { hasWonEvent } from './sportsShow';

const STROKES = { right: PADDLE_STROKE_ANIMATION, left: mirrorAnimation(PADDLE_STROKE_ANIMATION) };

export const KAYAK_PLAYER: SkilledPlayer<ShowState<KayakGame>> = {
  createBot() {
    const movement = createMovementPlayer();
    return ({ session, actionTimeMs }) => {
      if (!movement.getPosture(actionTimeMs))
        movement.startMovement(STROKES[getAdvisedSide(session.state.game)], actionTimeMs);
      return movement.getPosture(actionTimeMs) ?? STANDING_POSTURE;
    };
  },
  hasWon: hasWonEvent,
};
