import { secondsInMinute } from 'date-fns/constants';

import { computeSum } from '@/core/math/scalar';

import type { Aggregate } from './counters';

const DAYS_PER_PAGE = 366;

/** A page is an aggregate with one counter per day index: active seconds, by the goal in minutes at the time. */
export function getDayPageId(dayIndex: number): string {
  return `days${Math.floor(dayIndex / DAYS_PER_PAGE)}`;
}

/** The lowest of a day's goals applies, so that raising the goal never takes a day back. */
export function isGoalReached(page: Aggregate, dayIndex: number, currentGoalMin = Infinity): boolean {
  const durationsSec = page[dayIndex];
  if (durationsSec === undefined) return false;
  const goalMin = Math.min(currentGoalMin, ...Object.keys(durationsSec).map(Number));
  return computeSum(Object.values(durationsSec)) >= goalMin * secondsInMinute;
}
