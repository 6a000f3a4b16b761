import { EXERCISES, isRest } from '@/core/fitness/exercises';
import { TRANSITION_STEP } from '@/core/fitness/workoutSteps';
import { playSound, showHint, speakMessage } from '@/core/session/feedback';
import { FINAL_COUNTDOWN_SEC } from '@/core/session/timeCues';
import { TICKS_PER_SEC } from '@/core/session/timing';
import type { ActivityContext, Message } from '@/core/session/types';

import { getAdjoiningStep, getCurrentStep, getDemonstratedStep, PREVIEW_DURATION_SEC } from './selectors';
import type { NamedStep, WorkoutState } from './types';

const PROMPT_DURATION_MS = 3000;
const CORRECTION_DURATION_MS = 2000;
const MIN_HALFWAY_DURATION_SEC = 30;
/** In a shorter step, a second prompt would cut off the first. */
const MIN_PREVIEW_STEP_DURATION_SEC = 15;

export function getPositionMessage({ exercise }: NamedStep): Message {
  return { key: `fitness.positions.${EXERCISES[exercise].position}` };
}

function describeStep({ name, exercise, durationSec }: NamedStep): Message['values'] {
  return { name, seconds: durationSec, position: EXERCISES[exercise].position };
}

function speakPrompt(
  state: WorkoutState,
  context: ActivityContext,
  message: Message,
  durationMs = PROMPT_DURATION_MS,
): void {
  speakMessage(context, message);
  state.promptEndMs = context.elapsedMs + durationMs;
}

/** Shows a correction or reminder, and speaks it unless a prompt is being spoken. */
export function announceCorrection(state: WorkoutState, context: ActivityContext, message: Message): void {
  state.lastFeedbackMs = context.elapsedMs;
  showHint(context, message, CORRECTION_DURATION_MS);
  if (context.elapsedMs >= state.promptEndMs) speakPrompt(state, context, message, CORRECTION_DURATION_MS);
}

function announceStep(state: WorkoutState, context: ActivityContext): void {
  const step = getCurrentStep(state);
  const move = getDemonstratedStep(state);
  const values = describeStep(move);
  if (isRest(step)) {
    const key = step.moveId === TRANSITION_STEP.moveId ? 'fitness.prompts.next' : 'fitness.prompts.rest';
    speakPrompt(state, context, { key, values });
    return showHint(context, getPositionMessage(move), step.durationSec * 1000);
  }
  const previousMove = state.steps.slice(0, state.stepIndex).findLast((earlierStep) => !isRest(earlierStep));
  const isNewPosition =
    previousMove && EXERCISES[previousMove.exercise].position !== EXERCISES[move.exercise].position;
  const isLast = previousMove && state.stepIndex === state.steps.length - 1;
  speakPrompt(state, context, {
    key: isLast ? 'fitness.prompts.startLast' : 'fitness.prompts.start',
    values,
  });
  if (isNewPosition) showHint(context, getPositionMessage(move));
}

/** Gives the prompts that are due at the current tick of the current step. */
export function announcePrompts(state: WorkoutState, context: ActivityContext): void {
  if (state.stepTickCount === 1) return announceStep(state, context);
  const step = getCurrentStep(state);
  const remainingSec = step.durationSec - state.stepTickCount / TICKS_PER_SEC;

  if (remainingSec === step.durationSec / 2 && !isRest(step)) {
    if (EXERCISES[step.exercise].isOneSided) {
      const message = { key: 'fitness.prompts.switchSides' };
      playSound(context, 'whistle');
      speakPrompt(state, context, message);
      showHint(context, message, PROMPT_DURATION_MS);
    } else if (step.durationSec >= MIN_HALFWAY_DURATION_SEC) {
      speakPrompt(state, context, { key: 'fitness.prompts.halfway' }, CORRECTION_DURATION_MS);
    }
  }
  if (remainingSec === PREVIEW_DURATION_SEC && step.durationSec >= MIN_PREVIEW_STEP_DURATION_SEC) {
    const nextMove = getAdjoiningStep(state);
    if (nextMove)
      speakPrompt(
        state,
        context,
        { key: 'fitness.prompts.next', values: describeStep(nextMove) },
        remainingSec * 1000,
      );
    else if (isRest(step)) speakPrompt(state, context, { key: 'fitness.prompts.getReady' });
  }
  if (Number.isInteger(remainingSec) && remainingSec > 0 && remainingSec <= FINAL_COUNTDOWN_SEC)
    playSound(context, 'countdown');
}
