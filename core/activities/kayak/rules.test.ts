import { expect, it } from 'vitest';

import { mirrorAnimation, sampleAnimation } from '@/core/animation/animation';
import { STANDING_POSTURE } from '@/core/animation/posture';
import { KAYAK_PLAYER } from '@/dev/bots/kayak';
import { simulateEvent } from '@/dev/simulation/simulateEvent';

import { PADDLE_STROKE_ANIMATION, PADDLING_ANIMATION } from '../sportsShow/movements';
import { KAYAK_RULES } from './rules';

const runRace = (bot, maxDurationSec) => simulateEvent('kayak', KAYAK_RULES, bot, maxDurationSec);
const repeatAnimation =
  (animation) =>
  ({ actionTimeMs }) =>
    sampleAnimation(animation, actionTimeMs);
const countGates = ({ gates }, expectedOutcome) =>
  gates.filter(({ outcome }) => outcome === expectedOutcome).length;

it('steers away from the side of the stroke', () => {
  expect(runRace(repeatAnimation(PADDLE_STROKE_ANIMATION), 4).game.boat.offsetM).toBeLessThan(-2);
  expect(
    runRace(repeatAnimation(mirrorAnimation(PADDLE_STROKE_ANIMATION)), 4).game.boat.offsetM,
  ).toBeGreaterThan(2);
});

it('leads a player who follows the arrow through every gate', () => {
  const { game } = runRace(KAYAK_PLAYER.createBot());
  expect([countGates(game, 'clean'), game.race.penaltySec]).toEqual([game.gates.length, 0]);
});

it('adds 2 s to the time for a touched gate and 5 s for a missed one', () => {
  const { game, record } = runRace(repeatAnimation(PADDLING_ANIMATION));
  const penaltySec = 2 * countGates(game, 'touched') + 5 * countGates(game, 'missed');
  expect(penaltySec).toBeGreaterThan(10);
  expect(record.measurement.value).toBeCloseTo(game.race.finishMs / 1000 + penaltySec, 1);
});

it('gives a drifting boat neither points nor a result', () => {
  const { game, record } = runRace(() => STANDING_POSTURE);
  expect(game.race.finishMs).not.toBeNull();
  expect([record.score, record.measurement]).toEqual([0, undefined]);
});
