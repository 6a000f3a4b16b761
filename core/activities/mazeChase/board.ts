import type { Point, Rect, Size } from '@/core/math/geometry';

import type { Maze } from './maze';

/** The placement of a maze, in stage units. */
export interface Board {
  /** The centre of the top left tile. */
  origin: Point;
  tileSize: number;
}

/** The parts of the stage that the score, the direction pads and the camera image leave free. */
export const PORTRAIT_AREA: Rect = { x: 10, y: 196, width: 520, height: 604 };
export const LANDSCAPE_AREA: Rect = { x: 205, y: 86, width: 550, height: 446 };
/** In tiles: the outer wall and the space inside it, on each side. */
export const BOARD_MARGIN = 0.3;
/** In stage units below the top row: an effect's text rises, and would otherwise disappear behind the HUD. */
const MIN_EFFECT_OFFSET = 90;

export function getBoard({ rows }: Maze, stage: Size): Board {
  const area = stage.width > stage.height ? LANDSCAPE_AREA : PORTRAIT_AREA;
  const [columnCount, rowCount] = [rows[0].length, rows.length];
  const tileSize = Math.min(
    area.width / (columnCount + 2 * BOARD_MARGIN),
    area.height / (rowCount + 2 * BOARD_MARGIN),
  );
  const origin = {
    x: area.x + (area.width - (columnCount - 1) * tileSize) / 2,
    // Any spare height stays below the maze, where hints appear.
    y: area.y + (0.5 + BOARD_MARGIN) * tileSize,
  };
  return { origin, tileSize };
}

/** Converts a position in tiles to the stage position of a score effect. */
export function getEffectPosition({ origin, tileSize }: Board, { x, y }: Point): Point {
  return { x: origin.x + x * tileSize, y: origin.y + Math.max(MIN_EFFECT_OFFSET, y * tileSize) };
}
