import { QueryObserver } from '@tanstack/react-query';
import { beforeEach, expect, test, vi } from 'vitest';

import { openMemoryDatabase } from '@/dev/database/openMemoryDatabase';
import { createSampleMeal } from '@/dev/database/sampleRecords';
import { LOCAL_QUERY_KEY, queryClient } from '@/lib/queryClient';

import { getDatabase, setDatabase } from './currentDatabase';
import { readRecords, type RecordFilter } from './recordQueries';
import { deleteRecord, saveRecord } from './recordStore';

const readMeals = (filter?: RecordFilter) =>
  getDatabase().read((executor) => readRecords(executor, 'meal', filter));

beforeEach(async () => setDatabase(await openMemoryDatabase()));

test('an edit replaces the record, and an invalid edit changes nothing', async () => {
  const meal = createSampleMeal();
  await saveRecord('meal', meal);
  await saveRecord('meal', { ...meal, kcal: 600 });
  await expect(saveRecord('meal', { ...meal, kcal: 5001 })).rejects.toThrow();
  expect(await readMeals()).toMatchObject([{ kcal: 600, syncState: 'pending' }]);
});

test('a deletion is final', async () => {
  const meal = createSampleMeal();
  await saveRecord('meal', meal);
  await deleteRecord('meal', meal.id);
  await saveRecord('meal', meal);
  expect(await readMeals()).toEqual([]);
});

test('a date range includes both of its ends', async () => {
  for (const day of [1, 2, 3, 4]) await saveRecord('meal', createSampleMeal({ date: `2026-03-0${day}` }));
  const meals = await readMeals({ fromDate: '2026-03-02', toDate: '2026-03-03', isNewestFirst: true });
  expect(meals.map(({ date }) => date)).toEqual(['2026-03-03', '2026-03-02']);
});

test('a query shows writes that overlap its first fetch and each other', async () => {
  const observer = new QueryObserver(queryClient, {
    queryKey: LOCAL_QUERY_KEY,
    queryFn: () => readMeals(),
    staleTime: Infinity,
  });
  const unsubscribe = observer.subscribe(() => {});
  await Promise.all([1, 2, 3].map(() => saveRecord('meal', createSampleMeal())));
  await vi.waitFor(() => expect(observer.getCurrentResult().data).toHaveLength(3));
  unsubscribe();
});

test('a change of account empties the query cache', async () => {
  queryClient.setQueryData(LOCAL_QUERY_KEY, [createSampleMeal()]);
  setDatabase(await openMemoryDatabase('other'));
  expect(queryClient.getQueryData(LOCAL_QUERY_KEY)).toBeUndefined();
});
