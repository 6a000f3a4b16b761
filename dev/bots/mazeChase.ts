import { getDifficulty } from '@/core/activities/mazeChase/difficulty';
import {
  computeDistances,
  getExits,
  getDotTiles,
  OPPOSITE_DIRECTIONS,
  type Direction,
  type Tile,
} from '@/core/activities/mazeChase/maze';
import { getNextTile } from '@/core/activities/mazeChase/mover';
import { isJunction } from '@/core/activities/mazeChase/runner';
import { STEERING_POSTURES } from '@/core/activities/mazeChase/steeringPostures';
import type { MazeChaseState, Runner } from '@/core/activities/mazeChase/types';
import { STANDING_POSTURE } from '@/core/animation/posture';

import type { Bot, SkilledPlayer } from '../simulation/types';

const DECISION_INTERVAL_MS = 120;
const SAFETY_DURATION_MS = 700;
const SEARCH_DEPTH = 14;
const DISCOUNT_PER_TILE = 0.88;
/** Values are in dots. */
const DANGER_COST = 40;
const REVERSAL_COST = 3;
const DOT_DISTANCE_COST = 0.05;
/** In tiles. */
const SAFETY_DISTANCE = 1;
const MAX_DANGER_DEPTH = 5;
/** A turn that is shown earlier after a junction would be taken as a late turn into it. */
const MIN_JUNCTION_CLEARANCE = 0.25;

interface Route {
  value: number;
  /** The direction to take at the first junction. */
  turn: Direction | null;
}

/** Returns whether a chaser could be near `tile`, and dangerous, `delayMs` from now. */
function createDangerTest(
  state: MazeChaseState,
  elapsedMs: number,
): (tile: Tile, delayMs: number) => boolean {
  const { chaserSpeed } = getDifficulty(state.level);
  const threats = state.chasers.map((chaser) => ({
    chaser,
    distances: computeDistances(state.maze, [getNextTile(chaser)]),
    rearDistances: computeDistances(state.maze, [chaser.tile]),
    startMs: Math.max(elapsedMs, chaser.releaseMs, state.chaserFreezeEndMs),
  }));
  return (tile, delayMs) =>
    threats.some(({ chaser, distances, rearDistances, startMs }) => {
      const timeMs = elapsedMs + delayMs;
      if (timeMs + SAFETY_DURATION_MS < Math.max(startMs, chaser.frightEndMs)) return false;
      const travel = (chaserSpeed * Math.max(0, timeMs - startMs)) / 1000;
      const isBehind = rearDistances[tile.index] < distances[tile.index];
      if (isBehind) return tile === chaser.tile && chaser.progress + travel < SAFETY_DISTANCE;
      const distance = distances[tile.index] + (chaser.direction ? 1 - chaser.progress : 0);
      return distance < travel + SAFETY_DISTANCE;
    });
}

function chooseDirection(state: MazeChaseState, runner: Runner, elapsedMs: number): Direction | null {
  const isDangerous = createDangerTest(state, elapsedMs);
  const dotDistances = computeDistances(state.maze, getDotTiles(state.maze));
  const msPerTile = 1000 / getDifficulty(state.level).runnerSpeed;

  function findRoute(tile: Tile, heading: Direction | null, path: readonly Tile[], delayMs: number): Route {
    if (path.length < MAX_DANGER_DEPTH && delayMs > 0 && isDangerous(tile, delayMs))
      return { value: -DANGER_COST, turn: null };
    const hasEaten = path.some(({ item }) => item === 'dot');
    const distanceCost = hasEaten ? 0 : DOT_DISTANCE_COST * dotDistances[tile.index];
    const reward = tile.item && !path.includes(tile) ? 1 : -distanceCost;
    if (path.length === SEARCH_DEPTH) return { value: reward, turn: null };
    let best: Route = { value: -Infinity, turn: null };
    for (const exit of getExits(tile)) {
      if (OPPOSITE_DIRECTIONS[exit.direction] === heading) continue;
      const route = findRoute(exit.tile, exit.direction, [...path, tile], delayMs + msPerTile);
      const value = reward + DISCOUNT_PER_TILE * route.value;
      if (value > best.value)
        best = { value, turn: isJunction(tile) || !heading ? exit.direction : route.turn };
    }
    return best;
  }

  if (!runner.direction) return findRoute(runner.tile, null, [], 0).turn;
  const reverseDirection = OPPOSITE_DIRECTIONS[runner.direction];
  const forward = findRoute(getNextTile(runner), runner.direction, [], (1 - runner.progress) * msPerTile);
  const backward = findRoute(runner.tile, reverseDirection, [], (1 + runner.progress) * msPerTile);
  return backward.value - REVERSAL_COST > forward.value ? reverseDirection : forward.turn;
}

function createBot(): Bot<MazeChaseState> {
  let direction: Direction | null = null;
  let decisionMs = -Infinity;
  return ({ session: { state, elapsedMs }, player }) => {
    if (state.phase !== 'playing') return STANDING_POSTURE;
    const runner = state.runners[player.index];
    const isLeavingJunction =
      runner.direction !== null &&
      runner.hasPassedStraight &&
      isJunction(runner.tile) &&
      runner.progress < MIN_JUNCTION_CLEARANCE;
    if (!isLeavingJunction && elapsedMs - decisionMs >= DECISION_INTERVAL_MS) {
      direction = chooseDirection(state, runner, elapsedMs);
      decisionMs = elapsedMs;
    }
    return direction ? STEERING_POSTURES[direction] : STANDING_POSTURE;
  };
}

export const MAZE_CHASE_PLAYER: SkilledPlayer<MazeChaseState> = {
  createBot,
  hasWon: (record) => record.statistics.level >= 2,
};
