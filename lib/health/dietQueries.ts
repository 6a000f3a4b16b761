import { computeSum } from '@/core/math/scalar';
import type { MealEntry } from '@/core/schemas/meal';
import type { SqlExecutor } from '@/lib/db/accountDatabase';
import { readRecords, type StoredRecord } from '@/lib/db/recordQueries';
import { readDailyTotals } from '@/lib/db/totalQueries';

const SEARCHED_MEAL_COUNT = 100;
const RECENT_MEAL_COUNT = 6;

export interface DietDay {
  meals: StoredRecord<'meal'>[];
  eatenKcal: number;
  /** By exercise only. */
  burnedKcal: number;
}

export async function readDietDay(executor: SqlExecutor, date: string): Promise<DietDay> {
  const range = { fromDate: date, toDate: date };
  const meals = await readRecords(executor, 'meal', range);
  const [totals] = await readDailyTotals(executor, range);
  return { meals, eatenKcal: computeSum(meals.map(({ kcal }) => kcal)), burnedKcal: totals?.calories ?? 0 };
}

/** Returns the latest meal of each name, newest first. Letter case does not distinguish names. */
export async function readRecentMeals(executor: SqlExecutor): Promise<MealEntry[]> {
  const meals = await readRecords(executor, 'meal', { isNewestFirst: true, limit: SEARCHED_MEAL_COUNT });
  const names = meals.map(({ name }) => name.toLowerCase());
  return meals.filter((_, index) => names.indexOf(names[index]) === index).slice(0, RECENT_MEAL_COUNT);
}
