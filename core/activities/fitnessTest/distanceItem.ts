import type { DetectorEvent } from '@/core/detectors/types';
import { gradeItem } from '@/core/fitnessTest/grading';
import { getDisplayQuantity } from '@/core/fitnessTest/messages';
import { ITEM_PROTOCOLS } from '@/core/fitnessTest/protocols';
import { addCount, announceHint, playSound, showHint, speakMessage } from '@/core/session/feedback';
import type { ActivityContext, Message } from '@/core/session/types';

import { getCurrentItem } from './selectors';
import { failMeasurement, startMeasuring, startRest } from './transitions';
import type { FitnessTestState } from './types';

const ATTEMPT_TIMEOUT_MS = 45_000;
const RETURN_HINT_DURATION_MS = 3000;
/** Beyond any recorded standing long jump; a longer distance is a tracking error. */
const MAX_DISTANCE_CM = 400;

function getPrompt(state: FitnessTestState): Message {
  return { key: `fitnessTest.items.${getCurrentItem(state)}.prompt` };
}

export function startDistanceItem(state: FitnessTestState, context: ActivityContext): void {
  startMeasuring(state, context);
  playSound(context, 'whistle');
  announceHint(context, getPrompt(state));
}

export function applyDistanceEvent(
  state: FitnessTestState,
  context: ActivityContext,
  event: DetectorEvent,
): void {
  state.lastAttemptMs = context.elapsedMs;
  if (event.type === 'rejection' || event.distanceCm === undefined || event.distanceCm > MAX_DISTANCE_CM) {
    const reason = event.type === 'rejection' ? event.reason : 'stayInView';
    playSound(context, 'miss');
    return announceHint(
      context,
      { key: 'fitnessTest.hints.rejected', values: { reason } },
      RETURN_HINT_DURATION_MS,
    );
  }

  const item = getCurrentItem(state);
  state.attemptsCm.push(event.distanceCm);
  state.results[item] = gradeItem(item, Math.max(...state.attemptsCm), state.subject);
  addCount(context, 0, 1);
  if (state.attemptsCm.length === ITEM_PROTOCOLS[item].attemptCount) return startRest(state, context);

  const { count, unit } = getDisplayQuantity(item, event.distanceCm, context.settings.unitSystem);
  playSound(context, 'perfect');
  speakMessage(context, { key: 'fitnessTest.speech.attempt', values: { count, unit } });
  showHint(context, { key: `fitnessTest.items.${item}.reset` }, RETURN_HINT_DURATION_MS);
}

export function advanceDistanceItem(state: FitnessTestState, context: ActivityContext): void {
  if (!context.hint)
    showHint(context, context.players[0].pose ? getPrompt(state) : { key: 'activity.framing.nobody' });
  if (context.elapsedMs - state.lastAttemptMs < ATTEMPT_TIMEOUT_MS) return;
  if (state.attemptsCm.length > 0) startRest(state, context);
  else failMeasurement(state, context, 'nothingMeasured');
}
