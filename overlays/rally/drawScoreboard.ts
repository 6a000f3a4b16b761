import { COLORS, CONFETTI_COLORS, PLAYER_COLORS } from '@/constants/theme';
import type { RallyState } from '@/core/activities/rally/types';
import { easeOut, getFraction } from '@/core/math/scalar';

import { PILL_STYLE } from '../hud/drawPill';
import { drawBurst } from '../painter/drawBurst';
import type { Scene } from '../types';

const PANEL = { x: -150, y: -84, width: 300, height: 168 };
const PORTRAIT_CENTER = { x: 270, y: 170 };
/** Beside the court for one player, and between the two views for two. */
const LANDSCAPE_CENTERS = [
  { x: 155, y: 190 },
  { x: 480, y: 190 },
];
const ENTRY_DURATION_MS = 250;
const CONFETTI_DURATION_MS = 2200;

function getCallKey({ shot, shotCount }: RallyState): string {
  return `funSports.rally.calls.${shot?.trajectory.fault?.type ?? (shotCount === 1 ? 'ace' : 'winner')}`;
}

/** Shows the umpire's call and the points between two rallies. */
export function drawScoreboard({ painter, session, translate }: Scene<RallyState>): void {
  const { state, stage, elapsedMs, players } = session;
  const ageMs = elapsedMs - state.phaseStartMs;
  const center = stage.height > stage.width ? PORTRAIT_CENTER : LANDSCAPE_CENTERS[players.length - 1];
  if (state.phase === 'gameOver' && state.pointWinnerIndex < players.length) {
    const progress = ageMs / CONFETTI_DURATION_MS;
    drawBurst(painter, {
      center,
      progress,
      radius: 420,
      colors: CONFETTI_COLORS,
      seed: 1,
      particleCount: 40,
      particleRadius: 14,
      fallDistance: 240,
    });
  }
  painter.withTransform({ ...center, scale: easeOut(getFraction(ageMs, 0, ENTRY_DURATION_MS)) }, () => {
    painter.drawRect(PANEL, PILL_STYLE, 30);
    painter.drawText(
      translate({ key: getCallKey(state) }),
      { x: 0, y: -48 },
      { size: 44, color: COLORS.highlight, maxWidth: PANEL.width - 30 },
    );
    painter.drawText(':', { x: 0, y: 22 }, { size: 80 });
    state.points.forEach((points, index) =>
      painter.drawText(
        String(points),
        { x: index === 0 ? -76 : 76, y: 28 },
        { size: 100, color: PLAYER_COLORS[index], maxWidth: 116 },
      ),
    );
  });
}
