import { createRandom } from '@/core/math/random';
import {
  addBonus,
  addHit,
  addMiss,
  announceHint,
  getComboMultiplier,
  speakMessage,
} from '@/core/session/feedback';
import type { ActivityContext } from '@/core/session/types';

import { announceLevel } from '../announceLevel';
import type { ActivityRules } from '../types';
import {
  type Course,
  createCourse,
  extendCourse,
  getLevel,
  LANE_COUNT,
  type Obstacle,
  type ObstacleRow,
} from './course';
import { getNextMove } from './nextMove';
import { advanceRunner, createRunner, JUMP_DURATION_MS, type Runner, steerRunner } from './runner';

export interface HurdleRunState {
  course: Course;
  runner: Runner;
  level: number;
  coinCount: number;
  lastCoinMs: number;
  announcedRowIndex: number;
}

const ROW_POINTS = 20;
const COIN_POINTS = 5;
const ROWS_PER_MULTIPLIER = 3;
/** A crash waits this long for a movement that the camera has not delivered yet. */
const CRASH_DELAY_MS = 220;
const DUCK_VALIDITY_MS = 300;
const CRASH_SPEED_RETENTION = 0.15;
const ANNOUNCEMENT_LEAD_MS = 1300;
const RUN_HINT_DURATION_MS = 400;

function isAvoided(obstacle: Obstacle | null, runner: Runner, crossingMs: number): boolean {
  if (obstacle === 'hurdle') return crossingMs - runner.jumpMs <= JUMP_DURATION_MS;
  if (obstacle === 'banner') return crossingMs - runner.duckMs <= DUCK_VALIDITY_MS;
  return obstacle === null;
}

function judgeRow(state: HurdleRunState, context: ActivityContext, row: ObstacleRow): void {
  const { runner } = state;
  const { stage, elapsedMs, players } = context;
  const crossing = (row.crossing ??= { timeMs: elapsedMs, laneIndex: runner.laneIndex });
  const obstacle = row.obstacles[runner.laneIndex];
  const position = { x: (stage.width * (runner.laneIndex + 0.5)) / LANE_COUNT, y: stage.height * 0.6 };
  if (isAvoided(obstacle, runner, crossing.timeMs)) {
    row.outcome = 'cleared';
    addHit(context, 0, {
      points: ROW_POINTS * getComboMultiplier(players[0].combo, ROWS_PER_MULTIPLIER),
      position,
    });
  } else if (elapsedMs - crossing.timeMs >= CRASH_DELAY_MS) {
    row.outcome = 'crashed';
    runner.crashMs = elapsedMs;
    runner.speedMPerSec *= CRASH_SPEED_RETENTION;
    addMiss(context, 0, { position, label: { key: 'funSports.hurdleRun.crash' }, sound: 'crash' });
  }
  if (row.outcome && getLevel(row.index + 1) > state.level) announceLevel(context, ++state.level);
}

function collectCoins(state: HurdleRunState, context: ActivityContext): void {
  const { course, runner } = state;
  if (course.coins[0].distanceM > runner.distanceM || course.coins.shift()?.laneIndex !== runner.laneIndex)
    return;
  state.coinCount += 1;
  state.lastCoinMs = context.elapsedMs;
  addBonus(context, 0, { points: COIN_POINTS, sound: 'dot' });
}

function guidePlayer(state: HurdleRunState, context: ActivityContext): void {
  if (state.runner.speedMPerSec === 0)
    announceHint(context, { key: 'funSports.hurdleRun.run' }, RUN_HINT_DURATION_MS);
  if (state.level > 1) return;
  const { row, move, remainingMs } = getNextMove(state.course, state.runner);
  if (!move || remainingMs > ANNOUNCEMENT_LEAD_MS || row.index === state.announcedRowIndex) return;
  state.announcedRowIndex = row.index;
  speakMessage(context, { key: `funSports.hurdleRun.moves.${move}` });
}

export const HURDLE_RUN_RULES: ActivityRules<HurdleRunState> = {
  createState: ({ settings }) => ({
    course: createCourse(createRandom(settings.seed)),
    runner: createRunner(),
    level: 1,
    coinCount: 0,
    lastCoinMs: -Infinity,
    announcedRowIndex: -1,
  }),
  applyPose: ({ runner }, context, player, captureTimeMs) =>
    steerRunner(runner, context, player, captureTimeMs),
  advanceState(state, context) {
    const { course, runner } = state;
    advanceRunner(runner, context.elapsedMs);
    extendCourse(course, runner.distanceM);
    for (const row of course.rows) {
      if (!row.outcome && row.distanceM <= runner.distanceM) judgeRow(state, context, row);
    }
    collectCoins(state, context);
    guidePlayer(state, context);
  },
  getResult: ({ runner, level, coinCount }) => ({
    measurement: { value: Math.round(runner.distanceM), unit: 'meters' },
    statistics: { level, coins: coinCount },
  }),
};
