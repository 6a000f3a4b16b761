import type { SpeedSkatingGame } from '@/core/activities/speedSkating/rules';
import { findBend } from '@/core/activities/speedSkating/track';
import { SKATING_ANIMATION } from '@/core/activities/sportsShow/movements';
import type { ShowState } from '@/core/activities/sportsShow/types';
import { sampleAnimation } from '@/core/animation/animation';

import type { SkilledPlayer } from '../simulation/types';
import { hasWonEvent } from './sportsShow';

const LEAN_LOOKAHEAD_M = 5;
const LEAN_DEG = 20;

export const SPEED_SKATING_PLAYER: SkilledPlayer<ShowState<SpeedSkatingGame>> = {
  createBot() {
    let strideTimeMs = 0;
    let previousTimeMs = 0;
    return ({ session, actionTimeMs }) => {
      const bend = findBend(session.state.game.race.distanceM, LEAN_LOOKAHEAD_M);
      if (!bend) strideTimeMs += actionTimeMs - previousTimeMs;
      previousTimeMs = actionTimeMs;
      const posture = sampleAnimation(SKATING_ANIMATION, strideTimeMs);
      return bend ? { ...posture, rollDeg: bend.direction * LEAN_DEG } : posture;
    };
  },
  hasWon: hasWonEvent,
};
