import { STREAMLINE_POSTURE } from '@/core/activities/sportsShow/movements';
import type { ShowState } from '@/core/activities/sportsShow/types';
import { getTimeToWallMs, type SwimmingGame } from '@/core/activities/swimming/rules';
import { sampleAnimation } from '@/core/animation/animation';
import { turnAnimation } from '@/core/animation/keyframeHelpers';
import { SQUAT_POSTURE } from '@/core/animation/movements/squat';
import { SWIM_FREESTYLE_ANIMATION } from '@/core/animation/movements/swimFreestyle';
import { createPosture } from '@/core/animation/posture';

import { REACTION_TIME_MS } from '../simulation/simulatedBody';
import type { SkilledPlayer } from '../simulation/types';
import { hasWonEvent } from './sportsShow';

const STROKE_ANIMATION = turnAnimation(SWIM_FREESTYLE_ANIMATION, 0);
const STROKE_SPEED_FACTOR = 1.5;
const TUCK_DURATION_MS = 100;

export const SWIMMING_PLAYER: SkilledPlayer<ShowState<SwimmingGame>> = {
  createBot:
    () =>
    ({ session, actionTimeMs }) => {
      const { game } = session.state;
      if (game.phase === 'block') return createPosture(STREAMLINE_POSTURE);
      const isTucking = game.phase !== 'swim' && getTimeToWallMs(game) <= REACTION_TIME_MS + TUCK_DURATION_MS;
      return isTucking
        ? createPosture({ ...SQUAT_POSTURE, yawDeg: 0 })
        : sampleAnimation(STROKE_ANIMATION, actionTimeMs * STROKE_SPEED_FACTOR);
    },
  hasWon: hasWonEvent,
};
