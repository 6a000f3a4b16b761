import { COMPUTER_SERVE_DELAY_MS } from '@/core/activities/rally/createRallyRules';
import { convertToOppositeFrame } from '@/core/activities/rally/shot';
import { getStrokePosture } from '@/core/activities/rally/strokePosture';
import type { RallyState } from '@/core/activities/rally/types';
import type { Posture } from '@/core/animation/posture';
import { projectPosture } from '@/core/animation/projectPosture';
import { addScaled } from '@/core/animation/vector3';
import { getPlayerPose } from '@/core/avatar/retargetPose';
import { projectPlacement } from '@/core/physics/perspective';

import { applyReaction, type Reaction } from '../avatar/applyReaction';
import { drawAvatar } from '../avatar/drawAvatar';
import { drawGroundShadow } from '../avatar/drawGroundShadow';
import { drawHeldArt } from '../avatar/drawHeldArt';
import { getAppearance } from '../avatar/getAppearance';
import type { RallyView } from './types';

const STRIDE_RADIANS_PER_M = 7;
const STRIDE_LIFT = 0.05;

function getReaction({ phase, pointWinnerIndex }: RallyState, athleteIndex: number): Reaction | null {
  if (phase !== 'point' && phase !== 'gameOver') return null;
  return pointWinnerIndex === athleteIndex ? 'cheering' : 'sad';
}

function getComputerPosture(state: RallyState, athleteIndex: number, elapsedMs: number): Posture {
  const { swing, position } = state.athletes[athleteIndex];
  const serveMs = state.phaseStartMs + (state.phase === 'serve' ? COMPUTER_SERVE_DELAY_MS : 0);
  const reaction = getReaction(state, athleteIndex);
  const isServing = !reaction && state.serverIndex === athleteIndex && state.shotCount <= 1;
  const posture = isServing
    ? getStrokePosture('forehand', elapsedMs - serveMs)
    : getStrokePosture(swing?.stroke ?? 'forehand', elapsedMs - (swing?.contactMs ?? Infinity));
  if (reaction) return applyReaction(posture, reaction, elapsedMs - state.phaseStartMs);
  const stride = STRIDE_LIFT * Math.sin((position[0] + position[2]) * STRIDE_RADIANS_PER_M);
  return {
    ...posture,
    leftFoot: addScaled(posture.leftFoot, [0, Math.max(0, stride), 0]),
    rightFoot: addScaled(posture.rightFoot, [0, Math.max(0, -stride), 0]),
  };
}

export function drawAthlete({ scene, venue, camera, playerIndex }: RallyView, athleteIndex: number): void {
  const { painter, session } = scene;
  const { position, racketHand } = session.state.athletes[athleteIndex];
  const isNear = athleteIndex === playerIndex;
  const placement = projectPlacement(
    camera,
    isNear ? position : convertToOppositeFrame(position),
    venue.athleteHeightM,
  );
  const localPlacement = { ...placement, x: 0 };
  const player = session.players.at(athleteIndex);
  const pose = player
    ? getPlayerPose(player, localPlacement)
    : projectPosture(getComputerPosture(session.state, athleteIndex, session.elapsedMs), localPlacement);
  const expression = getReaction(session.state, athleteIndex) ?? 'focused';
  const drawRacket = (): void =>
    drawHeldArt(painter, venue.racketArt, venue.racketSize * placement.bodyHeight, pose, racketHand);
  drawGroundShadow(painter, placement);
  // A player at the far end faces the viewer, so their mirrored pose is reflected back.
  painter.withTransform({ x: placement.x, scaleX: player && !isNear ? -1 : 1 }, () => {
    if (isNear) drawRacket();
    drawAvatar(painter, pose, placement.bodyHeight, {
      ...getAppearance(scene, athleteIndex),
      view: isNear ? 'back' : 'front',
      expression,
    });
    if (!isNear) drawRacket();
  });
}
