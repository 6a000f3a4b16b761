import { MAZE_THEMES, type MazeTheme } from '@/assets/art/mazeChase';
import { BOARD_MARGIN, type Board } from '@/core/activities/mazeChase/board';
import type { Maze } from '@/core/activities/mazeChase/maze';
import type { Rect } from '@/core/math/geometry';
import { hashToFraction } from '@/core/math/random';

import type { Painter } from '../painter/types';

/** Lengths are in tiles. A wall is thinner than its tile, which widens the corridors. */
const WALL_RADIUS = 0.36;
const WALL_EDGE_WIDTH = 0.06;
const WALL_HEIGHT = 0.12;
const FRAME_WIDTH = 0.14;
const SKY_MOTIF_SPACING = 120;

function drawSky(painter: Painter, bounds: Rect, theme: MazeTheme): void {
  const to = { x: bounds.x, y: bounds.y + bounds.height };
  painter.drawRect(bounds, { fill: { type: 'linear', from: bounds, to, colors: theme.sky } });
  let key = 0;
  for (let y = bounds.y; y < to.y; y += SKY_MOTIF_SPACING) {
    for (let x = bounds.x; x < bounds.x + bounds.width; x += SKY_MOTIF_SPACING) {
      const transform = {
        x: x + hashToFraction(key++) * SKY_MOTIF_SPACING * 0.7,
        y: y + hashToFraction(key++) * SKY_MOTIF_SPACING * 0.7,
        rotationDeg: hashToFraction(key++) * 60 - 30,
        scale: 0.25 + 0.3 * hashToFraction(key++),
      };
      painter.withTransform(transform, () =>
        painter.drawPath(theme.motifPath, { fill: theme.wallEdge, opacity: 0.07 }),
      );
    }
  }
}

/** Returns the spans between the centres of each 1x1, 2x1, 1x2 and 2x2 group of wall tiles. */
function getWallSpans({ rows }: Maze): Rect[] {
  const isWall = (x: number, y: number): boolean => rows[y]?.[x] === '#';
  return rows
    .flatMap((row, y) =>
      [...row].flatMap((_, x) =>
        [0, 1].flatMap((width) => [0, 1].map((height) => ({ x, y, width, height }))),
      ),
    )
    .filter(
      ({ x, y, width, height }) =>
        isWall(x, y) && isWall(x + width, y) && isWall(x, y + height) && isWall(x + width, y + height),
    );
}

function drawWalls(painter: Painter, maze: Maze, theme: MazeTheme): void {
  const spans = getWallSpans(maze);
  const drawSpans = (radius: number, offsetY: number, color: string): void => {
    for (const { x, y, width, height } of spans) {
      const rect = {
        x: x - radius,
        y: y - radius + offsetY,
        width: width + 2 * radius,
        height: height + 2 * radius,
      };
      painter.drawRect(rect, color, radius - 0.1);
    }
  };
  drawSpans(WALL_RADIUS, WALL_HEIGHT / 2, theme.wallSide);
  drawSpans(WALL_RADIUS, -WALL_HEIGHT / 2, theme.wallEdge);
  drawSpans(WALL_RADIUS - WALL_EDGE_WIDTH, -WALL_HEIGHT / 2, theme.wall);
  for (const { x, y } of spans.filter(({ width, height }) => width + height === 0)) {
    painter.withTransform(
      { x, y: y - WALL_HEIGHT / 2, scale: 0.0036, rotationDeg: (x + y) % 2 === 0 ? 15 : -15 },
      () => painter.drawPath(theme.motifPath, { fill: theme.wallEdge, opacity: 0.3 }),
    );
  }
}

function drawFloor(painter: Painter, { rows, den }: Maze, theme: MazeTheme): void {
  const margin = 0.5 + BOARD_MARGIN - FRAME_WIDTH / 2;
  const frame = {
    x: -margin,
    y: -margin,
    width: rows[0].length - 1 + 2 * margin,
    height: rows.length - 1 + 2 * margin,
  };
  painter.drawRect(frame, { stroke: theme.wall, strokeWidth: FRAME_WIDTH * 2.6, opacity: 0.25 }, 0.6);
  painter.drawRect(frame, { fill: theme.floor, stroke: theme.wall, strokeWidth: FRAME_WIDTH }, 0.6);
  painter.drawRect(frame, { stroke: theme.wallEdge, strokeWidth: WALL_EDGE_WIDTH }, 0.6);
  painter.drawCircle(den, 0.48, {
    fill: theme.wallSide,
    stroke: theme.wallEdge,
    strokeWidth: 0.05,
    dashLength: 0.15,
    opacity: 0.6,
  });
}

/** Draws everything that stays the same throughout a level, as one cached layer. */
export function drawMaze(painter: Painter, bounds: Rect, maze: Maze, { origin, tileSize }: Board): void {
  const theme = MAZE_THEMES[maze.layoutIndex];
  painter.drawLayer(`maze-${maze.layoutIndex}`, bounds, () => {
    drawSky(painter, bounds, theme);
    painter.withTransform({ ...origin, scale: tileSize }, () => {
      drawFloor(painter, maze, theme);
      drawWalls(painter, maze, theme);
    });
  });
}
