import { OPPOSITE_DIRECTIONS, type Direction, type Tile } from './maze';
import { advanceMover, createMover, reverseMover } from './mover';
import type { Runner } from './types';

export const DIZZY_DURATION_MS = 900;

/** In tiles: a turn that arrives this far past a junction is still taken, which absorbs the camera's latency. */
const LATE_TURN_DISTANCE = 0.6;

export function createRunner(
  playerIndex: number,
  tile: Tile,
  lives: Runner['lives'],
  elapsedMs: number,
): Runner {
  return {
    ...createMover(tile),
    playerIndex,
    lives,
    heldDirection: null,
    bufferedDirection: null,
    hasPassedStraight: false,
    lastMoveMs: elapsedMs,
    caughtMs: -Infinity,
    magnetEndMs: 0,
    freezeEndMs: 0,
  };
}

/** A corner counts as a junction: it is any tile but a straight piece of corridor. */
export function isJunction({ exits }: Tile): boolean {
  return Boolean(exits.left ?? exits.right) && Boolean(exits.up ?? exits.down);
}

export function steerRunner(runner: Runner, direction: Direction | null): void {
  runner.heldDirection = direction;
  if (direction) runner.bufferedDirection = direction;
}

function chooseDirection(runner: Runner): Direction | null {
  const { tile, direction, bufferedDirection } = runner;
  const chosenDirection =
    [bufferedDirection, direction].find((option) => option && tile.exits[option]) ?? null;
  if (isJunction(tile) || chosenDirection === bufferedDirection) runner.bufferedDirection = null;
  runner.hasPassedStraight = chosenDirection === direction;
  return chosenDirection;
}

/** Moves the runner `distance` tiles. It runs until it meets a wall, and reverses at once. */
export function moveRunner(runner: Runner, distance: number): void {
  const { tile, direction, bufferedDirection } = runner;
  if (direction && bufferedDirection && bufferedDirection !== direction) {
    const isLateTurn =
      runner.hasPassedStraight && runner.progress <= LATE_TURN_DISTANCE && tile.exits[bufferedDirection];
    if (isLateTurn || bufferedDirection === OPPOSITE_DIRECTIONS[direction]) {
      reverseMover(runner);
      runner.hasPassedStraight = false;
    }
  }
  advanceMover(runner, distance, () => chooseDirection(runner));
}

export function getActiveRunners(runners: readonly Runner[]): Runner[] {
  return runners.filter(({ lives }) => lives.count > 0);
}
