import { createRandom } from '@/core/math/random';
import { addBonus, announceHint, playSound, speakMessage } from '@/core/session/feedback';
import { TICK_MS, TICK_SEC } from '@/core/session/timing';
import type { ActivityContext } from '@/core/session/types';

import type { ActivityRules } from '../types';
import { getBoard, getEffectPosition } from './board';
import { createChaser, moveChasers } from './chasers';
import { collectItems, resolveChaserContacts } from './collisions';
import { getChaserStrategies, getDifficulty } from './difficulty';
import { computeDistances, createMaze, getDotTiles, getExits } from './maze';
import { createRunner, DIZZY_DURATION_MS, getActiveRunners, moveRunner, steerRunner } from './runner';
import { createSteeringReader } from './steering';
import type { LevelState, MazeChaseState, Runner } from './types';

export const MAX_LIFE_COUNT = 3;
export const SCENE_DURATION_MS = 1800;

const LEVEL_POINTS = 200;
/** Extra time to learn the steering before the first chaser wakes. */
const FIRST_LEVEL_DELAY_MS = 3000;
const CHASER_SEED_OFFSET = 200;
/** In the first level, a runner that rests for this long gets a hint. */
const COACHING_DELAY_MS = 1200;

/** Returns the part of the state that starts afresh with each level. */
function createLevel(
  { stage, settings, elapsedMs }: ActivityContext,
  level: number,
  lives: readonly Runner['lives'][],
): LevelState {
  const maze = createMaze(level, stage.width > stage.height);
  return {
    level,
    maze,
    levelStartMs: elapsedMs,
    phase: 'playing',
    phaseStartMs: elapsedMs,
    runners: lives.map((playerLives, index) =>
      createRunner(index, maze.starts[index], playerLives, elapsedMs),
    ),
    chasers: getChaserStrategies(level).map((strategy, index) =>
      createChaser(strategy, maze.den, elapsedMs + (level === 1 ? FIRST_LEVEL_DELAY_MS : 0), index),
    ),
    chaserRandom: createRandom(settings.seed + CHASER_SEED_OFFSET + level),
    chaserFreezeEndMs: 0,
  };
}

function coachPlayer({ maze, level, runners }: MazeChaseState, context: ActivityContext): void {
  const [{ tile, lastMoveMs }] = runners;
  if (level > 1 || runners.length > 1 || context.elapsedMs - lastMoveMs < COACHING_DELAY_MS) return;
  const distances = computeDistances(maze, getDotTiles(maze));
  const exit = getExits(tile).find((option) => distances[option.tile.index] < distances[tile.index]);
  // The hint is renewed on every tick, so it disappears as soon as the runner moves.
  if (exit) announceHint(context, { key: `mazeChase.hints.${exit.direction}` }, 2 * TICK_MS);
}

/** A cleared maze gives back one life, which also revives a rival who was out. */
function clearLevel(state: MazeChaseState, context: ActivityContext): void {
  const position = getEffectPosition(getBoard(state.maze, context.stage), state.maze.den);
  for (const runner of getActiveRunners(state.runners))
    addBonus(context, runner.playerIndex, { points: LEVEL_POINTS, position, sound: null });
  for (const lives of new Set(state.runners.map((runner) => runner.lives)))
    lives.count = Math.min(MAX_LIFE_COUNT, lives.count + 1);
  startScene(state, context, 'cleared');
}

function startScene(state: MazeChaseState, context: ActivityContext, phase: 'cleared' | 'lost'): void {
  state.phase = phase;
  state.phaseStartMs = context.elapsedMs;
  playSound(context, phase === 'cleared' ? 'levelUp' : 'groan');
  announceHint(
    context,
    { key: phase === 'cleared' ? 'mazeChase.cleared' : 'mazeChase.gameOver' },
    SCENE_DURATION_MS,
  );
}

function hasSceneEnded(state: MazeChaseState, { elapsedMs }: ActivityContext): boolean {
  return elapsedMs - state.phaseStartMs >= SCENE_DURATION_MS;
}

function advancePlay(state: MazeChaseState, context: ActivityContext): void {
  const { elapsedMs } = context;
  moveChasers(state, elapsedMs);
  for (const runner of getActiveRunners(state.runners)) {
    if (elapsedMs >= Math.max(runner.freezeEndMs, runner.caughtMs + DIZZY_DURATION_MS))
      moveRunner(runner, getDifficulty(state.level).runnerSpeed * TICK_SEC);
    if (runner.direction) runner.lastMoveMs = elapsedMs;
    resolveChaserContacts(state, context, runner);
  }
  collectItems(state, context);
  if (getActiveRunners(state.runners).length === 0) startScene(state, context, 'lost');
  else if (getDotTiles(state.maze).length === 0) clearLevel(state, context);
  else coachPlayer(state, context);
}

export const MAZE_CHASE_RULES: ActivityRules<MazeChaseState> = {
  createState(context) {
    const teamLives = { count: MAX_LIFE_COUNT };
    const lives = context.players.map(() =>
      context.settings.playerMode === 'cooperative' ? teamLives : { ...teamLives },
    );
    return { ...createLevel(context, 1, lives), steeringReaders: context.players.map(createSteeringReader) };
  },

  applyPose(state, _context, { index, pose, body }, captureTimeMs) {
    steerRunner(state.runners[index], state.steeringReaders[index].readDirection(pose, body, captureTimeMs));
  },

  advanceState(state, context) {
    if (state.phase === 'playing') return advancePlay(state, context);
    if (state.phase === 'lost' || !hasSceneEnded(state, context)) return;
    Object.assign(
      state,
      createLevel(
        context,
        state.level + 1,
        state.runners.map(({ lives }) => lives),
      ),
    );
    speakMessage(context, { key: 'mazeChase.level', values: { level: state.level } });
  },

  isFinished: (state, context) => state.phase === 'lost' && hasSceneEnded(state, context),
  getResult: ({ level }) => ({ statistics: { level } }),
};
