import { AIM_SPEED_DEG_PER_SEC } from '@/core/activities/golf/rules';
import { rotateToBearing } from '@/core/activities/golf/shot';
import type { GolfGame } from '@/core/activities/golf/types';
import type { ShowState } from '@/core/activities/sportsShow/types';
import type { Animation } from '@/core/animation/animation';
import { GOLF_PUTT_ANIMATION } from '@/core/animation/movements/golfPutt';
import { ADDRESS_POSTURE, GOLF_SWING_ANIMATION } from '@/core/animation/movements/golfSwing';
import { createPosture } from '@/core/animation/posture';
import { interpolate } from '@/core/math/scalar';

import type { SkilledPlayer } from '../simulation/types';
import { createMovementPlayer } from './movementPlayer';
import { createAimingPosture, hasWonEvent, scaleAnimation } from './sportsShow';

const AIM_TOLERANCE_DEG = 0.6;
const ADDRESS_DURATION_MS = 600;
const AIM_DEG_PER_WIND_M_PER_SEC = 0.65;
const AIM_DEG_PER_SLOPE_M_PER_SEC2 = 19;
/** By hole: from the pin to the middle of the fairway. */
const TEE_AIMS_DEG = [0, -6, 6];

function getIdealAimDeg({ holes, holeIndex, shot, strokeCount }: GolfGame): number {
  const { wind, slope } = holes[holeIndex];
  if (shot.club === 'putter') return -rotateToBearing(slope, shot).x * AIM_DEG_PER_SLOPE_M_PER_SEC2;
  return (
    (strokeCount === 0 ? TEE_AIMS_DEG[holeIndex] : 0) -
    rotateToBearing(wind, shot).x * AIM_DEG_PER_WIND_M_PER_SEC
  );
}

function createStroke({ shot: { club, idealPower } }: GolfGame): Animation {
  return club === 'putter'
    ? scaleAnimation(GOLF_PUTT_ANIMATION, interpolate(0.2, 2.8, idealPower))
    : scaleAnimation(GOLF_SWING_ANIMATION, interpolate(0.22, 1, idealPower));
}

export const GOLF_PLAYER: SkilledPlayer<ShowState<GolfGame>> = {
  createBot() {
    const movement = createMovementPlayer();
    let strokeEndMs = 0;
    return ({ session, actionTimeMs }) => {
      const { game } = session.state;
      if (game.phase === 'address' && actionTimeMs >= strokeEndMs) {
        const errorDeg = getIdealAimDeg(game) - game.shot.aimDeg;
        if (Math.abs(errorDeg) > AIM_TOLERANCE_DEG)
          return createAimingPosture(errorDeg / AIM_SPEED_DEG_PER_SEC);
        const stroke = createStroke(game);
        movement.startMovement(stroke, actionTimeMs + ADDRESS_DURATION_MS);
        strokeEndMs = actionTimeMs + ADDRESS_DURATION_MS + stroke.durationMs;
      }
      return movement.getPosture(actionTimeMs) ?? createPosture(ADDRESS_POSTURE);
    };
  },
  hasWon: hasWonEvent,
};
