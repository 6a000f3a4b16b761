import { afterEach, expect, test, vi } from 'vitest';

import { mergeEnrollments } from '@/core/schemas/enrollment';

import {
  addCompletedDay,
  createSchedule,
  findPendingDay,
  getEnrollmentState,
  getPlanProgress,
} from './planSchedule';

const PLAN = { days: 5, routineIds: ['first', null, 'second'] };
const createEnrollment = (completedDays, state = 'active') => ({
  startDate: '2026-10-23',
  completedDays,
  state,
});

afterEach(() => vi.unstubAllEnvs());

test('a schedule repeats its routines on consecutive dates, also across a clock change', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  expect(
    createSchedule(PLAN, createEnrollment([1]), '2026-10-26').map(({ date, routineId, status }) => [
      date,
      routineId,
      status,
    ]),
  ).toEqual([
    ['2026-10-23', 'first', 'completed'],
    ['2026-10-24', null, 'rest'],
    ['2026-10-25', 'second', 'missed'],
    ['2026-10-26', 'first', 'due'],
    ['2026-10-27', null, 'rest'],
  ]);
});

test.each([
  [[], '2026-10-26', 4],
  [[4], '2026-10-26', 1],
  [[1], '2026-12-01', 3],
  [[1], '2026-10-24', undefined],
])('with days %j done on %s, the pending day is %s', (completedDays, today, expectedDayNumber) => {
  expect(findPendingDay(createSchedule(PLAN, createEnrollment(completedDays), today))?.dayNumber).toBe(
    expectedDayNumber,
  );
});

test('the last workout completes the plan, and rest days do not count', () => {
  expect(getPlanProgress(PLAN, [1, 2])).toEqual({ completedCount: 1, workoutCount: 3 });
  expect(addCompletedDay(PLAN, createEnrollment([1]), 1)).toEqual(createEnrollment([1]));
  expect(addCompletedDay(PLAN, createEnrollment([1, 4]), 3)).toEqual(
    createEnrollment([1, 3, 4], 'completed'),
  );
});

test('the days of two devices complete a plan together, and a quit plan stays quit', () => {
  expect(getEnrollmentState(PLAN, mergeEnrollments(createEnrollment([1, 3]), createEnrollment([1, 4])))).toBe(
    'completed',
  );
  expect(mergeEnrollments(createEnrollment([], 'quit'), createEnrollment([1]))).toEqual(
    createEnrollment([1], 'quit'),
  );
});
