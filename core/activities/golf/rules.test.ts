import { describe, expect, it } from 'vitest';

import { sampleAnimation } from '@/core/animation/animation';
import { GOLF_PUTT_ANIMATION } from '@/core/animation/movements/golfPutt';
import { GOLF_SWING_ANIMATION } from '@/core/animation/movements/golfSwing';
import { createPosture, STANDING_POSTURE } from '@/core/animation/posture';
import { getDistance } from '@/core/math/geometry';
import { simulateEvent } from '@/dev/simulation/simulateEvent';

import { getGroundPosition, moveBall } from './ballMotion';
import { createHoles } from './holes';
import { GOLF_RULES } from './rules';
import { planShot, strikeBall } from './shot';

const ORIGIN = { x: 0, y: 0 };
const WINDLESS_HOLE = { ...createHoles(1)[0], wind: ORIGIN, slope: ORIGIN };

function playShot(hole, origin, power) {
  const shot = planShot(hole, origin);
  let step = { ball: strikeBall(shot, power ?? shot.idealPower), status: 'moving' };
  while (step.status === 'moving' || step.status === 'bounced') step = moveBall(step.ball, hole);
  return { club: shot.club, status: step.status, position: getGroundPosition(step.ball) };
}

const playAnimationOnce =
  (animation) =>
  ({ actionTimeMs }) =>
    sampleAnimation(animation, Math.min(Math.max(0, actionTimeMs - 1000), animation.durationMs));

describe('the ball', () => {
  it('stops near the pin at the ideal power, short with less, and downwind in a crosswind', () => {
    const { position } = playShot(WINDLESS_HOLE, ORIGIN);
    expect(getDistance(position, WINDLESS_HOLE.pin)).toBeLessThan(4);
    expect(playShot(WINDLESS_HOLE, ORIGIN, 0.3).position.y).toBeLessThan(position.y - 20);
    expect(playShot({ ...WINDLESS_HOLE, wind: { x: 4, y: 0 } }, ORIGIN).position.x).toBeGreaterThan(
      position.x + 3,
    );
  });

  it('drops for an ideal putt, and runs over the cup for one that is too hard', () => {
    const origin = { ...WINDLESS_HOLE.pin, y: WINDLESS_HOLE.pin.y - 6 };
    expect(playShot(WINDLESS_HOLE, origin)).toMatchObject({ club: 'putter', status: 'holed' });
    expect(playShot(WINDLESS_HOLE, origin, 1).position.y).toBeGreaterThan(WINDLESS_HOLE.pin.y + 1);
  });
});

describe('a round', () => {
  it.each([-1, 1])('aims to side %i by leaning', (side) => {
    const { game } = simulateEvent('golf', GOLF_RULES, () => createPosture({ rollDeg: 22 * side }), 5);
    expect(game).toMatchObject({ strokeCount: 0, shot: { aimDeg: 16 * side } });
  });

  it('takes a putting stroke on the tee as practice', () => {
    const { game } = simulateEvent('golf', GOLF_RULES, playAnimationOnce(GOLF_PUTT_ANIMATION), 6);
    expect(game).toMatchObject({ phase: 'address', strokeCount: 0, hasPracticed: true });
  });

  it('replays a ball in the water from the same spot, with a penalty stroke', () => {
    function createState(context) {
      const state = GOLF_RULES.createState(context);
      state.game.holes[0].areas = [
        { terrain: 'water', from: WINDLESS_HOLE.pin, to: WINDLESS_HOLE.pin, radiusM: 110 },
      ];
      return state;
    }
    const { game } = simulateEvent(
      'golf',
      { ...GOLF_RULES, createState },
      playAnimationOnce(GOLF_SWING_ANIMATION),
      12,
    );
    expect(game).toMatchObject({ phase: 'address', strokeCount: 2, shot: { origin: ORIGIN } });
  });

  it('ends an unplayed hole at four over par', () => {
    expect(simulateEvent('golf', GOLF_RULES, () => STANDING_POSTURE).game.scorecard.ownRounds).toEqual([
      7, 8, 9,
    ]);
  });
});
