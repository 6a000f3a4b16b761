import { COLORS, CONFETTI_COLORS, PLAYER_COLORS } from '@/constants/theme';
import type { RallyState } from '@/core/activities/rally/types';
import type { Point } from '@/core/math/geometry';
import { easeOut, getFraction } from '@/core/math/scalar';

import { drawPill } from '../hud/drawPill';
import { getTopNumberCenter, MAIN_NUMBER_SIZE } from '../hud/layout';
import { drawBurst } from '../painter/drawBurst';
import type { Scene } from '../types';

/** A portrait screen has its points below the top row. */
const PORTRAIT_OFFSET_Y = 84;
const CALL_OFFSET_Y = 106;
const ENTRY_DURATION_MS = 250;
const CONFETTI_DURATION_MS = 2200;

function getPointsCenter(scene: Scene): Point {
  const { width, height } = scene.session.stage;
  const { x, y } = getTopNumberCenter(scene);
  return { x, y: height > width ? y + PORTRAIT_OFFSET_Y : y };
}

export function drawPoints(scene: Scene<RallyState>): void {
  const { painter, session } = scene;
  if (session.phase === 'paused') return;
  const { x, y } = getPointsCenter(scene);
  const size = MAIN_NUMBER_SIZE;
  painter.drawText(':', { x, y: y - 0.08 * size }, { size: 0.8 * size, hasOutline: true });
  session.state.points.forEach((points, index) =>
    painter.drawText(
      String(points),
      { x: x + (index === 0 ? -0.2 : 0.2) * size, y },
      {
        size,
        align: index === 0 ? 'right' : 'left',
        color: PLAYER_COLORS[index],
        maxWidth: 1.05 * size,
        hasOutline: true,
      },
    ),
  );
}

function getCallKey({ shot, shotCount }: RallyState): string {
  return `funSports.rally.calls.${shot?.trajectory.fault?.type ?? (shotCount === 1 ? 'ace' : 'winner')}`;
}

/** Shows the umpire's call below the points, and confetti for a player who has won the game. */
export function drawCall(scene: Scene<RallyState>): void {
  const { painter, session, translate } = scene;
  const { state, elapsedMs, players } = session;
  const ageMs = elapsedMs - state.phaseStartMs;
  const { x, y } = getPointsCenter(scene);
  const center = { x, y: y + CALL_OFFSET_Y };
  if (state.phase === 'gameOver' && state.pointWinnerIndex < players.length) {
    drawBurst(painter, {
      center,
      progress: ageMs / CONFETTI_DURATION_MS,
      radius: 420,
      colors: CONFETTI_COLORS,
      seed: 1,
      particleCount: 40,
      particleRadius: 14,
      fallDistance: 240,
    });
  }
  const style = { size: 52, color: COLORS.highlight, hasOutline: true };
  painter.withTransform({ ...center, scale: easeOut(getFraction(ageMs, 0, ENTRY_DURATION_MS)) }, () =>
    drawPill(painter, translate({ key: getCallKey(state) }), { x: 0, y: 0 }, style),
  );
}
