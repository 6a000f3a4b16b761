import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { t } from 'i18next';

import { getEventPhase } from '@/core/events/scheduledEvent';
import type { TimeRange } from '@/core/time/timeRange';
import { formatDate } from '@/lib/format';

/** Returns the start of an upcoming event, the end of a past one, or the time left, rounded down. */
export function formatEventTime(event: TimeRange, nowMs: number): string {
  const phase = getEventPhase(event, nowMs);
  if (phase === 'upcoming') return t('events.startsOn', { date: formatDate(event.startMs) });
  if (phase === 'ended') return t('events.endedOn', { date: formatDate(event.endMs - 1) });

  const remainingMs = event.endMs - nowMs;
  if (remainingMs >= millisecondsInDay)
    return t('events.daysLeft', { count: Math.floor(remainingMs / millisecondsInDay) });
  if (remainingMs >= millisecondsInHour)
    return t('events.hoursLeft', { count: Math.floor(remainingMs / millisecondsInHour) });
  return t('events.minutesLeft', { count: Math.max(1, Math.floor(remainingMs / millisecondsInMinute)) });
}
