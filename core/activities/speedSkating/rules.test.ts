import { expect, it } from 'vitest';

import { sampleAnimation } from '@/core/animation/animation';
import { SPEED_SKATING_PLAYER } from '@/dev/bots/speedSkating';
import { simulateEvent } from '@/dev/simulation/simulateEvent';

import { SKATING_ANIMATION } from '../sportsShow/movements';
import { SPEED_SKATING_RULES } from './rules';
import { createStrideDetector } from './strideDetector';

const runRace = (bot, maxDurationSec) =>
  simulateEvent('speed-skating', SPEED_SKATING_RULES, bot, maxDurationSec);

function detectStrides(getOffset) {
  const detector = createStrideDetector();
  const timesMs = Array.from({ length: 300 }, (_, index) => (index * 1000) / 30);
  return timesMs.flatMap((timeMs) => detector.processOffset(getOffset(timeMs), timeMs) ?? []);
}

const getSway = (timeMs, periodMs) => 0.13 * Math.sin((2 * Math.PI * timeMs) / periodMs);

it('finds alternating, steady strides wherever the player stands', () => {
  const strides = detectStrides((timeMs) => 0.6 + getSway(timeMs, 1500));
  expect(strides.map(({ direction }) => direction)).toEqual(
    Array.from({ length: 14 }, (_, index) => (-1) ** index),
  );
  expect(strides.at(-1)).toMatchObject({ width: 1, steadiness: 1 });
});

it('ignores a slow shift of weight and a small shake', () => {
  expect(detectStrides((timeMs) => getSway(timeMs, 9000))).toEqual([]);
  expect(detectStrides((timeMs) => getSway(timeMs, 400) / 4)).toEqual([]);
});

it('rates a stride that breaks the tempo as unsteady', () => {
  const strides = detectStrides((timeMs) =>
    timeMs < 6000 ? getSway(timeMs, 2000) : getSway(timeMs - 6000, 600),
  );
  expect(Math.min(...strides.slice(4).map(({ steadiness }) => steadiness))).toBe(0);
});

it('keeps its speed through a bend only with a lean', () => {
  const leaning = runRace(SPEED_SKATING_PLAYER.createBot(), 40);
  const upright = runRace(({ actionTimeMs }) => sampleAnimation(SKATING_ANIMATION, actionTimeMs), 40);
  expect(leaning.game.race.distanceM).toBeGreaterThan(1.1 * upright.game.race.distanceM);
  expect(upright.record.missCount).toBeGreaterThan(leaning.record.missCount);
});
