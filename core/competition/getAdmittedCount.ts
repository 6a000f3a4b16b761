import { millisecondsInDay } from 'date-fns/constants';

import type { ActivityId } from '@/core/activities/ids';
import type { SessionRecord } from '@/core/schemas/session';
import { isWithinRateLimit } from '@/core/session/ranking';
import { isInTimeRange, type TimeRange } from '@/core/time/timeRange';

/** The longest time from a session's end to its arrival at the server. */
export const MAX_SYNC_DELAY_MS = 7 * millisecondsInDay;

/** What an event or a team task counts. */
export interface CountingScope extends TimeRange {
  activity: ActivityId;
}

/** Returns the account holder's own count when `session` counts toward `scope`, otherwise 0. */
export function getAdmittedCount(
  session: SessionRecord & { receivedAt: string },
  scope: CountingScope,
): number {
  const startedAtMs = Date.parse(session.startedAt);
  const syncDelayMs = Date.parse(session.receivedAt) - (startedAtMs + session.durationSec * 1000);
  const isAdmitted =
    session.activity === scope.activity &&
    isInTimeRange(startedAtMs, scope) &&
    syncDelayMs <= MAX_SYNC_DELAY_MS &&
    isWithinRateLimit(session);
  return isAdmitted ? session.playerResults[0].count : 0;
}
