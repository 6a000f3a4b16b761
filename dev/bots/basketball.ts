import type { BasketballGame } from '@/core/activities/basketball/rules';
import { SHOTS } from '@/core/activities/basketball/shots';
import type { ShowState } from '@/core/activities/sportsShow/types';
import { createAnimation, type Animation } from '@/core/animation/animation';
import { setHands } from '@/core/animation/keyframeHelpers';
import { createPosture, HIP_HEIGHT, type Posture } from '@/core/animation/posture';

import type { SkilledPlayer } from '../simulation/types';
import { createMovementPlayer } from './movementPlayer';
import { hasWonEvent } from './sportsShow';

const HOLDING = createPosture(setHands(-0.03, -0.13, 0.17));
const RELEASE: Partial<Posture> = { leftHand: [0.02, 0.24, 0.1], rightHand: [0.02, 0.32, 0.05] };

function createShotAnimation(crouch: number): Animation {
  const crouched: Posture = { ...HOLDING, hip: [0, HIP_HEIGHT - crouch, -0.08] };
  return createAnimation(2300, {
    0: HOLDING,
    300: HOLDING,
    900: crouched,
    1150: crouched,
    1550: RELEASE,
    1900: RELEASE,
  });
}

export const BASKETBALL_PLAYER: SkilledPlayer<ShowState<BasketballGame>> = {
  createBot() {
    const movement = createMovementPlayer();
    return ({ session, actionTimeMs }) => {
      const { phase, shotIndex } = session.state.game;
      if (phase === 'ready' && !movement.getPosture(actionTimeMs))
        movement.startMovement(createShotAnimation(SHOTS[shotIndex].idealCrouch), actionTimeMs);
      return movement.getPosture(actionTimeMs) ?? HOLDING;
    };
  },
  hasWon: hasWonEvent,
};
