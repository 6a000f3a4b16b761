import type { Point } from '@/core/math/geometry';

import { DIRECTION_VECTORS, OPPOSITE_DIRECTIONS, type Direction, type Tile } from './maze';

/** Something that is `progress` of the way from `tile` to its neighbour in `direction`. */
export interface Mover {
  tile: Tile;
  /** Null at rest, when `progress` is 0. */
  direction: Direction | null;
  progress: number;
}

export function createMover(tile: Tile): Mover {
  return { tile, direction: null, progress: 0 };
}

export function getNextTile({ tile, direction }: Mover): Tile {
  return (direction && tile.exits[direction]) ?? tile;
}

/** In tiles. */
export function getMoverPosition({ tile, direction, progress }: Mover): Point {
  const { x, y } = DIRECTION_VECTORS[direction ?? 'down'];
  return { x: tile.x + x * progress, y: tile.y + y * progress };
}

export function reverseMover(mover: Mover): void {
  if (!mover.direction) return;
  mover.tile = getNextTile(mover);
  mover.direction = OPPOSITE_DIRECTIONS[mover.direction];
  mover.progress = 1 - mover.progress;
}

/** Moves by `distance`, which is under one tile. `chooseDirection` returns an exit of `mover.tile`, or null. */
export function advanceMover(mover: Mover, distance: number, chooseDirection: () => Direction | null): void {
  mover.direction ??= chooseDirection();
  if (!mover.direction) return;
  mover.progress += distance;
  if (mover.progress < 1) return;
  mover.tile = getNextTile(mover);
  mover.direction = chooseDirection();
  mover.progress = mover.direction ? mover.progress - 1 : 0;
}
