import { describe, expect, it } from 'vitest';

import { createAnimation } from '@/core/animation/animation';
import type { PlayerMode } from '@/core/schemas/session';
import { createSession } from '@/core/session/createSession';
import { createSettings } from '@/core/session/createSettings';
import { replayFrames } from '@/core/session/replayFrames';
import { TICK_MS } from '@/core/session/timing';
import { changePoses, createAnimationFrames, reflectPose } from '@/dev/testing/detectorRuns';
import { createFrames, createPose } from '@/dev/testing/syntheticMotion';

import { chooseChaserDirection, createChaser } from './chasers';
import { getChaserStrategies, getDifficulty } from './difficulty';
import { getDotTiles, type Direction, type PowerUpKind } from './maze';
import { createMover, getMoverPosition } from './mover';
import { MAX_LIFE_COUNT, MAZE_CHASE_RULES, SCENE_DURATION_MS } from './rules';
import { DIZZY_DURATION_MS, steerRunner } from './runner';
import { STEERING_POSTURES } from './steeringPostures';
import type { Chaser, MazeChaseState } from './types';

/** The first maze has corridors at 0, 3 and 6 on both axes. A solo runner starts at (3, 6), at 2 tiles a second. */
function createGame(playerMode: PlayerMode = 'solo') {
  const session = createSession(createSettings('maze-chase', { playerMode }), MAZE_CHASE_RULES);
  const { state } = session;
  const [runner] = state.runners;

  function advanceTime(durationMs: number) {
    for (let tickIndex = 0; tickIndex < Math.round(durationMs / TICK_MS); tickIndex++) {
      session.elapsedMs += TICK_MS;
      MAZE_CHASE_RULES.advanceState?.(state, session);
    }
  }

  return {
    session,
    state,
    runner,
    advanceTime,
    getTile: (x: number, y: number) => state.maze.tiles.find((tile) => tile.x === x && tile.y === y)!,
    showDirection(direction: Direction, followingMs: number) {
      steerRunner(runner, direction);
      steerRunner(runner, null);
      advanceTime(followingMs);
    },
    collectPowerUp(kind: PowerUpKind) {
      runner.tile.item = kind;
      advanceTime(2 * TICK_MS);
    },
    touchChaser() {
      Object.assign(state.chasers[0], createMover(runner.tile), { releaseMs: 0 });
      advanceTime(TICK_MS);
    },
  };
}

describe('movement', () => {
  it('runs to the wall and eats the dots on the way', () => {
    const { session, runner, showDirection } = createGame();
    showDirection('left', 3000);
    expect(getMoverPosition(runner)).toEqual({ x: 0, y: 6 });
    expect(session.players[0]).toMatchObject({ count: 3, score: 30, combo: 3 });
  });

  it('buffers an early turn until the next junction', () => {
    const { runner, showDirection } = createGame();
    showDirection('up', 500);
    showDirection('left', 3500);
    expect(getMoverPosition(runner)).toEqual({ x: 0, y: 3 });
  });

  it.each([
    [200, 3],
    [500, 0],
  ])('takes a turn that is shown %i ms after a junction in row %i', (delayMs, expectedY) => {
    const { runner, showDirection } = createGame();
    showDirection('up', 1500 + delayMs);
    showDirection('right', 3000);
    expect(getMoverPosition(runner)).toEqual({ x: 6, y: expectedY });
  });

  it('reverses at once', () => {
    const { runner, showDirection } = createGame();
    showDirection('up', 750);
    showDirection('down', 100);
    expect(getMoverPosition(runner).y).toBeCloseTo(4.7);
  });

  it("moves to the screen's left when the player leans to their own left", () => {
    const frames = createAnimationFrames(createAnimation(2000, { 0: {}, 700: STEERING_POSTURES.left }));
    const session = replayFrames(createSettings('maze-chase'), changePoses(frames, reflectPose));
    expect(getMoverPosition((session.state as MazeChaseState).runners[0])).toEqual({ x: 0, y: 6 });
  });
});

describe('chasers', () => {
  it.each<[Partial<Chaser>, Direction[]]>([
    [{ strategy: 'hunter' }, ['left']],
    [{ strategy: 'ambusher' }, ['down', 'left']],
    [{ strategy: 'guard' }, ['right']],
    [{ strategy: 'wanderer' }, ['down', 'left', 'right']],
    [{ strategy: 'hunter', frightEndMs: 1000 }, ['down', 'right']],
  ])('%o chooses among %j and never reverses', (overrides, expectedDirections) => {
    // The chaser is at (3, 3), the last dot at (6, 3), and the runner heads for the corner at (0, 6).
    const { state, runner, getTile } = createGame();
    for (const tile of state.maze.tiles) tile.item = tile === getTile(6, 3) ? 'dot' : null;
    Object.assign(runner, { tile: getTile(0, 2), direction: 'down' });
    const chaser: Chaser = {
      ...createChaser('hunter', state.maze.den, 0, 0),
      direction: 'down',
      ...overrides,
    };
    const directions = Array.from({ length: 50 }, () => chooseChaserDirection(state, chaser, 0));
    expect([...new Set(directions)].sort()).toEqual(expectedDirections);
  });

  it('grow in number and speed, but stay slower than the runner', () => {
    expect([1, 2, 3, 5, 20].map((level) => getChaserStrategies(level).length)).toEqual([1, 2, 3, 4, 4]);
    expect(getDifficulty(5).chaserSpeed).toBeGreaterThan(getDifficulty(1).chaserSpeed);
    expect(getDifficulty(100).chaserSpeed).toBeLessThan(getDifficulty(100).runnerSpeed);
  });

  it('take one life and the combo, stop the runner briefly and return to the den', () => {
    const { session, state, runner, showDirection, touchChaser, advanceTime } = createGame();
    showDirection('left', 2000);
    touchChaser();
    showDirection('up', DIZZY_DURATION_MS - 100);
    expect(runner.lives.count).toBe(MAX_LIFE_COUNT - 1);
    expect(session.players[0]).toMatchObject({ score: 30, combo: 0, missCount: 1 });
    expect(getMoverPosition(state.chasers[0])).toEqual({ x: 3, y: 3 });
    expect(getMoverPosition(runner)).toEqual({ x: 0, y: 6 });
    advanceTime(300);
    expect(runner.direction).toBe('up');
  });

  it('end the game of a motionless player with a score of 0', () => {
    const frames = createFrames(120_000, () => [createPose()], { poseRateHz: 10, noise: 0.002 });
    const session = replayFrames(createSettings('maze-chase', { mode: 'free', target: 0 }), frames);
    expect(session.phase).toBe('finished');
    expect(session.players[0]).toMatchObject({ count: 0, score: 0, missCount: MAX_LIFE_COUNT });
  });
});

describe('power-ups', () => {
  it.each<[PowerUpKind, number]>([
    ['star', 130],
    ['freeze', 30],
  ])('%s makes a chaser harmless until it expires', (kind, expectedScore) => {
    const { session, runner, collectPowerUp, touchChaser } = createGame();
    collectPowerUp(kind);
    touchChaser();
    expect(runner.lives.count).toBe(MAX_LIFE_COUNT);
    expect(session.players[0].score).toBe(expectedScore);
    session.elapsedMs += getDifficulty(1).powerUpDurationMs;
    touchChaser();
    expect(runner.lives.count).toBe(MAX_LIFE_COUNT - 1);
  });

  it.each<[PlayerMode, number[]]>([
    ['solo', [6]],
    ['cooperative', [6, 6]],
    ['competitive', [6, 0]],
  ])('a magnet in %s mode collects %j dots within two tiles', (playerMode, expectedCounts) => {
    const { session, collectPowerUp } = createGame(playerMode);
    collectPowerUp('magnet');
    expect(session.players.map(({ count }) => count)).toEqual(expectedCounts);
  });
});

it('rewards a cleared maze with points and a life, and starts the next level', () => {
  const { session, state, touchChaser, showDirection, getTile } = createGame();
  touchChaser();
  for (const tile of getDotTiles(state.maze)) if (tile !== getTile(2, 6)) tile.item = null;
  showDirection('left', DIZZY_DURATION_MS + 500 + SCENE_DURATION_MS);
  expect(session.players[0]).toMatchObject({ count: 1, score: 210 });
  expect([state.phase, state.maze.layoutIndex, state.runners[0].lives.count]).toEqual([
    'playing',
    1,
    MAX_LIFE_COUNT,
  ]);
  expect(MAZE_CHASE_RULES.getResult?.(state, session)).toEqual({ statistics: { level: 2 } });
});

describe('two players', () => {
  it.each<[PlayerMode, number[], string]>([
    ['cooperative', [0, 0], 'lost'],
    ['competitive', [0, MAX_LIFE_COUNT], 'playing'],
  ])(
    'in %s mode have %j lives after three catches of the host',
    (playerMode, expectedLifeCounts, expectedPhase) => {
      const { state, touchChaser } = createGame(playerMode);
      for (let index = 0; index < MAX_LIFE_COUNT; index++) touchChaser();
      expect(state.runners.map(({ lives }) => lives.count)).toEqual(expectedLifeCounts);
      expect(state.phase).toBe(expectedPhase);
    },
  );

  it.each<[PlayerMode, number]>([
    ['cooperative', 2],
    ['competitive', 0],
  ])("in %s mode the guest eats %i dots during the host's freeze", (playerMode, expectedCount) => {
    const { session, state, collectPowerUp, advanceTime } = createGame(playerMode);
    collectPowerUp('freeze');
    steerRunner(state.runners[1], 'up');
    advanceTime(1000);
    expect(session.players[1].count).toBe(expectedCount);
  });

  it('both score a dot that they reach in the same tick', () => {
    const { session, state, getTile, advanceTime } = createGame('competitive');
    for (const runner of state.runners) runner.tile = getTile(3, 0);
    advanceTime(100);
    expect(session.players.map(({ count }) => count)).toEqual([1, 1]);
  });
});
