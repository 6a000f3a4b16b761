import { COLORS, PLAYER_COLORS } from '@/constants/theme';
import type { Point } from '@/core/math/geometry';
import { getFraction } from '@/core/math/scalar';
import { formatClock } from '@/core/session/formatClock';
import { getTargetProgress, getTimerSec, getTotal } from '@/core/session/selectors';
import type { SessionPlayer } from '@/core/session/types';

import type { TextStyle } from '../painter/types';
import type { Scene } from '../types';
import { drawPill } from './drawPill';
import {
  getPlayerSlot,
  getTopSlotWidth,
  MAIN_NUMBER_SIZE,
  MAIN_NUMBER_WIDTH,
  TOP_ROW_MARGIN,
} from './layout';

const TOP_ROW_OFFSET = 46;
const TOP_ROW_TEXT_SIZE = 38;
const CENTER_PILL_WIDTH = 190;
const DETAIL_TEXT_SIZE = 44;
const PULSE_DURATION_MS = 160;
export const MIN_SHOWN_COMBO = 3;
export const URGENT_REMAINING_SEC = 10;

export function getTimerText({ session }: Scene): string {
  return formatClock(getTimerSec(session));
}

function drawTopRow(scene: Scene, texts: readonly string[], color?: string): void {
  const { painter, safeArea } = scene;
  const slotWidth = getTopSlotWidth(scene, texts.length);
  texts.forEach((text, index) => {
    if (text === '') return;
    const center = {
      x: safeArea.x + TOP_ROW_MARGIN + slotWidth * (index + 0.5),
      y: safeArea.y + TOP_ROW_OFFSET,
    };
    drawPill(painter, text, center, { size: TOP_ROW_TEXT_SIZE, maxWidth: slotWidth - 6, color });
  });
}

/** The text is empty below `MIN_SHOWN_COMBO`. */
export function getComboText({ translate }: Scene, { combo }: SessionPlayer): string {
  return combo < MIN_SHOWN_COMBO ? '' : translate({ key: 'activity.combo', values: { combo } });
}

/** The score, where the large number is the count, and the combo. A team's total leaves no room for one line. */
function getDetailLines(scene: Scene, player: SessionPlayer): string[] {
  const { definition, settings } = scene.session;
  const { score } = player;
  const showsScore = score > 0 && definition.rankingField === 'count';
  const texts = [
    showsScore ? scene.translate({ key: 'activity.points', values: { score } }) : '',
    getComboText(scene, player),
  ].filter(Boolean);
  return settings.playerMode === 'cooperative' ? texts : [texts.join(' · ')];
}

function drawPlayerTotal(scene: Scene, player: SessionPlayer, { x, y }: Point, style: TextStyle): void {
  const { painter, session } = scene;
  const pulse = 1 - getFraction(session.elapsedMs - player.lastHitMs, 0, PULSE_DURATION_MS);
  const text = String(player[session.definition.rankingField]);
  painter.withTransform({ x, y, scale: 1 + 0.1 * pulse }, () =>
    painter.drawText(text, { x: 0, y: 0 }, { ...style, hasOutline: true }),
  );
  const maxWidth = session.settings.playerMode === 'competitive' ? MAIN_NUMBER_WIDTH : style.maxWidth;
  getDetailLines(scene, player).forEach((line, index) =>
    painter.drawText(
      line,
      { x, y: y + style.size * 0.42 + 30 + DETAIL_TEXT_SIZE * index },
      { size: DETAIL_TEXT_SIZE, maxWidth, color: COLORS.highlight, hasOutline: true },
    ),
  );
}

function drawTotals(scene: Scene): void {
  const { painter, session, safeArea } = scene;
  const { players, stage, definition, settings } = session;
  if (players.length === 1) {
    const size = definition.rankingField === 'count' ? 200 : MAIN_NUMBER_SIZE;
    const center = { x: stage.width / 2, y: Math.max(24, safeArea.y + 104) + size * 0.4 };
    return drawPlayerTotal(scene, players[0], center, { size, maxWidth: stage.width - 60 });
  }
  const isCooperative = settings.playerMode === 'cooperative';
  const [size, centerWidth] = isCooperative
    ? [80, MAIN_NUMBER_WIDTH + 16]
    : [MAIN_NUMBER_SIZE, CENTER_PILL_WIDTH];
  for (const player of players) {
    const { maxWidth, ...center } = getPlayerSlot(scene, player.index, centerWidth);
    drawPlayerTotal(scene, player, center, { size, maxWidth, color: PLAYER_COLORS[player.index] });
  }
  if (!isCooperative) return;
  const center = { x: stage.width / 2, y: safeArea.y + 144 };
  painter.drawText(String(getTotal(session, definition.rankingField)), center, {
    size: MAIN_NUMBER_SIZE,
    maxWidth: MAIN_NUMBER_WIDTH,
    hasOutline: true,
  });
}

export function drawHud(scene: Scene, customTexts: readonly string[] | undefined): void {
  if (customTexts) return drawTopRow(scene, customTexts);
  const { painter, session, safeArea } = scene;
  const { mode, target, playerMode } = session.settings;
  const progressText = `${getTargetProgress(session)}/${target}`;
  // The large totals of a race leave no room beside the timer.
  const isRace = mode === 'count' && playerMode === 'competitive';
  const targetText = mode === 'count' && !isRace ? ` · ${progressText}` : '';
  const isUrgent = mode === 'timed' && getTimerSec(session) <= URGENT_REMAINING_SEC;
  drawTopRow(scene, [getTimerText(scene) + targetText], isUrgent ? COLORS.warning : COLORS.text);
  const progressCenter = { x: session.stage.width / 2, y: safeArea.y + 2.5 * TOP_ROW_OFFSET };
  if (isRace)
    drawPill(painter, progressText, progressCenter, { size: TOP_ROW_TEXT_SIZE, maxWidth: CENTER_PILL_WIDTH });
  if (session.activeTickCount > 0) drawTotals(scene);
}
