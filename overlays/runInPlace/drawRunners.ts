import { COLORS } from '@/constants/theme';
import { JOGGER_RANGE_M } from '@/core/activities/runInPlace/joggers';
import type { RunInPlaceState } from '@/core/activities/runInPlace/rules';
import { projectPosture } from '@/core/animation/projectPosture';
import { getFraction } from '@/core/math/scalar';
import { getStridePosture } from '@/core/running/stridePosture';

import { drawAvatar } from '../avatar/drawAvatar';
import { drawGroundShadow } from '../avatar/drawGroundShadow';
import { getAppearance } from '../avatar/getAppearance';
import { drawBurst } from '../painter/drawBurst';
import type { Scene } from '../types';
import { PATH_BOTTOM_Y, PATH_SCALE, PATH_TOP_Y, RUNNER_X } from './course';

const PLAYER_PLACEMENT = { x: RUNNER_X, floorY: PATH_BOTTOM_Y - 30, bodyHeight: 290 };
const JOGGER_HEIGHT = 240;
const JOGGER_STEP_LENGTH_M = 0.7;
const FULL_STRIDE_STEPS_PER_SEC = 2.6;
const DUST_COLOR = '#f6ead2';
const OVERTAKE_DURATION_MS = 700;

function drawJogger(scene: Scene<RunInPlaceState>): void {
  const { painter, session } = scene;
  const { jogger, position } = session.state;
  const gapM = jogger.positionM - position.value;
  const placement = { x: RUNNER_X + gapM * PATH_SCALE, floorY: PATH_TOP_Y + 34, bodyHeight: JOGGER_HEIGHT };
  // Only a wide window shows the ends of the jogger's range.
  const opacity = getFraction(Math.abs(gapM), JOGGER_RANGE_M, JOGGER_RANGE_M - 0.5);
  const pose = projectPosture(getStridePosture(jogger.positionM / JOGGER_STEP_LENGTH_M, 0.75), placement);
  const expression = jogger.overtakenMs === null ? 'focused' : 'surprised';
  painter.withTransform({ opacity }, () => {
    drawGroundShadow(painter, placement);
    drawAvatar(painter, pose, JOGGER_HEIGHT, {
      ...getAppearance(scene, jogger.number),
      view: 'right',
      expression,
    });
  });
}

function drawPlayer({ painter, session, appearance }: Scene<RunInPlaceState>): void {
  const { stride, jogger } = session.state;
  const { x, floorY, bodyHeight } = PLAYER_PLACEMENT;
  const effort = getFraction(stride.ratePerSec, 0, FULL_STRIDE_STEPS_PER_SEC);
  const overtakeProgress = (session.elapsedMs - (jogger.overtakenMs ?? -Infinity)) / OVERTAKE_DURATION_MS;
  const stepProgress = stride.value % 1;
  drawGroundShadow(painter, PLAYER_PLACEMENT);
  drawBurst(painter, {
    center: { x: x - 50 - 110 * stepProgress, y: floorY - 6 },
    progress: stepProgress,
    radius: 26,
    colors: [DUST_COLOR],
    seed: Math.floor(stride.value),
    particleCount: 5,
    particleRadius: 14 * effort,
    fallDistance: -24,
  });
  drawBurst(painter, {
    center: { x, y: floorY - bodyHeight * 0.8 },
    progress: overtakeProgress,
    radius: 190,
    colors: [COLORS.highlight, COLORS.text],
    seed: jogger.number,
    particleCount: 14,
    particleRadius: 12,
  });
  const pose = projectPosture(getStridePosture(stride.value, effort), PLAYER_PLACEMENT);
  drawAvatar(painter, pose, bodyHeight, {
    ...appearance,
    view: 'right',
    expression: overtakeProgress < 2 ? 'cheering' : 'happy',
  });
}

export function drawRunners(scene: Scene<RunInPlaceState>): void {
  drawJogger(scene);
  drawPlayer(scene);
}
