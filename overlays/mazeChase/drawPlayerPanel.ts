import { EMPTY_HEART_ART, HEART_ART } from '@/assets/art/pickups';
import { COLORS, PLAYER_COLORS } from '@/constants/theme';
import { LANDSCAPE_AREA, PORTRAIT_AREA } from '@/core/activities/mazeChase/board';
import { MAX_LIFE_COUNT } from '@/core/activities/mazeChase/rules';
import type { MazeChaseState, Runner } from '@/core/activities/mazeChase/types';
import type { Point } from '@/core/math/geometry';
import { clamp } from '@/core/math/scalar';

import { MIN_SHOWN_COMBO } from '../hud/drawHud';
import { drawArt } from '../painter/drawArt';
import type { Painter } from '../painter/types';
import type { Scene } from '../types';

const HEART_SIZE = 42;
const PANEL_WIDTH = LANDSCAPE_AREA.x;
const TOP_ROW_HEIGHT = 82;

/** Returns the centre of the space between a landscape maze and the player's edge of the screen. */
export function getPanelX({ session, safeArea }: Scene<MazeChaseState>, playerIndex: number): number {
  return playerIndex === 0
    ? (safeArea.x + PANEL_WIDTH) / 2
    : (safeArea.x + safeArea.width + session.stage.width - PANEL_WIDTH) / 2;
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
  const { score, combo } = session.players[playerIndex];
  const comboText = combo >= MIN_SHOWN_COMBO ? translate({ key: 'activity.combo', values: { combo } }) : '';
  const comboStyle = { size: 34, color: COLORS.highlight };
  if (session.players.length === 2) {
    const x = getPanelX(scene, playerIndex);
    painter.drawText(
      String(score),
      { x, y: 120 },
      { size: 84, maxWidth: PANEL_WIDTH - 16, color: PLAYER_COLORS[playerIndex], hasOutline: true },
    );
    drawLives(painter, lives.count, { x, y: 176 });
    painter.drawText(comboText, { x, y: 210 }, { ...comboStyle, size: 26 });
    return;
  }
  const top = safeArea.y + TOP_ROW_HEIGHT;
  const y = (top + PORTRAIT_AREA.y) / 2;
  const { width } = session.stage;
  painter.drawText(
    String(score),
    { x: width / 2, y },
    { size: clamp(PORTRAIT_AREA.y - top, 70, 140), maxWidth: 240, hasOutline: true },
  );
  drawLives(painter, lives.count, { x: 76, y });
  painter.drawText(comboText, { x: width - 76, y }, { ...comboStyle, maxWidth: 128 });
}
