import type { Point } from '@/core/math/geometry';

import { MAZE_LAYOUTS } from './mazeLayouts';

export const DIRECTIONS = ['left', 'up', 'down', 'right'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const DIRECTION_VECTORS: Record<Direction, Point> = {
  left: { x: -1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
  right: { x: 1, y: 0 },
};
export const OPPOSITE_DIRECTIONS: Record<Direction, Direction> = {
  left: 'right',
  up: 'down',
  down: 'up',
  right: 'left',
};

export type PowerUpKind = 'star' | 'freeze' | 'magnet';
type ItemKind = 'dot' | PowerUpKind;

const ITEM_SYMBOLS: Partial<Record<string, ItemKind>> = { '.': 'dot', o: 'star', f: 'freeze', m: 'magnet' };

/** A corridor tile; `x` is its column and `y` its row. */
export interface Tile extends Point {
  index: number;
  exits: Partial<Record<Direction, Tile>>;
  item: ItemKind | null;
  /** Who collected the item, and when. */
  pickup?: { playerIndex: number; timeMs: number };
}

export interface Maze {
  layoutIndex: number;
  /** The layout as it lies on the screen. */
  rows: readonly string[];
  tiles: Tile[];
  /** By player index. */
  starts: Tile[];
  den: Tile;
}

function transposeRows(rows: readonly string[]): string[] {
  return [...rows[0]].map((_, columnIndex) => rows.map((row) => row[columnIndex]).join(''));
}

/** The account holder starts at the bottom in portrait, and on the left in landscape. */
export function createMaze(level: number, isLandscape: boolean): Maze {
  const layoutIndex = (level - 1) % MAZE_LAYOUTS.length;
  const rows = isLandscape ? transposeRows(MAZE_LAYOUTS[layoutIndex]) : MAZE_LAYOUTS[layoutIndex];
  const tiles: Tile[] = [];
  const grid = rows.map((row, y) =>
    [...row].map((symbol, x) => {
      if (symbol === '#') return undefined;
      tiles.push({ index: tiles.length, x, y, exits: {}, item: ITEM_SYMBOLS[symbol] ?? null });
      return tiles.at(-1);
    }),
  );
  for (const tile of tiles) {
    for (const direction of DIRECTIONS) {
      const { x, y } = DIRECTION_VECTORS[direction];
      tile.exits[direction] = grid[tile.y + y]?.[tile.x + x];
    }
  }
  const findTiles = (symbol: string): Tile[] => tiles.filter(({ x, y }) => rows[y][x] === symbol);
  const starts = findTiles('S');
  return {
    layoutIndex,
    rows,
    tiles,
    starts: isLandscape ? starts : starts.reverse(),
    den: findTiles('C')[0],
  };
}

export function getExits(tile: Tile): { direction: Direction; tile: Tile }[] {
  const exits = [];
  for (const direction of DIRECTIONS) {
    const neighbor = tile.exits[direction];
    if (neighbor) exits.push({ direction, tile: neighbor });
  }
  return exits;
}

/** Returns the number of steps from each tile to the nearest of `sources`, by tile index. */
export function computeDistances(maze: Maze, sources: readonly Tile[]): number[] {
  const distances = maze.tiles.map(() => Infinity);
  const queue = [...sources];
  for (const source of sources) distances[source.index] = 0;
  for (let queueIndex = 0; queueIndex < queue.length; queueIndex++) {
    const tile = queue[queueIndex];
    for (const direction of DIRECTIONS) {
      const neighbor = tile.exits[direction];
      if (!neighbor || distances[neighbor.index] !== Infinity) continue;
      distances[neighbor.index] = distances[tile.index] + 1;
      queue.push(neighbor);
    }
  }
  return distances;
}

export function getDotTiles(maze: Maze): Tile[] {
  return maze.tiles.filter(({ item }) => item === 'dot');
}
