import { expect, it } from 'vitest';

import { getDistance } from '@/core/math/geometry';

import { createDeliveries } from './deliveries';
import {
  BUTTON,
  collideStones,
  createStone,
  getRingPoints,
  isInPlay,
  isMoving,
  predictPosition,
  slideStone,
} from './stones';

function slideToRest(stones, sweeping = 0) {
  while (stones.some(isMoving)) {
    for (const stone of stones) slideStone(stone, sweeping);
    collideStones(stones);
  }
  return stones.map(({ position }) => position);
}

const createRestingStone = (position) => ({
  athleteIndex: 1,
  position,
  velocity: { x: 0, y: 0 },
  curlRadPerSec: 0,
});

it.each([0, -0.016, 0.036])(
  'stops within a stone radius of the marker with a curl of %f',
  (curlRadPerSec) => {
    const stone = createStone(0, 0, BUTTON.y, curlRadPerSec);
    const marker = predictPosition(stone);
    const [position] = slideToRest([stone]);
    expect(getDistance(position, marker)).toBeLessThan(0.23);
    expect(Math.sign(position.x)).toBe(Math.sign(curlRadPerSec));
  },
);

it('carries the shallowest delivery past the button when swept', () => {
  const deliverStone = (sweeping) => slideToRest([createStone(0, 0, BUTTON.y - 3, 0)], sweeping)[0];
  expect(getRingPoints(deliverStone(0))).toBe(0);
  expect(deliverStone(1).y).toBeGreaterThan(BUTTON.y);
});

it('takes out a stone head-on and stays in the house', () => {
  const stones = [createStone(0, 0, BUTTON.y + 4, 0), createRestingStone(BUTTON)];
  expect(getRingPoints(slideToRest(stones)[0])).toBeGreaterThanOrEqual(3);
  expect(stones.map(isInPlay)).toEqual([true, false]);
});

it('sends the stones of a glancing hit to opposite sides', () => {
  const [shooter, target] = slideToRest([
    createStone(0, 0, BUTTON.y + 2, 0),
    createRestingStone({ ...BUTTON, x: 0.25 }),
  ]);
  expect(shooter.x).toBeLessThan(-0.2);
  expect(target.x).toBeGreaterThan(0.5);
});

it('scores one point for each ring that a stone reaches', () => {
  expect([0, 0.9, 1.5, 2.2, 2.3].map((x) => getRingPoints({ ...BUTTON, x }))).toEqual([4, 3, 2, 1, 0]);
});

it('gives every athlete six stones, the same for one seed', () => {
  const deliveries = createDeliveries(5);
  expect(
    [0, 1, 2, 3].map((index) => deliveries.filter(({ athleteIndex }) => athleteIndex === index).length),
  ).toEqual([6, 6, 6, 6]);
  expect(createDeliveries(5)).toEqual(deliveries);
  expect(createDeliveries(6)).not.toEqual(deliveries);
});
