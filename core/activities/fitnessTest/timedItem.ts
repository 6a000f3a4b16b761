import type { DetectorEvent } from '@/core/detectors/types';
import { gradeItem } from '@/core/fitnessTest/grading';
import { TIMED_ITEM_DURATION_SEC } from '@/core/fitnessTest/protocols';
import { addCount, announceHint, playSound } from '@/core/session/feedback';
import { announceRemainingTime } from '@/core/session/timeCues';
import { BODY_LOSS_TIMEOUT_MS, TICK_MS } from '@/core/session/timing';
import type { ActivityContext } from '@/core/session/types';

import { getCurrentItem, getRemainingSec } from './selectors';
import { failMeasurement, startRest } from './transitions';
import type { FitnessTestState } from './types';

/** A longer interval between two poses can hide a repetition, and counts as untracked time. */
const MAX_POSE_INTERVAL_MS = 400;
const MAX_UNTRACKED_DURATION_MS = 0.15 * TIMED_ITEM_DURATION_SEC * 1000;
const UNSEEN_HINT_DELAY_MS = 1000;

export function applyTimedEvent(
  state: FitnessTestState,
  context: ActivityContext,
  event: DetectorEvent,
): void {
  if (event.type === 'rejection')
    return announceHint(context, { key: `detectors.rejection.${event.reason}` });
  state.repetitionCount += 1;
  addCount(context, 0, 1);
  playSound(context, getCurrentItem(state) === 'rope' ? 'jump' : 'hit');
}

export function advanceTimedItem(state: FitnessTestState, context: ActivityContext): void {
  // Two rested half-minutes are not one minute.
  if (context.pauseCount > state.initialPauseCount) return failMeasurement(state, context, 'interrupted');

  const unseenMs = context.elapsedMs - state.lastPoseMs;
  if (unseenMs > MAX_POSE_INTERVAL_MS) state.untrackedDurationMs += TICK_MS;
  if (unseenMs > UNSEEN_HINT_DELAY_MS) announceHint(context, { key: 'detectors.rejection.stayInView' });
  if (unseenMs > BODY_LOSS_TIMEOUT_MS || state.untrackedDurationMs > MAX_UNTRACKED_DURATION_MS)
    return failMeasurement(state, context, 'bodyLost');

  const remainingSec = getRemainingSec(state);
  if (Number.isInteger(remainingSec)) announceRemainingTime(context, remainingSec);
  if (remainingSec > 0) return;
  if (state.repetitionCount === 0) return failMeasurement(state, context, 'nothingMeasured');
  const item = getCurrentItem(state);
  state.results[item] = gradeItem(item, state.repetitionCount, state.subject);
  startRest(state, context);
}
