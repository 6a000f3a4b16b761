import { expect, it } from 'vitest';

import { sampleAnimation } from '@/core/animation/animation';
import { turnAnimation } from '@/core/animation/keyframeHelpers';
import { SQUAT_POSTURE } from '@/core/animation/movements/squat';
import { SWIM_FREESTYLE_ANIMATION } from '@/core/animation/movements/swimFreestyle';
import { createPosture, STANDING_POSTURE } from '@/core/animation/posture';
import { SWIMMING_PLAYER } from '@/dev/bots/swimming';
import { simulateEvent } from '@/dev/simulation/simulateEvent';

import { STREAMLINE_POSTURE } from '../sportsShow/movements';
import { isTuckDue, SWIMMING_RULES } from './rules';

const STROKE_ANIMATION = turnAnimation(SWIM_FREESTYLE_ANIMATION, 0);

const runRace = (bot, maxDurationSec) => simulateEvent('swimming', SWIMMING_RULES, bot, maxDurationSec);
const getStrokePosture = ({ actionTimeMs }) => sampleAnimation(STROKE_ANIMATION, 1.5 * actionTimeMs);
const startWithDive = (bot) => (view) =>
  view.session.state.game.phase === 'block' ? createPosture(STREAMLINE_POSTURE) : bot(view);

it('rewards a quicker start', () => {
  const scores = [0, 1000, 2000].map(
    (delayMs) =>
      runRace(
        ({ actionTimeMs }) => (actionTimeMs > delayMs ? createPosture(STREAMLINE_POSTURE) : STANDING_POSTURE),
        3,
      ).record.score,
  );
  expect(scores[0]).toBeGreaterThan(scores[1] + 50);
  expect(scores[1]).toBeGreaterThan(scores[2] + 50);
});

it('is faster with alternating arms than with one', () => {
  const alternating = runRace(startWithDive(getStrokePosture), 10);
  const oneArmed = runRace(
    startWithDive((view) => ({ ...getStrokePosture(view), leftHand: STANDING_POSTURE.leftHand })),
    10,
  );
  expect(alternating.game.race.distanceM).toBeGreaterThan(1.3 * oneArmed.game.race.distanceM);
  expect(oneArmed.record.missCount).toBeGreaterThan(alternating.record.missCount);
});

it.each([
  ['on the cue', isTuckDue, 0],
  ['as soon as the ring appears', ({ phase }) => phase !== 'swim', 1],
])('judges a squat %s', (_, shouldSquat, expectedMissCount) => {
  const squatPosture = createPosture({ ...SQUAT_POSTURE, yawDeg: 0 });
  const { game, record } = runRace(
    startWithDive((view) => {
      const { game: seenGame } = view.session.state;
      if (seenGame.lengthIndex > 0) return STANDING_POSTURE;
      return shouldSquat(seenGame) ? squatPosture : getStrokePosture(view);
    }),
    16,
  );
  expect([game.lengthIndex, record.missCount]).toEqual([1, expectedMissCount]);
});

it('finishes without turning, but loses time at each of the three walls', () => {
  const turning = runRace(SWIMMING_PLAYER.createBot());
  const touching = runRace(startWithDive(getStrokePosture));
  expect([turning.game.lengthIndex, touching.game.lengthIndex]).toEqual([3, 3]);
  expect(touching.record.measurement.value).toBeGreaterThan(turning.record.measurement.value + 3);
});
