import { sampleAnimation } from '@/core/animation/animation';
import { ROPE_ANIMATION } from '@/core/animation/movements/rope';

import type { SkilledPlayer } from '../simulation/types';

export const ROPE_PLAYER: SkilledPlayer = {
  createBot:
    () =>
    ({ actionTimeMs }) =>
      sampleAnimation(ROPE_ANIMATION, actionTimeMs),
  hasWon: (record) => record.count >= 100 && record.missCount === 0,
};
