import { EXERCISES, isRest } from '@/core/fitness/exercises';
import { convertTicksToMs } from '@/core/session/timing';

import type { NamedStep, WorkoutState } from './types';

/** The last seconds of a move, in which the one that follows at once is announced. */
export const PREVIEW_DURATION_SEC = 5;

export function getCurrentStep({ steps, stepIndex }: WorkoutState): NamedStep {
  return steps[stepIndex];
}

/** Returns the current move, or the next one during a rest. */
export function getDemonstratedStep({ steps, stepIndex }: WorkoutState): NamedStep {
  let index = stepIndex;
  while (isRest(steps[index]) && index < steps.length - 1) index += 1;
  return steps[index];
}

/** Returns the move that follows the current move without a rest. */
export function getAdjoiningStep(state: WorkoutState): NamedStep | undefined {
  const nextStep = state.steps.at(state.stepIndex + 1);
  return nextStep && !isRest(nextStep) && !isRest(getCurrentStep(state)) ? nextStep : undefined;
}

export function getStepElapsedMs(state: WorkoutState): number {
  return convertTicksToMs(state.stepTickCount);
}

export function getStepRemainingMs(state: WorkoutState): number {
  return getCurrentStep(state).durationSec * 1000 - getStepElapsedMs(state);
}

export function isOnSecondSide(state: WorkoutState): boolean {
  const { isOneSided = false } = EXERCISES[getCurrentStep(state).exercise];
  return isOneSided && getStepElapsedMs(state) >= getStepRemainingMs(state);
}
