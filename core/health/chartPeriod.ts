import { add } from 'date-fns/add';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';

import { getLocalDate } from '@/core/time/localDate';

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Both dates are inclusive, as YYYY-MM-DD. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export interface ChartPeriod extends DateRange {
  unit: PeriodUnit;
  /** One per bar: the months of a year, otherwise days. */
  intervals: DateRange[];
}

const PERIOD_STARTS = { week: startOfISOWeek, month: startOfMonth, year: startOfYear };

/** Returns the period `offset` periods after the one that contains `today`. */
export function getChartPeriod(unit: PeriodUnit, today: string, offset: number): ChartPeriod {
  const start = add(PERIOD_STARTS[unit](parseISO(today)), { [`${unit}s`]: offset });
  const nextStart = add(start, { [`${unit}s`]: 1 });
  const end = subDays(nextStart, 1);
  const starts = unit === 'year' ? eachMonthOfInterval({ start, end }) : eachDayOfInterval({ start, end });
  return {
    unit,
    fromDate: getLocalDate(start),
    toDate: getLocalDate(end),
    intervals: starts.map((intervalStart, index) => ({
      fromDate: getLocalDate(intervalStart),
      toDate: getLocalDate(subDays(starts[index + 1] ?? nextStart, 1)),
    })),
  };
}
