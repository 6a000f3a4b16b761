import { TZDate, tzOffset } from '@date-fns/tz';

import { ApiError } from '@/core/api/errors';
import { getLocalDate } from '@/core/time/localDate';

const MAX_UTC_OFFSET_MIN = 14 * 60;

/** Returns the date at `timeMs` in `timeZone`, as YYYY-MM-DD. */
export function getZonedDate(timeMs: number, timeZone: string): string {
  // `tzOffset` returns NaN for an unknown name, and accepts any fixed offset, such as "+99:00".
  const isValidZone = Math.abs(tzOffset(timeZone, new Date(timeMs))) <= MAX_UTC_OFFSET_MIN;
  if (!isValidZone) throw new ApiError('invalid-input', `timeZone ${timeZone} is unknown.`);
  return getLocalDate(new TZDate(timeMs, timeZone));
}
