import { EMPTY_HEART_ART, HEART_ART } from '@/assets/art/pickups';
import { COLORS, PLAYER_COLORS } from '@/constants/theme';
import { LANDSCAPE_AREA, PORTRAIT_AREA } from '@/core/activities/mazeChase/board';
import { MAX_LIFE_COUNT } from '@/core/activities/mazeChase/rules';
import type { MazeChaseState, Runner } from '@/core/activities/mazeChase/types';
import type { Point } from '@/core/math/geometry';
import { clamp } from '@/core/math/scalar';

import { getComboText, MIN_SHOWN_COMBO } from '../hud/drawHud';
import { MAIN_NUMBER_SIZE } from '../hud/layout';
import { drawArt } from '../painter/drawArt';
import type { Painter } from '../painter/types';
import type { Scene } from '../types';

const HEART_SIZE = 42;
const TOP_ROW_HEIGHT = 82;

/** Returns the centre and the usable width of the space between a landscape maze and the player's edge of the screen. */
export function getPanel(
  { session, safeArea }: Scene<MazeChaseState>,
  playerIndex: number,
): { x: number; maxWidth: number } {
  const [left, right] =
    playerIndex === 0
      ? [safeArea.x, LANDSCAPE_AREA.x]
      : [session.stage.width - LANDSCAPE_AREA.x, safeArea.x + safeArea.width];
  return { x: (left + right) / 2, maxWidth: right - left - 16 };
}

function drawLives(painter: Painter, lifeCount: number, center: Point): void {
  for (let index = 0; index < MAX_LIFE_COUNT; index++) {
    const x = center.x + (index - (MAX_LIFE_COUNT - 1) / 2) * HEART_SIZE;
    drawArt(painter, index < lifeCount ? HEART_ART : EMPTY_HEART_ART, HEART_SIZE - 2, { x, y: center.y });
  }
}

/** Draws the player's score, lives and combo above a portrait maze, or beside a landscape one. */
export function drawPlayerPanel(scene: Scene<MazeChaseState>, { playerIndex, lives }: Runner): void {
  const { painter, session, safeArea, translate } = scene;
  const player = session.players[playerIndex];
  const { score, combo } = player;
  const comboStyle = { size: 30, color: COLORS.highlight };
  if (session.players.length === 2) {
    const { x, maxWidth } = getPanel(scene, playerIndex);
    painter.drawText(
      String(score),
      { x, y: 150 },
      { size: MAIN_NUMBER_SIZE, maxWidth, color: PLAYER_COLORS[playerIndex], hasOutline: true },
    );
    drawLives(painter, lives.count, { x, y: 232 });
    painter.drawText(getComboText(scene, player), { x, y: 268 }, { ...comboStyle, maxWidth });
    return;
  }
  const top = safeArea.y + TOP_ROW_HEIGHT;
  const y = (top + PORTRAIT_AREA.y) / 2;
  const { width } = session.stage;
  painter.drawText(
    String(score),
    { x: width / 2, y },
    { size: clamp(PORTRAIT_AREA.y - top, 70, MAIN_NUMBER_SIZE), maxWidth: 240, hasOutline: true },
  );
  drawLives(painter, lives.count, { x: 76, y });
  if (combo < MIN_SHOWN_COMBO) return;
  const x = width - 76;
  painter.drawText(String(combo), { x, y: y - 14 }, { ...comboStyle, size: 64, maxWidth: 128 });
  painter.drawText(translate({ key: 'mazeChase.combo' }), { x, y: y + 32 }, comboStyle);
}
