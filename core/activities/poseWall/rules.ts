import { createRandom, type Random } from '@/core/math/random';
import { addHit, addMiss, announceHint, getComboMultiplier, playSound } from '@/core/session/feedback';
import type { ActivityContext } from '@/core/session/types';

import { announceLevel } from '../announceLevel';
import type { ActivityRules } from '../types';
import { findWorstPart, type Fit, type FitPart, measureFit } from './measureFit';
import { createWall, getLevel, type Wall } from './walls';

interface Attempt {
  /** Of the latest pose. */
  fit: Fit | null;
  hasFitted: boolean;
  /** The lowest error of the worst part within `FIT_WINDOW_MS`; up to 1 passes. */
  bestError: number;
}

export interface PoseWallState {
  random: Random;
  wall: Wall;
  /** By player index. */
  attempts: Attempt[];
  outcome: { isPassed: boolean; timeMs: number } | null;
  perfectCount: number;
}

const WALL_POINTS = 30;
const PERFECT_WALL_POINTS = 50;
const WALLS_PER_MULTIPLIER = 3;
const MAX_PERFECT_ERROR = 0.62;
/** Poses captured from this long before the wall's arrival count. */
const FIT_WINDOW_MS = 300;
/** The crash decision is delayed this long for poses that the camera has not delivered yet. */
const CRASH_DELAY_MS = 200;
const REST_DURATION_MS = 900;

const ADVICE: Record<FitPart, string> = {
  position: 'position',
  trunk: 'trunk',
  leftArm: 'arms',
  rightArm: 'arms',
  leftLeg: 'legs',
  rightLeg: 'legs',
};

function createAttempts({ players }: ActivityContext): Attempt[] {
  return players.map(() => ({ fit: null, hasFitted: false, bestError: Infinity }));
}

/** Two players pass or crash together. */
function judgeWall(state: PoseWallState, context: ActivityContext): void {
  const { elapsedMs, players } = context;
  const failedAttempt = state.attempts.find(({ bestError }) => bestError > 1);
  if (elapsedMs < state.wall.arrivalMs + (failedAttempt ? CRASH_DELAY_MS : 0)) return;
  state.outcome = { isPassed: !failedAttempt, timeMs: elapsedMs };
  if (failedAttempt?.fit)
    announceHint(context, { key: `funSports.poseWall.advice.${ADVICE[findWorstPart(failedAttempt.fit)]}` });
  for (const { index, area, combo } of players) {
    const { bestError } = state.attempts[index];
    const position = { x: area.x + area.width / 2, y: area.height * 0.42 };
    if (failedAttempt) {
      addMiss(
        context,
        index,
        bestError > 1
          ? { position, label: { key: 'funSports.poseWall.crash' }, sound: 'crash' }
          : { sound: null },
      );
      continue;
    }
    const isPerfect = bestError <= MAX_PERFECT_ERROR;
    if (isPerfect && index === 0) state.perfectCount += 1;
    addHit(context, index, {
      points:
        (isPerfect ? PERFECT_WALL_POINTS : WALL_POINTS) * getComboMultiplier(combo, WALLS_PER_MULTIPLIER),
      position,
      label: { key: isPerfect ? 'funSports.poseWall.perfect' : 'funSports.poseWall.passed' },
      sound: isPerfect ? 'perfect' : 'hit',
    });
  }
}

function startNextWall(state: PoseWallState, context: ActivityContext): void {
  const { wall } = state;
  state.wall = createWall(wall, wall.arrivalMs + REST_DURATION_MS, context.players.length, state.random);
  state.attempts = createAttempts(context);
  state.outcome = null;
  if (getLevel(state.wall.index) > getLevel(wall.index)) announceLevel(context, getLevel(state.wall.index));
}

export const POSE_WALL_RULES: ActivityRules<PoseWallState> = {
  createState(context) {
    const random = createRandom(context.settings.seed);
    const wall = createWall(null, 0, context.players.length, random);
    return { random, wall, attempts: createAttempts(context), outcome: null, perfectCount: 0 };
  },
  applyPose({ wall, attempts, outcome }, context, { index, pose, body }, captureTimeMs) {
    if (outcome) return;
    const attempt = attempts[index];
    attempt.fit = measureFit(pose, body, wall.figures[index]);
    const error = attempt.fit[findWorstPart(attempt.fit)];
    if (error <= 1 && !attempt.hasFitted) {
      attempt.hasFitted = true;
      playSound(context, 'dot');
    }
    if (captureTimeMs >= wall.arrivalMs - FIT_WINDOW_MS)
      attempt.bestError = Math.min(attempt.bestError, error);
  },
  advanceState(state, context) {
    const { elapsedMs, players } = context;
    if (elapsedMs < REST_DURATION_MS)
      announceHint(context, {
        key: players.length === 1 ? 'funSports.poseWall.match' : 'funSports.poseWall.matchTogether',
      });
    if (!state.outcome) judgeWall(state, context);
    else if (elapsedMs >= state.wall.arrivalMs + REST_DURATION_MS) startNextWall(state, context);
  },
  getResult: ({ wall, perfectCount }) => ({
    statistics: { level: getLevel(wall.index), perfectWalls: perfectCount },
  }),
};
