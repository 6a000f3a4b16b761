import { expect, it } from 'vitest';

import { launchBall, moveBall } from './hoop';
import { SHOTS } from './shots';

/** Returns what the ball touches before the floor. `error` is in tolerances of the crouch. */
function getContacts(shot, error, arc) {
  let { ball } = launchBall(shot, shot.idealCrouch + error * shot.crouchTolerance, arc);
  const contacts = [];
  for (let stepIndex = 0; stepIndex < 1000; stepIndex++) {
    const step = moveBall(ball, 1 / 180);
    if (step.contact === 'floor') break;
    if (step.contact) contacts.push(step.contact);
    ball = step.ball;
  }
  return contacts;
}

const SPOT_SHOTS = SHOTS.filter(({ isGolden }) => isGolden);
const ERRORS = Array.from({ length: 61 }, (_, index) => index / 10 - 3);

it.each(SPOT_SHOTS)(
  'scores from $distanceM m anywhere in the green band, and misses far outside it',
  (shot) => {
    expect(getContacts(shot, 0, 1)).toEqual(['net']);
    for (const error of [-1, -0.5, 0.5, 1]) expect(getContacts(shot, error, 1)).toContain('net');
    for (const error of [-4, 5]) expect(getContacts(shot, error, 1)).not.toContain('net');
  },
);

it('forgives more errors with a high arc than with a flat one', () => {
  const countBaskets = (arc) =>
    SPOT_SHOTS.flatMap((shot) => ERRORS.filter((error) => getContacts(shot, error, arc).includes('net')))
      .length;
  expect(countBaskets(1)).toBeGreaterThan(countBaskets(0));
});

it('bounces a short ball off the rim and a long one off the backboard', () => {
  expect(getContacts(SHOTS[0], -1.9, 1)[0]).toBe('rim');
  expect(getContacts(SHOTS[0], 2.5, 1)[0]).toBe('backboard');
});
