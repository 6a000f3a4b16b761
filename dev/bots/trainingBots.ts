import type { ActivityId } from '@/core/activities/ids';

import type { Bot } from '../simulation/types';
import { createFitnessTestBot } from './fitnessTest';
import { createRunInPlaceBot } from './runInPlace';
import { createWorkoutBot } from './workout';

/** The simulated players of activities that are not games. The key guarantees each bot's state type. */
export const TRAINING_BOTS: Partial<Record<ActivityId, () => Bot>> = {
  workout: createWorkoutBot as () => Bot,
  'run-in-place': createRunInPlaceBot,
  'fitness-test': createFitnessTestBot as () => Bot,
};
