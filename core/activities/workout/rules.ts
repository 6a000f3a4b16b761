import { DETECTORS } from '@/core/detectors/registry';
import type { Detector } from '@/core/detectors/types';
import { EXERCISES, isFloorExercise, isRest } from '@/core/fitness/exercises';
import { createWorkoutStatistics } from '@/core/fitness/workoutResult';
import { playSound } from '@/core/session/feedback';
import type { ActivityContext } from '@/core/session/types';

import type { ActivityRules } from '../types';
import { SKIP_COMMAND } from './definition';
import { applyDetectorEvent, remindIdlePlayer } from './judging';
import { announcePrompts } from './prompts';
import { getCurrentStep, getDemonstratedStep, getStepElapsedMs, getStepRemainingMs } from './selectors';
import { type NamedStep, workoutParametersSchema, type WorkoutState } from './types';

function createDetector({ exercise }: NamedStep, { settings }: ActivityContext): Detector | null {
  const { detector } = EXERCISES[exercise];
  return detector ? DETECTORS[detector]({ heightCm: settings.heightCm }) : null;
}

function endStep(state: WorkoutState, context: ActivityContext): void {
  state.isFinished = state.stepIndex === state.steps.length - 1;
  if (state.isFinished) return;
  const step = state.steps[++state.stepIndex];
  state.results.push({ durationMs: 0, count: 0 });
  state.stepTickCount = 0;
  state.detector = createDetector(step, context);
  state.lastFeedbackMs = context.elapsedMs;
  context.hint = null;
  playSound(context, isRest(step) ? 'milestone' : 'go');
}

export const WORKOUT_RULES: ActivityRules<WorkoutState> = {
  createState(context) {
    const { steps } = workoutParametersSchema.parse(context.settings.parameters);
    return {
      steps,
      results: [{ durationMs: 0, count: 0 }],
      stepIndex: 0,
      stepTickCount: 0,
      detector: createDetector(steps[0], context),
      isFinished: false,
      promptEndMs: 0,
      lastFeedbackMs: 0,
    };
  },

  applyPose(state, context, player, captureTimeMs) {
    for (const event of state.detector?.processPose(player.pose, captureTimeMs) ?? []) {
      applyDetectorEvent(state, context, player, event);
    }
  },

  advanceState(state, context) {
    state.stepTickCount += 1;
    state.results[state.stepIndex].durationMs = getStepElapsedMs(state);
    announcePrompts(state, context);
    remindIdlePlayer(state, context);
    if (getStepRemainingMs(state) <= 0) endStep(state, context);
  },

  applyCommand(state, context, name) {
    if (name === SKIP_COMMAND) endStep(state, context);
  },

  isFinished: (state) => state.isFinished,

  getResult: ({ steps, results }) => ({ statistics: createWorkoutStatistics(steps, results) }),

  getSegment(state) {
    const step = getCurrentStep(state);
    const isOnFloor = isFloorExercise(getDemonstratedStep(state).exercise);
    return {
      met: step.met,
      framing: isOnFloor ? 'floor' : 'full-body',
      // The tracker often loses a body on the floor, and a resting player may leave for a drink.
      pausesOnBodyLoss: !isRest(step) && !isOnFloor && !EXERCISES[step.exercise].reachesFloor,
    };
  },
};
