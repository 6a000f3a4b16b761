import { TICK_SEC } from '@/core/session/timing';

import { getDifficulty } from './difficulty';
import {
  computeDistances,
  getDotTiles,
  getExits,
  OPPOSITE_DIRECTIONS,
  type Direction,
  type Tile,
} from './maze';
import { advanceMover, createMover, getNextTile } from './mover';
import { getActiveRunners } from './runner';
import type { Chaser, ChaserStrategy, MazeChaseState, Runner } from './types';

const RELEASE_DELAY_MS = 3500;
const RELEASE_INTERVAL_MS = 3000;
const AMBUSH_TILE_COUNT = 4;
const FRIGHTENED_SPEED_FACTOR = 0.7;
/** Every chaser wanders for the last part of each cycle, which gives the player a rest interval. */
const CYCLE_DURATION_MS = 16_000;
const CHASE_DURATION_MS = 12_000;

/** `queueIndex` is the number of chasers that leave the den before this one. */
export function createChaser(
  strategy: ChaserStrategy,
  den: Tile,
  elapsedMs: number,
  queueIndex: number,
): Chaser {
  const releaseMs = elapsedMs + RELEASE_DELAY_MS + queueIndex * RELEASE_INTERVAL_MS;
  return { ...createMover(den), strategy, releaseMs, frightEndMs: 0 };
}

function getAmbushTile({ tile, direction }: Runner): Tile {
  let ambushTile = tile;
  for (let step = 0; step < AMBUSH_TILE_COUNT; step++)
    ambushTile = getNextTile({ tile: ambushTile, direction, progress: 0 });
  return ambushTile;
}

/** A chaser heads for the nearest of its targets, and turns at random when it has none. */
const TARGET_SELECTORS: Record<ChaserStrategy, (state: MazeChaseState) => Tile[]> = {
  hunter: ({ runners }) => getActiveRunners(runners).map(getNextTile),
  ambusher: ({ runners }) => getActiveRunners(runners).map(getAmbushTile),
  guard: ({ maze }) => getDotTiles(maze),
  wanderer: () => [],
};

export function chooseChaserDirection(state: MazeChaseState, chaser: Chaser, elapsedMs: number): Direction {
  // A chaser never turns round, so the corridor behind it is always safe.
  const exits = getExits(chaser.tile).filter(
    ({ direction }) => OPPOSITE_DIRECTIONS[direction] !== chaser.direction,
  );
  if (exits.length === 1) return exits[0].direction;
  const isFrightened = elapsedMs < chaser.frightEndMs;
  const isChasing = (elapsedMs - state.levelStartMs) % CYCLE_DURATION_MS < CHASE_DURATION_MS;
  const strategy = isFrightened ? 'hunter' : isChasing ? chaser.strategy : 'wanderer';
  const distances = computeDistances(state.maze, TARGET_SELECTORS[strategy](state));
  const costs = exits.map(({ tile }) => distances[tile.index] * (isFrightened ? -1 : 1));
  return state.chaserRandom.pickItem(exits.filter((_, index) => costs[index] === Math.min(...costs)))
    .direction;
}

export function moveChasers(state: MazeChaseState, elapsedMs: number): void {
  if (elapsedMs < state.chaserFreezeEndMs) return;
  const { chaserSpeed } = getDifficulty(state.level);
  for (const chaser of state.chasers) {
    if (elapsedMs < chaser.releaseMs) continue;
    const speed = chaserSpeed * (elapsedMs < chaser.frightEndMs ? FRIGHTENED_SPEED_FACTOR : 1);
    advanceMover(chaser, speed * TICK_SEC, () => chooseChaserDirection(state, chaser, elapsedMs));
  }
}
