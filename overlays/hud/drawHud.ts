import { COLORS, PLAYER_COLORS } from '@/constants/theme';
import type { Point } from '@/core/math/geometry';
import { getFraction } from '@/core/math/scalar';
import { formatClock } from '@/core/session/formatClock';
import { getTargetProgress, getTimerSec, getTotal } from '@/core/session/selectors';
import type { SessionPlayer } from '@/core/session/types';

import type { Scene } from '../types';
import { drawPill } from './drawPill';

const TOP_ROW_OFFSET = 46;
const TOP_ROW_TEXT_SIZE = 38;
/** Keeps the top row clear of the Pause button and the recording badge. */
const TOP_ROW_MARGIN = 84;
const PULSE_DURATION_MS = 160;
export const MIN_SHOWN_COMBO = 3;
export const URGENT_REMAINING_SEC = 10;

export function getTimerText({ session }: Scene): string {
  return formatClock(getTimerSec(session));
}

function drawTopRow({ painter, safeArea }: Scene, texts: readonly string[], color?: string): void {
  const slotWidth = (safeArea.width - 2 * TOP_ROW_MARGIN) / texts.length;
  texts.forEach((text, index) => {
    const center = {
      x: safeArea.x + TOP_ROW_MARGIN + slotWidth * (index + 0.5),
      y: safeArea.y + TOP_ROW_OFFSET,
    };
    drawPill(painter, text, center, { size: TOP_ROW_TEXT_SIZE, maxWidth: slotWidth - 6, color });
  });
}

function drawPlayerTotal(
  scene: Scene,
  player: SessionPlayer,
  center: Point,
  size: number,
  color: string,
): void {
  const { painter, session, translate } = scene;
  const pulse = 1 - getFraction(session.elapsedMs - player.lastHitMs, 0, PULSE_DURATION_MS);
  const text = String(player[session.definition.rankingField]);
  const pulseSize = size * (1 + 0.1 * pulse);
  painter.drawText(text, center, { size: pulseSize, maxWidth: pulseSize * 2.4, color, hasOutline: true });
  if (player.combo < MIN_SHOWN_COMBO) return;
  const comboText = translate({ key: 'activity.combo', values: { combo: player.combo } });
  const comboCenter = { x: center.x, y: center.y + size * 0.42 + 30 };
  painter.drawText(comboText, comboCenter, { size: 44, color: COLORS.highlight, hasOutline: true });
}

function drawTotals(scene: Scene): void {
  const { painter, session, safeArea } = scene;
  const { players, stage, definition, settings } = session;
  if (players.length === 1) {
    const size = definition.rankingField === 'count' ? 200 : 140;
    return drawPlayerTotal(
      scene,
      players[0],
      { x: stage.width / 2, y: Math.max(24, safeArea.y + 104) + size * 0.4 },
      size,
      COLORS.text,
    );
  }
  const isCooperative = settings.playerMode === 'cooperative';
  for (const player of players) {
    const center = { x: stage.width * (player.index === 0 ? 0.23 : 0.77), y: safeArea.y + 76 };
    drawPlayerTotal(scene, player, center, isCooperative ? 80 : 134, PLAYER_COLORS[player.index]);
  }
  if (!isCooperative) return;
  const center = { x: stage.width / 2, y: safeArea.y + 144 };
  painter.drawText(String(getTotal(session, definition.rankingField)), center, {
    size: 134,
    maxWidth: 260,
    hasOutline: true,
  });
}

export function drawHud(scene: Scene, customTexts: readonly string[] | undefined): void {
  if (customTexts) return drawTopRow(scene, customTexts);
  const { session } = scene;
  const { mode, target } = session.settings;
  const targetText = mode === 'count' ? ` · ${getTargetProgress(session)}/${target}` : '';
  const isUrgent = mode === 'timed' && getTimerSec(session) <= URGENT_REMAINING_SEC;
  drawTopRow(scene, [getTimerText(scene) + targetText], isUrgent ? COLORS.warning : COLORS.text);
  if (session.activeTickCount > 0) drawTotals(scene);
}
