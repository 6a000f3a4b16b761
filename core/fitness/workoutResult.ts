import { computeSum } from '@/core/math/scalar';
import type { Move } from '@/core/schemas/move';
import type { SessionRecord } from '@/core/schemas/session';

import { isRest } from './exercises';
import { TRANSITION_STEP, type WorkoutStep } from './workoutSteps';

const DURATION_KEY_PREFIX = 'sec-';
const COUNT_KEY_PREFIX = 'count-';
/** The part of a move's time, and of a workout's moves, that must not be skipped. */
const MIN_PERFORMED_FRACTION = 0.5;

export interface StepResult {
  durationMs: number;
  /** Repetitions, or seconds of a hold. */
  count: number;
}

/** The total of all rounds. */
export interface MoveResult {
  /** Undefined for the time to change position, and for a move that is no longer published. */
  move: Move | undefined;
  moveId: string;
  durationSec: number;
  count: number;
  calories: number;
}

/** `results` has one entry for each step that has begun. */
export function createWorkoutStatistics(
  steps: readonly WorkoutStep[],
  results: readonly StepResult[],
): SessionRecord['statistics'] {
  const statistics: SessionRecord['statistics'] = {
    moveCount: steps.filter((step) => !isRest(step)).length,
    finishedMoveCount: 0,
  };
  const addValue = (key: string, value: number): void => {
    if (value > 0) statistics[key] = (statistics[key] ?? 0) + value;
  };
  results.forEach(({ durationMs, count }, index) => {
    const step = steps[index];
    const durationSec = Math.round(durationMs / 1000);
    addValue(DURATION_KEY_PREFIX + step.moveId, durationSec);
    addValue(COUNT_KEY_PREFIX + step.moveId, count);
    if (!isRest(step) && durationSec >= MIN_PERFORMED_FRACTION * step.durationSec)
      statistics.finishedMoveCount += 1;
  });
  return statistics;
}

/** A workout that was ended early or mostly skipped is saved, but completes no plan day. */
export function isWorkoutFinished({ isCompleted, statistics }: SessionRecord): boolean {
  return isCompleted && statistics.finishedMoveCount >= MIN_PERFORMED_FRACTION * statistics.moveCount;
}

/** The record holds no body weight, so its calories are divided in proportion to MET times duration. */
export function getMoveResults(
  { statistics, calories }: SessionRecord,
  catalogMoves: readonly Move[],
): MoveResult[] {
  const results = Object.entries(statistics).flatMap(([key, durationSec]) => {
    if (!key.startsWith(DURATION_KEY_PREFIX)) return [];
    const moveId = key.slice(DURATION_KEY_PREFIX.length);
    const move = catalogMoves.find(({ id }) => id === moveId);
    const count = statistics[COUNT_KEY_PREFIX + moveId] ?? 0;
    return [{ move, moveId, durationSec, count, metSeconds: (move ?? TRANSITION_STEP).met * durationSec }];
  });
  const totalMetSeconds = computeSum(results.map(({ metSeconds }) => metSeconds));
  return results.map(({ metSeconds, ...result }) => ({
    ...result,
    calories: (calories * metSeconds) / totalMetSeconds,
  }));
}
