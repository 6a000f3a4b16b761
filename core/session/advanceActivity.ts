import { MAX_SESSION_DURATION_SEC } from '@/core/schemas/session';

import { getSegment, getTargetProgress, getTimerSec, getTotal } from './selectors';
import { announceRemainingTime } from './timeCues';
import { convertTicksToMs, TICK_SEC, TICKS_PER_SEC } from './timing';
import { finishSession } from './transitions';
import type { Session } from './types';

function completeSecond(session: Session): void {
  session.countTimeline.push(getTotal(session, 'count'));
  session.scoreTimeline.push(getTotal(session, 'score'));
  if (session.settings.mode === 'timed') announceRemainingTime(session, getTimerSec(session));
}

function hasReachedTarget(session: Session): boolean {
  const { mode, target } = session.settings;
  if (mode === 'timed') return session.elapsedMs >= target * 1000;
  return mode === 'count' && getTargetProgress(session) >= target;
}

/** Advances a running session's active time and game by one tick. */
export function advanceActivity(session: Session): void {
  const { rules, state } = session;
  session.activeTickCount += 1;
  session.elapsedMs = convertTicksToMs(session.activeTickCount);
  session.metSeconds += getSegment(session).met * TICK_SEC;
  if (session.hint && session.elapsedMs >= session.hint.endMs) session.hint = null;
  rules.advanceState?.(state, session);
  if (session.activeTickCount % TICKS_PER_SEC === 0) completeSecond(session);

  if (hasReachedTarget(session)) finishSession(session, true);
  // A game that is lost before its count target must not set a shortest-time record.
  else if (rules.isFinished?.(state, session)) finishSession(session, session.settings.mode !== 'count');
  else if (session.elapsedMs >= MAX_SESSION_DURATION_SEC * 1000) finishSession(session, false);
}
