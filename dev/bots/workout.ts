import { getCurrentStep, getDemonstratedStep, getStepElapsedMs } from '@/core/activities/workout/selectors';
import type { WorkoutState } from '@/core/activities/workout/types';
import { sampleAnimation } from '@/core/animation/animation';
import { DEMONSTRATIONS } from '@/core/fitness/demonstrations';
import { isRest } from '@/core/fitness/exercises';

import type { Bot } from '../simulation/types';

/** Copies the demonstration, and waits in the next move's starting position during a rest. */
export function createWorkoutBot(): Bot<WorkoutState> {
  return ({ session: { state } }) => {
    const { animation } = DEMONSTRATIONS[getDemonstratedStep(state).exercise];
    return sampleAnimation(animation, isRest(getCurrentStep(state)) ? 0 : getStepElapsedMs(state));
  };
}
