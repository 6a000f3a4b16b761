import { GLOVE_ART } from '@/assets/art/funSports/equipment';
import { KEEPER_CENTER_HEIGHT_M } from '@/core/activities/penaltyKick/keeper';
import type { PenaltyKickGame } from '@/core/activities/penaltyKick/rules';
import { GOAL } from '@/core/activities/penaltyKick/strike';
import { STREAMLINE_POSTURE } from '@/core/activities/sportsShow/movements';
import { getPhaseAgeMs } from '@/core/activities/sportsShow/phase';
import { ATHLETE_COUNT } from '@/core/activities/sportsShow/standings';
import { setFeet, setHands } from '@/core/animation/keyframeHelpers';
import { ANKLE_HEIGHT, createPosture, interpolatePosture } from '@/core/animation/posture';
import { projectPosture } from '@/core/animation/projectPosture';
import { getFraction, interpolate } from '@/core/math/scalar';
import { projectPlacement, projectPoint } from '@/core/physics/perspective';
import { SIDES } from '@/core/pose/keypoints';

import { drawAvatar } from '../avatar/drawAvatar';
import { drawGroundShadow } from '../avatar/drawGroundShadow';
import { drawHeldArt } from '../avatar/drawHeldArt';
import { getAppearance } from '../avatar/getAppearance';
import type { Scene } from '../types';
import { PENALTY_CAMERA } from './drawStadium';

const KEEPER_HEIGHT_M = 1.85;
const FULL_STRETCH_TRAVEL_M = 0.8;
const LYING_HEIGHT_M = 0.3;
const FALL_DURATION_MS = 380;
const DIVING_POSTURE = createPosture({ ...STREAMLINE_POSTURE, ...setHands(0.04, 0.32, 0) });

export function drawKeeper(scene: Scene, game: PenaltyKickGame): void {
  const { painter, session } = scene;
  const { keeperPosition, guardPosition, strike, outcome } = game;
  const travelM = keeperPosition.x - guardPosition.x;
  const stretch = getFraction(Math.abs(travelM), 0, FULL_STRETCH_TRAVEL_M);
  const fall = outcome ? getFraction(getPhaseAgeMs(game, session), 0, FALL_DURATION_MS) ** 2 : 0;
  const diveDeg = interpolate(100, 55, getFraction(strike?.target.y ?? 0, 0, GOAL.heightM));
  const heightM = interpolate(
    keeperPosition.y,
    interpolate(KEEPER_CENTER_HEIGHT_M, LYING_HEIGHT_M, stretch),
    fall,
  );
  const { x, y, scale } = projectPoint(PENALTY_CAMERA, [keeperPosition.x, heightM, GOAL.distanceM]);
  const bounce = Math.sin(session.elapsedMs / 130);
  const readyPosture = createPosture({
    hip: [0, 0.46 + 0.015 * bounce, 0],
    ...setFeet(0.17, ANKLE_HEIGHT, 0),
    ...setHands(0.24, -0.06 + 0.04 * bounce, 0.1),
  });
  const bodyHeight = KEEPER_HEIGHT_M * scale;
  const pose = projectPosture(interpolatePosture(readyPosture, DIVING_POSTURE, stretch), {
    x: 0,
    floorY: KEEPER_CENTER_HEIGHT_M * scale,
    bodyHeight,
  });
  const expression = !outcome ? 'focused' : outcome === 'goal' ? 'sad' : 'cheering';
  drawGroundShadow(
    painter,
    projectPlacement(PENALTY_CAMERA, [keeperPosition.x, 0, GOAL.distanceM], KEEPER_HEIGHT_M),
  );
  painter.withTransform(
    { x, y, rotationDeg: Math.sign(travelM) * stretch * interpolate(diveDeg, 90, fall) },
    () => {
      drawAvatar(painter, pose, bodyHeight, {
        ...getAppearance(scene, ATHLETE_COUNT),
        view: 'front',
        expression,
      });
      for (const side of SIDES) drawHeldArt(painter, GLOVE_ART, 0.2 * bodyHeight, pose, side);
    },
  );
}
