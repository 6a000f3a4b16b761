import { COLORS } from '@/constants/theme';
import { PORTRAIT_AREA } from '@/core/activities/mazeChase/board';
import { DIRECTION_VECTORS, DIRECTIONS, type Direction } from '@/core/activities/mazeChase/maze';
import { STEERING_POSTURES } from '@/core/activities/mazeChase/steeringPostures';
import type { MazeChaseState, Runner } from '@/core/activities/mazeChase/types';
import { projectPosture } from '@/core/animation/projectPosture';

import { drawFigure } from '../guides/drawFigure';
import { getCursorColor } from '../guides/drawLimbCursors';
import { PILL_STYLE } from '../hud/drawPill';
import { RIVAL_BAR_HEIGHT } from '../hud/drawRivalBar';
import type { Painter, Transform } from '../painter/types';
import type { Scene } from '../types';
import { drawArrow } from './drawArrow';
import { getPanel } from './drawPlayerPanel';

const KEY_RECT = { x: -42, y: -62, width: 84, height: 124 };
const KEY_SPACING = 91;
const MARGIN = 18;
const MAZE_BOTTOM_Y = PORTRAIT_AREA.y + PORTRAIT_AREA.height;
const PANEL_ROW = { centerY: 330, maxScale: 0.7 };

/** Draws the pose that steers in `direction` above its arrow, centred on the origin. */
function drawKey(painter: Painter, direction: Direction, activeColor: string | null): void {
  painter.drawRect(
    KEY_RECT,
    activeColor ? { fill: activeColor, stroke: COLORS.text, strokeWidth: 4 } : PILL_STYLE,
    20,
  );
  painter.drawLayer(`maze-key-${direction}-${activeColor !== null}`, KEY_RECT, () => {
    const bodyHeight = 60;
    const pose = projectPosture(STEERING_POSTURES[direction], {
      x: -4 * DIRECTION_VECTORS[direction].x,
      floorY: 16,
      bodyHeight,
    });
    drawFigure(painter, pose, bodyHeight, activeColor ? COLORS.textInverse : COLORS.text);
    drawArrow(painter, direction, { x: 0, y: 38 }, 42, COLORS.text);
  });
}

/** One player gets a row beside the camera image, and two players each get one beside the maze. */
function getKeyPlacement(scene: Scene<MazeChaseState>, playerIndex: number, direction: Direction): Transform {
  const { session, safeArea } = scene;
  const keyIndex = DIRECTIONS.indexOf(direction);
  if (session.players.length === 2) {
    const { x, maxWidth } = getPanel(scene, playerIndex);
    const scale = Math.min(PANEL_ROW.maxScale, maxWidth / (DIRECTIONS.length * KEY_SPACING));
    const offsetX = (keyIndex - (DIRECTIONS.length - 1) / 2) * KEY_SPACING * scale;
    return { x: x + offsetX, y: PANEL_ROW.centerY, scale };
  }
  const bottom =
    safeArea.y + safeArea.height - MARGIN - (session.settings.rivalTimeline ? RIVAL_BAR_HEIGHT + 4 : 0);
  const scale = Math.max(0.5, Math.min(1, (bottom - MAZE_BOTTOM_Y) / KEY_RECT.height));
  const x = MARGIN + KEY_RECT.width / 2 + keyIndex * KEY_SPACING;
  return { x, y: bottom - (scale * KEY_RECT.height) / 2, scale };
}

/** Shows the four steering poses, and lights the one that the tracker reads. */
export function drawDirectionPad(scene: Scene<MazeChaseState>, { playerIndex, heldDirection }: Runner): void {
  const { painter, session } = scene;
  for (const direction of DIRECTIONS) {
    const isActive = direction === heldDirection && session.players[playerIndex].pose !== null;
    painter.withTransform(getKeyPlacement(scene, playerIndex, direction), () =>
      drawKey(painter, direction, isActive ? getCursorColor(session, playerIndex) : null),
    );
  }
}
