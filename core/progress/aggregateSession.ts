import { DEFAULT_DAILY_GOAL_MIN } from '@/core/schemas/profile';
import type { SessionRecord } from '@/core/schemas/session';
import { isWithinRateLimit } from '@/core/session/ranking';
import { getDayIndex } from '@/core/time/dayIndex';

import { addToCounter, type AggregateSet } from './counters';
import { getContribution } from './getContribution';
import { getDayPageId, isGoalReached } from './goalDays';
import { MEASURES, STREAK_MEASURE } from './measures';

/** The aggregate with one counter per measure. */
export const MEASURE_AGGREGATE_ID = 'measures';
/** A longer streak is counted as this long, which bounds the days that one session can affect. */
export const MAX_COUNTED_STREAK_DAYS = 30;

type Sign = 1 | -1;

/** Returns the ids of the aggregates that `aggregateSession` needs for `sessions`. */
export function getAggregateIds(sessions: readonly SessionRecord[]): string[] {
  const pageIds = sessions.flatMap(({ localDate }) =>
    [-1, 1].map((direction) => getDayPageId(getDayIndex(localDate) + direction * MAX_COUNTED_STREAK_DAYS)),
  );
  return [MEASURE_AGGREGATE_ID, ...new Set(pageIds)];
}

/** Keeps a histogram of streak lengths: a day that reaches its goal joins the streaks on either side. */
function aggregateDay(aggregates: AggregateSet, session: SessionRecord, sign: Sign): void {
  const { localDate, durationSec, dailyGoalMin = DEFAULT_DAILY_GOAL_MIN } = session;
  const dayIndex = getDayIndex(localDate);
  const isGoalDay = (index: number): boolean => isGoalReached(aggregates[getDayPageId(index)], index);
  const wasGoalDay = isGoalDay(dayIndex);
  addToCounter(aggregates[getDayPageId(dayIndex)], String(dayIndex), dailyGoalMin, sign * durationSec);
  if (isGoalDay(dayIndex) === wasGoalDay) return;

  const [earlierDays, laterDays] = [-1, 1].map((direction) => {
    let dayCount = 0;
    while (dayCount < MAX_COUNTED_STREAK_DAYS && isGoalDay(dayIndex + direction * (dayCount + 1))) dayCount++;
    return dayCount;
  });
  const countStreak = (dayCount: number, amount: number): void => {
    if (dayCount > 0) addToCounter(aggregates[MEASURE_AGGREGATE_ID], STREAK_MEASURE, dayCount, amount);
  };
  countStreak(earlierDays, -sign);
  countStreak(laterDays, -sign);
  countStreak(Math.min(MAX_COUNTED_STREAK_DAYS, earlierDays + 1 + laterDays), sign);
}

/**
 * Adds `session` to `aggregates`, or removes it when `sign` is -1. Devices and the server both run this, so
 * it must not depend on `startedAt`, which the server corrects.
 */
export function aggregateSession(aggregates: AggregateSet, session: SessionRecord, sign: Sign): void {
  aggregateDay(aggregates, session, sign);
  // A workout of holds and timed moves has no count.
  const hasActivity = session.playerResults[0].count > 0 || session.statistics.finishedMoveCount > 0;
  if (!hasActivity || !isWithinRateLimit(session)) return;
  for (const [name, measure] of Object.entries(MEASURES)) {
    const contribution = getContribution(session, measure);
    if (contribution === null) continue;
    addToCounter(aggregates[MEASURE_AGGREGATE_ID], name, contribution.bucket, sign * contribution.amount);
  }
}
