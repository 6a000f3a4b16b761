import { secondsInMinute } from 'date-fns/constants';

import { computeSum } from '@/core/math/scalar';
import { getDayIndex } from '@/core/time/dayIndex';

import type { ChartPeriod, DateRange } from './chartPeriod';

export const CHART_METRICS = ['minutes', 'calories', 'count'] as const;
export type ChartMetric = (typeof CHART_METRICS)[number];

interface Day {
  localDate: string;
  sessionCount: number;
  durationSec: number;
  calories: number;
  count: number;
}

export interface RangeSummary extends DateRange {
  total: number;
  /** Over the days that have begun, including those without a session. */
  dailyAverage: number;
}

export interface PeriodSummary extends RangeSummary {
  intervals: RangeSummary[];
  sessionCount: number;
  activeDayCount: number;
  bestDayValue: number;
}

function sumMetric(days: readonly Day[], metric: ChartMetric): number {
  if (metric === 'minutes') return computeSum(days.map((day) => day.durationSec)) / secondsInMinute;
  return computeSum(days.map((day) => day[metric]));
}

/** `days` holds the days of `period` that have a session. */
export function summarizePeriod(
  period: ChartPeriod,
  days: readonly Day[],
  metric: ChartMetric,
  today: string,
): PeriodSummary {
  function summarizeRange({ fromDate, toDate }: DateRange): RangeSummary {
    const rangeDays = days.filter(({ localDate }) => localDate >= fromDate && localDate <= toDate);
    const total = sumMetric(rangeDays, metric);
    const elapsedDayCount = getDayIndex(toDate < today ? toDate : today) - getDayIndex(fromDate) + 1;
    return { fromDate, toDate, total, dailyAverage: total / Math.max(1, elapsedDayCount) };
  }

  return {
    ...summarizeRange(period),
    intervals: period.intervals.map(summarizeRange),
    sessionCount: computeSum(days.map((day) => day.sessionCount)),
    activeDayCount: days.length,
    bestDayValue: Math.max(0, ...days.map((day) => sumMetric([day], metric))),
  };
}
