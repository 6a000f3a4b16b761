import { createRandom } from '@/core/math/random';
import { interpolate } from '@/core/math/scalar';

import { RIVAL_SKILLS } from '../sportsShow/scorecard';
import { BUTTON, createStone, predictPosition, type Stone } from './stones';

/** The order of athletes in each end: the player leads the first end and has the last stone of the others. */
const END_ORDERS = [
  [0, 3, 2, 1, 0, 3, 2, 1],
  [3, 0, 2, 1, 3, 2, 1, 0],
  [3, 2, 1, 0, 3, 2, 1, 0],
];
/** By end. */
const CURLS_RAD_PER_SEC = [0.016, 0.026, 0.036];

export const END_COUNT = END_ORDERS.length;
export const STONES_PER_END = END_ORDERS[0].length;

/** Returns every stone of the match in order. The player's own aim and lunge replace the velocity of theirs. */
export function createDeliveries(seed: number): Stone[] {
  const random = createRandom(seed);
  return END_ORDERS.flatMap((order, endIndex) =>
    order.map((athleteIndex) => {
      const curlRadPerSec = CURLS_RAD_PER_SEC[endIndex] * random.pickItem([-1, 1]);
      const straightStone = createStone(athleteIndex, 0, BUTTON.y, curlRadPerSec);
      if (athleteIndex === 0) return straightStone;
      const errorM = interpolate(2, 1.1, RIVAL_SKILLS[athleteIndex - 1]) * random.getNumber(0.6, 1.3);
      const errorAngleRad = random.getNumber(0, 2 * Math.PI);
      const aimXM = errorM * Math.cos(errorAngleRad) - predictPosition(straightStone).x;
      return createStone(athleteIndex, aimXM, BUTTON.y + errorM * Math.sin(errorAngleRad), curlRadPerSec);
    }),
  );
}
