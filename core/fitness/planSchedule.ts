import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import { type Enrollment, mergeEnrollments } from '@/core/schemas/enrollment';
import type { Plan } from '@/core/schemas/plan';
import { getLocalDate } from '@/core/time/localDate';

/** `due` is today's workout, and `missed` an earlier one, which can be made up. */
export type PlanDayStatus = 'rest' | 'completed' | 'missed' | 'due' | 'upcoming';

export interface PlanDay {
  /** From 1. */
  dayNumber: number;
  date: string;
  routineId: string | null;
  status: PlanDayStatus;
}

export interface PlanProgress {
  completedCount: number;
  workoutCount: number;
}

function getPlanRoutineIds({ days, routineIds }: Plan): (string | null)[] {
  return Array.from({ length: days }, (_, index) => routineIds[index % routineIds.length]);
}

/** `today` is a local date. */
export function createSchedule(
  plan: Plan,
  { startDate, completedDays }: Pick<Enrollment, 'startDate' | 'completedDays'>,
  today: string,
): PlanDay[] {
  return getPlanRoutineIds(plan).map((routineId, index) => {
    const dayNumber = index + 1;
    const date = getLocalDate(addDays(parseISO(startDate), index));
    const pendingStatus = date < today ? 'missed' : date === today ? 'due' : 'upcoming';
    const workoutStatus = completedDays.includes(dayNumber) ? 'completed' : pendingStatus;
    return { dayNumber, date, routineId, status: routineId === null ? 'rest' : workoutStatus };
  });
}

/** Returns the dates that joining today would give. */
export function createPreviewSchedule(plan: Plan, today: string): PlanDay[] {
  const yesterday = getLocalDate(addDays(parseISO(today), -1));
  return createSchedule(plan, { startDate: today, completedDays: [] }, yesterday);
}

export function isPending({ status }: PlanDay): boolean {
  return status === 'due' || status === 'missed';
}

/** Returns today's workout if it is not done, otherwise the earliest missed one. */
export function findPendingDay(schedule: readonly PlanDay[]): PlanDay | undefined {
  return schedule.find(({ status }) => status === 'due') ?? schedule.find(isPending);
}

export function getPlanProgress(plan: Plan, completedDays: readonly number[]): PlanProgress {
  const workoutDays = getPlanRoutineIds(plan).flatMap((routineId, index) =>
    routineId === null ? [] : [index + 1],
  );
  return {
    completedCount: workoutDays.filter((dayNumber) => completedDays.includes(dayNumber)).length,
    workoutCount: workoutDays.length,
  };
}

/** Two devices can each finish some of the last days, so the days decide completion, not only `state`. */
export function getEnrollmentState(plan: Plan, enrollment: Enrollment): Enrollment['state'] {
  const { completedCount, workoutCount } = getPlanProgress(plan, enrollment.completedDays);
  return completedCount === workoutCount ? 'completed' : enrollment.state;
}

export function addCompletedDay(plan: Plan, enrollment: Enrollment, dayNumber: number): Enrollment {
  const merged = mergeEnrollments(enrollment, { ...enrollment, completedDays: [dayNumber] });
  return { ...merged, state: getEnrollmentState(plan, merged) };
}
