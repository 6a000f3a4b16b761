import { formatISO } from 'date-fns/formatISO';

/** Returns the calendar date of `time` in the device's time zone, or in that of a `TZDate`, as YYYY-MM-DD. */
export function getLocalDate(time: Date | number): string {
  return formatISO(time, { representation: 'date' });
}
