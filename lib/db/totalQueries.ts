import { and, between, eq, sum } from 'drizzle-orm';

import type { ActivityId } from '@/core/activities/ids';
import { computeSum } from '@/core/math/scalar';
import { computeXp } from '@/core/progress/xp';

import type { SqlExecutor } from './accountDatabase';
import { readAchievements } from './progressQueries';
import { dailyTotals, lifetimeTotals } from './schema';

export interface Totals {
  sessionCount: number;
  durationSec: number;
  /** The account holder's own count. */
  count: number;
  calories: number;
}

export type DailyTotals = Totals & { localDate: string };
export type LifetimeTotals = Totals & { activity: ActivityId };

export const EMPTY_TOTALS: Totals = { sessionCount: 0, durationSec: 0, count: 0, calories: 0 };

/** Returns one row per day with a session, oldest first. Both dates are inclusive. */
export function readDailyTotals(
  executor: SqlExecutor,
  { fromDate, toDate, activity }: { fromDate: string; toDate: string; activity?: ActivityId },
): Promise<DailyTotals[]> {
  return executor
    .select({
      localDate: dailyTotals.localDate,
      sessionCount: sum(dailyTotals.sessionCount).mapWith(Number),
      durationSec: sum(dailyTotals.durationSec).mapWith(Number),
      count: sum(dailyTotals.count).mapWith(Number),
      calories: sum(dailyTotals.calories).mapWith(Number),
    })
    .from(dailyTotals)
    .where(
      and(between(dailyTotals.localDate, fromDate, toDate), activity && eq(dailyTotals.activity, activity)),
    )
    .groupBy(dailyTotals.localDate)
    .orderBy(dailyTotals.localDate);
}

/** Returns one row per activity with a session. */
export function readLifetimeTotals(executor: SqlExecutor): Promise<LifetimeTotals[]> {
  return executor.select().from(lifetimeTotals);
}

export async function readXp(executor: SqlExecutor): Promise<number> {
  const totals = await readLifetimeTotals(executor);
  const totalDurationSec = computeSum(totals.map((total) => total.durationSec));
  return computeXp(totalDurationSec, (await readAchievements(executor)).unlockedCount);
}
