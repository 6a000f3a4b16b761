import { describe, expect, it } from 'vitest';

import { sampleAnimation } from '@/core/animation/animation';
import { turnAnimation } from '@/core/animation/keyframeHelpers';
import { JUMP_ANIMATION } from '@/core/animation/movements/jump';
import { RUN_IN_PLACE_ANIMATION } from '@/core/animation/movements/runInPlace';
import { createPosture, STANDING_POSTURE } from '@/core/animation/posture';
import { createRandom } from '@/core/math/random';
import { createSettings } from '@/core/session/createSettings';
import { HURDLE_RUN_PLAYER } from '@/dev/bots/hurdleRun';
import { shiftPosture } from '@/dev/bots/movementPlayer';
import { simulateSession } from '@/dev/simulation/simulateSession';
import type { Bot } from '@/dev/simulation/types';

import { createCourse, extendCourse, type ObstacleRow } from './course';
import { getNextMove } from './nextMove';
import { HURDLE_RUN_RULES, type HurdleRunState } from './rules';
import { createRunner } from './runner';

const RUN_ANIMATION = turnAnimation(RUN_IN_PLACE_ANIMATION, 0);

function playGame(durationSec: number, bot: Bot<HurdleRunState>) {
  const rows = new Set<ObstacleRow>();
  const { session, record } = simulateSession({
    settings: createSettings('hurdle-run', { target: durationSec }),
    rules: HURDLE_RUN_RULES,
    createBot: () => bot,
    onFrame: ({ state }) => state.course.rows.forEach((row) => rows.add(row)),
  });
  return { record, runner: session.state.runner, outcomes: [...rows].map(({ outcome }) => outcome) };
}

function createRunningBot(speedFactor: number): Bot<HurdleRunState> {
  return ({ actionTimeMs }) => sampleAnimation(RUN_ANIMATION, actionTimeMs * speedFactor);
}

describe('course', () => {
  it('leaves a passable lane in every row', () => {
    const course = createCourse(createRandom(1));
    extendCourse(course, 10_000);
    expect(course.rows.length).toBeGreaterThan(500);
    for (const { obstacles } of course.rows) expect(obstacles).not.toEqual(['barrier', 'barrier', 'barrier']);
  });

  it.each([
    ['jump', 1, ['barrier', 'hurdle', 'barrier']],
    ['duck', 2, ['hurdle', 'barrier', 'banner']],
    ['right', 1, ['barrier', 'barrier', null]],
    ['left', 2, ['hurdle', 'hurdle', 'barrier']],
    [null, 0, [null, 'barrier', null]],
  ] as const)('suggests %s in lane %i before %j', (move, laneIndex, obstacles) => {
    const course = createCourse(createRandom(1));
    course.rows[0].obstacles = obstacles;
    expect(getNextMove(course, { ...createRunner(), laneIndex }).move).toBe(move);
  });
});

describe('hurdle run rules', () => {
  it('clears a hurdle, a banner and a barrier only with a jump, a duck and a lane change', () => {
    expect(playGame(20, HURDLE_RUN_PLAYER.createBot()).outcomes.slice(0, 3)).toEqual(
      Array(3).fill('cleared'),
    );
    expect(playGame(20, createRunningBot(1)).outcomes.slice(0, 3)).toEqual(Array(3).fill('crashed'));
  });

  it('covers more distance at a higher cadence, and records it in metres', () => {
    const [slow, fast] = [0.7, 1.3].map((speedFactor) => playGame(20, createRunningBot(speedFactor)));
    expect(slow.runner.distanceM).toBeGreaterThan(50);
    expect(fast.runner.distanceM).toBeGreaterThan(1.2 * slow.runner.distanceM);
    expect(fast.record.measurement).toEqual({ value: Math.round(fast.runner.distanceM), unit: 'meters' });
  });

  it('stops the runner when the steps stop', () => {
    const runningBot = createRunningBot(1);
    const { runner } = playGame(8, (view) =>
      view.actionTimeMs < 3000 ? runningBot(view) : STANDING_POSTURE,
    );
    expect(runner.distanceM).toBeGreaterThan(5);
    expect(runner.speedMPerSec).toBe(0);
  });

  it('does not advance a player who only jumps', () => {
    const { runner } = playGame(10, ({ actionTimeMs }) => sampleAnimation(JUMP_ANIMATION, actionTimeMs));
    expect(runner.jumpMs).toBeGreaterThan(0);
    expect(runner.distanceM).toBe(0);
  });

  it.each([
    ['a step to the left', 0, shiftPosture(STANDING_POSTURE, -0.2)],
    ['a small sway', 1, shiftPosture(STANDING_POSTURE, 0.11)],
    ['a lean to the right', 2, createPosture({ rollDeg: 32 })],
  ])('maps %s to lane %i', (_name, laneIndex, posture) => {
    expect(playGame(2, () => posture).runner.laneIndex).toBe(laneIndex);
  });

  it('keeps a side lane at an offset that would not enter it', () => {
    const { runner } = playGame(3, ({ actionTimeMs }) =>
      shiftPosture(STANDING_POSTURE, actionTimeMs < 1500 ? 0.2 : 0.11),
    );
    expect(runner.laneIndex).toBe(2);
  });
});
