import { TZDate } from '@date-fns/tz';

import type { TimeRange } from './timeRange';

function getDayStartMs(date: string, offsetDays: number, timeZone: string): number {
  const [year, month, day] = date.split('-').map(Number);
  return new TZDate(year, month - 1, day + offsetDays, timeZone).getTime();
}

/** Both dates are inclusive, as YYYY-MM-DD. For the server: Hermes lacks the `Intl` options of `TZDate`. */
export function getZonedTimeRange(startDate: string, endDate: string, timeZone: string): TimeRange {
  return { startMs: getDayStartMs(startDate, 0, timeZone), endMs: getDayStartMs(endDate, 1, timeZone) };
}
