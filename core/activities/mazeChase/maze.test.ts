import { describe, expect, it } from 'vitest';

import { STAGE_SIZES } from '@/core/session/stage';

import { getBoard } from './board';
import { computeDistances, createMaze, getDotTiles, getExits } from './maze';
import { MAZE_LAYOUTS } from './mazeLayouts';
import { isJunction } from './runner';

/** In stage units. */
const MIN_TILE_SIZE = 44;

it('has at least five different mazes, which repeat in order', () => {
  expect(new Set(MAZE_LAYOUTS.map((rows) => rows.join())).size).toBeGreaterThanOrEqual(5);
  expect(createMaze(MAZE_LAYOUTS.length + 2, false).rows).toEqual(MAZE_LAYOUTS[1]);
});

describe.each(MAZE_LAYOUTS.map((_, index) => index + 1))('maze %i', (level) => {
  describe.each(['portrait', 'landscape'] as const)('in %s', (orientation) => {
    const maze = createMaze(level, orientation === 'landscape');

    it('has every dot and power-up reachable from both starts and from the den', () => {
      expect(maze.starts).toHaveLength(2);
      expect(getDotTiles(maze)).toHaveLength(maze.rows.join('').match(/\./g)!.length);
      for (const source of [...maze.starts, maze.den])
        expect(computeDistances(maze, [source])).not.toContain(Infinity);
    });

    it('has no dead end and no adjacent junctions', () => {
      for (const tile of maze.tiles) {
        const exits = getExits(tile);
        expect(exits.length).toBeGreaterThanOrEqual(2);
        expect(isJunction(tile) && exits.some((exit) => isJunction(exit.tile))).toBe(false);
      }
    });

    it('is symmetric under a half turn, so both starts are equal', () => {
      expect(maze.rows.map((row) => [...row].reverse().join('')).reverse()).toEqual(maze.rows);
    });

    it('fits the stage with legible tiles', () => {
      const stage = STAGE_SIZES[orientation];
      const { origin, tileSize } = getBoard(maze, stage);
      expect(tileSize).toBeGreaterThanOrEqual(MIN_TILE_SIZE);
      expect(Math.min(origin.x, origin.y)).toBeGreaterThan(tileSize / 2);
      expect(origin.x + (maze.rows[0].length - 0.5) * tileSize).toBeLessThan(stage.width);
      expect(origin.y + (maze.rows.length - 0.5) * tileSize).toBeLessThan(stage.height);
    });
  });
});
