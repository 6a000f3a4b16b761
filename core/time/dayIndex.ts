import { millisecondsInDay } from 'date-fns/constants';

/** Returns the days since 1970-01-01. A bare date parses as UTC, so time zones and DST have no effect. */
export function getDayIndex(localDate: string): number {
  return Date.parse(localDate) / millisecondsInDay;
}

export function shiftLocalDate(localDate: string, offsetDays: number): string {
  return new Date((getDayIndex(localDate) + offsetDays) * millisecondsInDay).toISOString().slice(0, 10);
}
