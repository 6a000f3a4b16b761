import { expect, it } from 'vitest';

import { advanceBall } from '@/core/physics/ballFlight';

import { getDivePosition, getGuardPosition } from './keeper';
import { BALL_FLIGHT, createStrike, GOAL, judgeStrike } from './strike';

const kickBall = (x, y, intensity) => createStrike({ position: { x, y }, intensity });

function takePenalty({ target, durationSec }, difficulty) {
  const guardPosition = getGuardPosition(-1, difficulty, 1500);
  return judgeStrike(target, getDivePosition(guardPosition, target, difficulty, durationSec));
}

it("follows the foot's side, height and speed", () => {
  const strike = kickBall(0.2, 0.6, 0.5);
  expect(strike.target.x).toBeGreaterThan(2);
  expect(kickBall(-0.2, 0.6, 0.5).target.x).toBe(-strike.target.x);
  expect(kickBall(0.2, 0.3, 0.5).target.y).toBeGreaterThan(strike.target.y);
  expect(kickBall(0.2, 0.6, 1).durationSec).toBeLessThan(strike.durationSec);
});

it('flies to its target', () => {
  const { ball, target, durationSec } = kickBall(0.3, 0.4, 0.7);
  expect(advanceBall(ball, BALL_FLIGHT, durationSec).position).toEqual(
    [target.x, target.y, GOAL.distanceM].map((value) => expect.closeTo(value)),
  );
});

it.each([
  ['goal', 2.5, 1],
  ['saved', 0.5, 1],
  ['post', GOAL.halfWidthM, 1],
  ['post', 2, GOAL.heightM],
  ['wide', -4, 1],
  ['high', 2, 2.7],
])('is %s at x = %f m and y = %f m, with the keeper in the middle', (expected, x, y) => {
  expect(judgeStrike({ x, y }, { x: 0, y: 1.1 })).toBe(expected);
});

it('beats the keeper on the open side, and needs speed as the keeper improves', () => {
  expect(takePenalty(kickBall(-0.2, 0.6, 0.5), 0)).toBe('saved');
  expect(takePenalty(kickBall(0.2, 0.6, 0.2), 0)).toBe('goal');
  expect(takePenalty(kickBall(0.2, 0.6, 0.2), 1)).toBe('saved');
  expect(takePenalty(kickBall(0.2, 0.6, 1), 1)).toBe('goal');
});
