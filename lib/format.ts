import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import i18next, { t } from 'i18next';

/** A `Date`, epoch milliseconds, an ISO timestamp, or a local `yyyy-MM-dd` date. */
export type DateInput = Date | number | string;

const DATE_STYLES = {
  short: { month: 'short', day: 'numeric' },
  long: { year: 'numeric', month: 'short', day: 'numeric' },
  weekday: { weekday: 'short' },
  weekdayAndDate: { weekday: 'short', month: 'short', day: 'numeric' },
  month: { month: 'short' },
  monthAndYear: { year: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

function parseDate(date: DateInput): Date {
  return typeof date === 'string' ? parseISO(date) : new Date(date);
}

export function formatNumber(value: number, maximumFractionDigits = 0): string {
  return value.toLocaleString(i18next.language, { maximumFractionDigits });
}

export function formatDate(date: DateInput, style: keyof typeof DATE_STYLES = 'short'): string {
  return parseDate(date).toLocaleDateString(i18next.language, DATE_STYLES[style]);
}

export function formatTime(date: DateInput): string {
  return parseDate(date).toLocaleTimeString(i18next.language, { hour: 'numeric', minute: '2-digit' });
}

export function formatDateTime(date: DateInput): string {
  return `${formatDate(date)} ${formatTime(date)}`;
}

/** Names the days next to `now`; other dates include the year only when it differs. */
export function formatRelativeDate(date: DateInput, now = new Date()): string {
  const parsedDate = parseDate(date);
  const offsetDays = differenceInCalendarDays(parsedDate, now);
  if (offsetDays === 0) return t('common.today');
  if (offsetDays === -1) return t('common.yesterday');
  if (offsetDays === 1) return t('common.tomorrow');
  return formatDate(parsedDate, parsedDate.getFullYear() === now.getFullYear() ? 'short' : 'long');
}
