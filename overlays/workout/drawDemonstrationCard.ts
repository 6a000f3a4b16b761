import {
  getAdjoiningStep,
  getCurrentStep,
  getDemonstratedStep,
  getStepElapsedMs,
  getStepRemainingMs,
  isOnSecondSide,
  PREVIEW_DURATION_SEC,
} from '@/core/activities/workout/selectors';
import type { WorkoutState } from '@/core/activities/workout/types';
import { DEMONSTRATIONS } from '@/core/fitness/demonstrations';

import { drawMoveCard } from '../demonstration/drawMoveCard';
import type { Scene } from '../types';

/** Shows the current move, or the next one during a rest and in a move's last seconds. */
export function drawDemonstrationCard(scene: Scene<WorkoutState>): void {
  const { state, phase, countdownRemainingMs } = scene.session;
  const isEnding =
    getStepRemainingMs(state) < Math.min(PREVIEW_DURATION_SEC * 1000, getStepElapsedMs(state) / 2);
  const step = (isEnding ? getAdjoiningStep(state) : undefined) ?? getDemonstratedStep(state);
  const isPreview = step !== getCurrentStep(state);
  drawMoveCard(scene, {
    demonstration: DEMONSTRATIONS[step.exercise],
    name: step.name,
    // Active time stands still in a countdown, where the demonstration must move too.
    timeMs: getStepElapsedMs(state) - (phase === 'countdown' ? countdownRemainingMs : 0),
    isPreview,
    isMirrored: !isPreview && isOnSecondSide(state),
  });
}
