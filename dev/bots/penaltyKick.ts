import type { PenaltyKickGame } from '@/core/activities/penaltyKick/rules';
import { getPhaseAgeMs } from '@/core/activities/sportsShow/phase';
import type { ShowState } from '@/core/activities/sportsShow/types';
import { mirrorAnimation } from '@/core/animation/animation';
import { turnAnimation } from '@/core/animation/keyframeHelpers';
import { KICK_ANIMATION } from '@/core/animation/movements/kick';
import { STANDING_POSTURE } from '@/core/animation/posture';

import type { SkilledPlayer } from '../simulation/types';
import { createMovementPlayer } from './movementPlayer';
import { hasWonEvent } from './sportsShow';

const RIGHTWARD_KICK = turnAnimation(KICK_ANIMATION, 40);
const LEFTWARD_KICK = turnAnimation(mirrorAnimation(KICK_ANIMATION), -40);
const OBSERVATION_MS = 700;

export const PENALTY_KICK_PLAYER: SkilledPlayer<ShowState<PenaltyKickGame>> = {
  createBot() {
    const movement = createMovementPlayer();
    return ({ session, actionTimeMs }) => {
      const { game } = session.state;
      if (
        game.phase === 'ready' &&
        getPhaseAgeMs(game, session) > OBSERVATION_MS &&
        !movement.getPosture(actionTimeMs)
      ) {
        movement.startMovement(game.keeperPosition.x < 0 ? RIGHTWARD_KICK : LEFTWARD_KICK, actionTimeMs);
      }
      return movement.getPosture(actionTimeMs) ?? STANDING_POSTURE;
    };
  },
  hasWon: hasWonEvent,
};
