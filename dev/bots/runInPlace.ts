import { sampleAnimation } from '@/core/animation/animation';
import { RUN_IN_PLACE_ANIMATION } from '@/core/animation/movements/runInPlace';

import type { Bot } from '../simulation/types';

export function createRunInPlaceBot(): Bot {
  return ({ actionTimeMs }) => sampleAnimation(RUN_IN_PLACE_ANIMATION, actionTimeMs);
}
