import { TZDate } from '@date-fns/tz';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { ActivityId } from '@/core/activities/ids';
import { getZonedTimeRange } from '@/core/time/getZonedTimeRange';
import { getLocalDate } from '@/core/time/localDate';
import type { TimeRange } from '@/core/time/timeRange';

import type { LeaderboardPeriod } from './leaderboard';

export interface Board {
  id: string;
  activity: ActivityId;
  /** Null for the all-time board. */
  timeRange: TimeRange | null;
}

/** Returns the leaderboard that is open at `timeMs`. For the server, like `getZonedTimeRange`. */
export function getBoard(
  activity: ActivityId,
  period: LeaderboardPeriod,
  timeMs: number,
  timeZone: string,
): Board {
  const id = `${activity}_${period}`;
  if (period === 'allTime') return { id, activity, timeRange: null };
  const time = new TZDate(timeMs, timeZone);
  const [startDate, endDate] = (
    period === 'daily' ? [time, time] : [startOfISOWeek(time), endOfISOWeek(time)]
  ).map(getLocalDate);
  return { id: `${id}_${startDate}`, activity, timeRange: getZonedTimeRange(startDate, endDate, timeZone) };
}
