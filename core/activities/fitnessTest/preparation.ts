import { isTimedItem } from '@/core/fitnessTest/protocols';
import { playSound, showHint, speakMessage } from '@/core/session/feedback';
import { announceCountdownSecond } from '@/core/session/timeCues';
import { convertTicksToMs, FRAMING_DURATION_MS, TICK_MS, TICKS_PER_SEC } from '@/core/session/timing';
import type { ActivityContext, Message } from '@/core/session/types';

import { startDistanceItem } from './distanceItem';
import { getCurrentItem, getRemainingSec } from './selectors';
import { enterPhase, startMeasuring } from './transitions';
import type { FitnessTestState } from './types';

/** Time to hear the instructions and watch the demonstration, even for someone who is already in position. */
const BRIEFING_DURATION_MS = 8000;
const FRAMING_TIMEOUT_MS = 120_000;
const FRAMING_DECAY_RATE = 3;
const HINT_REFRESH_INTERVAL_MS = 500;
const REMINDER_INTERVAL_TICKS = 12 * TICKS_PER_SEC;

function getFramingMessage(state: FitnessTestState, { players }: ActivityContext): Message {
  const hint = players[0].framingHint;
  if (state.framedDurationMs > 0) return { key: 'activity.framing.ready' };
  // A body in the wrong posture is reported as `nobody` or `lieDown`; the item's own words are more exact.
  const needsPosition =
    hint === null || hint === 'lieDown' || (hint === 'nobody' && players[0].pose !== null);
  return {
    key: needsPosition ? `fitnessTest.items.${getCurrentItem(state)}.position` : `activity.framing.${hint}`,
  };
}

export function advanceFraming(state: FitnessTestState, context: ActivityContext): void {
  const elapsedMs = convertTicksToMs(state.phaseTickCount);
  const isReady =
    elapsedMs > BRIEFING_DURATION_MS &&
    context.players[0].framingHint === null &&
    state.controlGesture.heldDurationMs === 0;
  state.framedDurationMs = Math.max(
    0,
    state.framedDurationMs + (isReady ? 1 : -FRAMING_DECAY_RATE) * TICK_MS,
  );
  if (!context.hint) showHint(context, getFramingMessage(state, context), HINT_REFRESH_INTERVAL_MS);
  if (state.phaseTickCount % REMINDER_INTERVAL_TICKS === 0)
    speakMessage(context, getFramingMessage(state, context));

  if (elapsedMs >= FRAMING_TIMEOUT_MS) return enterPhase(state, context, 'rest');
  if (state.framedDurationMs < FRAMING_DURATION_MS) return;
  if (!isTimedItem(getCurrentItem(state))) return startDistanceItem(state, context);
  enterPhase(state, context, 'countdown');
  announceCountdownSecond(context, getRemainingSec(state));
}

export function advanceCountdown(state: FitnessTestState, context: ActivityContext): void {
  const remainingSec = getRemainingSec(state);
  if (Number.isInteger(remainingSec)) announceCountdownSecond(context, remainingSec);
  if (remainingSec > 0) return;
  startMeasuring(state, context);
  playSound(context, 'go');
}
