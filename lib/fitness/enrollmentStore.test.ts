import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { openMemoryDatabase } from '@/dev/database/openMemoryDatabase';
import { getDatabase, setDatabase } from '@/lib/db/currentDatabase';
import { readRecords } from '@/lib/db/recordQueries';

import { completePlanDay, joinPlan, quitPlan, readLatestEnrollment } from './enrollmentStore';

vi.mock('expo-crypto', () => import('node:crypto'));

const PLAN = { id: 'short-plan', days: 3, routineIds: ['first', null, 'second'] };
const readEnrollment = () => getDatabase().read(readLatestEnrollment);
const setDayOfMonth = (day) => vi.setSystemTime(new Date(2027, 2, day, 12));

beforeEach(async () => {
  setDatabase(await openMemoryDatabase());
  setDayOfMonth(10);
  await joinPlan(PLAN.id);
});
afterEach(() => vi.useRealTimers());

test('joining quits the active plan, even after the clock was set back', async () => {
  setDayOfMonth(9);
  await joinPlan('other-plan');
  expect(await getDatabase().read((executor) => readRecords(executor, 'enrollment'))).toMatchObject([
    { planId: PLAN.id, state: 'quit' },
    { planId: 'other-plan', state: 'active', startDate: '2027-03-09' },
  ]);
});

test('a future day, another routine, another plan and a quit plan complete nothing', async () => {
  await completePlanDay(PLAN, 3, 'second');
  await completePlanDay(PLAN, 1, 'second');
  await completePlanDay({ ...PLAN, id: 'other-plan' }, 1, 'first');
  await quitPlan(await readEnrollment());
  await completePlanDay(PLAN, 1, 'first');
  expect(await readEnrollment()).toMatchObject({ completedDays: [], state: 'quit' });
});

test('making up a missed day completes the plan', async () => {
  setDayOfMonth(12);
  await completePlanDay(PLAN, 3, 'second');
  expect(await readEnrollment()).toMatchObject({ completedDays: [3], state: 'active' });
  await completePlanDay(PLAN, 1, 'first');
  expect(await readEnrollment()).toMatchObject({ completedDays: [1, 3], state: 'completed' });
});
