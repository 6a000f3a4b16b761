import { getCurrentItem } from '@/core/activities/fitnessTest/selectors';
import type { FitnessTestState } from '@/core/activities/fitnessTest/types';
import { sampleAnimation } from '@/core/animation/animation';
import { STANDING_POSTURE } from '@/core/animation/posture';
import { ITEM_DEMONSTRATIONS } from '@/core/fitnessTest/itemDemonstrations';
import { convertTicksToMs } from '@/core/session/timing';

import type { Bot } from '../simulation/types';

/** Waits in each item's starting position, copies its demonstration, and stands up to rest. */
export function createFitnessTestBot(): Bot<FitnessTestState> {
  return ({ session: { state } }) => {
    if (state.phase === 'rest') return STANDING_POSTURE;
    const { animation } = ITEM_DEMONSTRATIONS[getCurrentItem(state)];
    return sampleAnimation(
      animation,
      state.phase === 'measuring' ? convertTicksToMs(state.phaseTickCount) : 0,
    );
  };
}
