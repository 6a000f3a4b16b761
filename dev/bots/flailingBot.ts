import {
  ANKLE_HEIGHT,
  createPosture,
  interpolatePosture,
  STANDING_POSTURE,
  type Posture,
} from '@/core/animation/posture';
import type { Vector3 } from '@/core/animation/vector3';
import { createRandom, type Random } from '@/core/math/random';
import { easeInOut, getFraction } from '@/core/math/scalar';

import type { Bot } from '../simulation/types';

function createRandomPosture(random: Random): Posture {
  const createHand = (): Vector3 => {
    const angleRad = random.getNumber(0, 2 * Math.PI);
    const reach = random.getNumber(0.15, 0.33);
    return [Math.cos(angleRad) * reach, Math.sin(angleRad) * reach, 0.05];
  };
  const x = random.getNumber(-0.12, 0.12);
  const getFootHeight = (): number => ANKLE_HEIGHT + Math.max(0, random.getNumber(-0.4, 0.15));
  return createPosture({
    hip: [x, random.getNumber(0.42, 0.52), 0],
    leftFoot: [x - 0.08, getFootHeight(), 0],
    rightFoot: [x + 0.08, getFootHeight(), 0],
    leftHand: createHand(),
    rightHand: createHand(),
    rollDeg: random.getNumber(-18, 18),
  });
}

/** Moves vigorously between random postures, without looking at the game. */
export function createFlailingBot(seed: number): Bot {
  const random = createRandom(seed);
  let from = { timeMs: 0, posture: STANDING_POSTURE };
  let to = from;
  return ({ actionTimeMs }) => {
    while (actionTimeMs >= to.timeMs) {
      from = to;
      to = { timeMs: from.timeMs + random.getNumber(300, 600), posture: createRandomPosture(random) };
    }
    return interpolatePosture(
      from.posture,
      to.posture,
      easeInOut(getFraction(actionTimeMs, from.timeMs, to.timeMs)),
    );
  };
}
