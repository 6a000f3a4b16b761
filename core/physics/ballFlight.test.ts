import { describe, expect, it } from 'vitest';

import type { Vector3 } from '@/core/animation/vector3';

import {
  advanceBall,
  aimBall,
  type Ball,
  bounceBall,
  type FlightModel,
  GRAVITY_ACCELERATION,
} from './ballFlight';

const BALL: Ball = { position: [0, 1, 0], velocity: [2, 6, 10] };
const SHUTTLE_MODEL: FlightModel = { dragPerSec: 1.5, acceleration: GRAVITY_ACCELERATION };
const SURFACE = { contactHeightM: 0.1, restitution: 0.5, horizontalRetention: 0.75 };

function expectVectorCloseTo(actual: Vector3, expected: Vector3, digitCount = 6) {
  expect(actual).toEqual(expected.map((value) => expect.closeTo(value, digitCount)));
}

describe('advanceBall', () => {
  it('follows a parabola when drag is negligible', () => {
    const ball = advanceBall(BALL, { dragPerSec: 1e-5, acceleration: GRAVITY_ACCELERATION }, 1);
    expectVectorCloseTo(ball.position, [2, 1 + 6 - 9.81 / 2, 10], 3);
    expectVectorCloseTo(ball.velocity, [2, 6 - 9.81, 10], 3);
  });

  it('gives the same result for one step and for 60', () => {
    let ball = BALL;
    for (let index = 0; index < 60; index++) ball = advanceBall(ball, SHUTTLE_MODEL, 1 / 60);
    expectVectorCloseTo(ball.position, advanceBall(BALL, SHUTTLE_MODEL, 1).position);
  });

  it('approaches the terminal velocity and a finite range under drag', () => {
    const ball = advanceBall(BALL, SHUTTLE_MODEL, 30);
    expectVectorCloseTo(ball.velocity, [0, -9.81 / 1.5, 0]);
    expect(ball.position[2]).toBeCloseTo(10 / 1.5);
  });
});

describe('aimBall', () => {
  it.each([0.4, 1, 2.5])('reaches the target after %s s in a crosswind', (durationSec) => {
    const model: FlightModel = { dragPerSec: 0.5, acceleration: [3, -9.81, 0] };
    const ball = aimBall([1, 2, -4], [-2, 0, 5], model, durationSec);
    expectVectorCloseTo(advanceBall(ball, model, durationSec).position, [-2, 0, 5]);
  });
});

describe('bounceBall', () => {
  it('moves a falling ball onto the surface and scales its velocity', () => {
    expect(bounceBall({ position: [1, -0.2, 2], velocity: [4, -6, 8] }, SURFACE)).toEqual({
      position: [1, 0.1, 2],
      velocity: [3, 3, 6],
    });
  });

  it('returns null for a ball that is above the surface or rising', () => {
    expect(bounceBall({ position: [0, 0.2, 0], velocity: [0, -6, 0] }, SURFACE)).toBeNull();
    expect(bounceBall({ position: [0, 0, 0], velocity: [0, 6, 0] }, SURFACE)).toBeNull();
  });
});
