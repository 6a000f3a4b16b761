import { randomUUID } from 'expo-crypto';

import { addCompletedDay, createSchedule, isPending } from '@/core/fitness/planSchedule';
import type { Enrollment } from '@/core/schemas/enrollment';
import type { Plan } from '@/core/schemas/plan';
import { getLocalDate } from '@/core/time/localDate';
import type { SqlExecutor } from '@/lib/db/accountDatabase';
import { getDatabase } from '@/lib/db/currentDatabase';
import { readRecords, type StoredRecord } from '@/lib/db/recordQueries';
import { writeEdit } from '@/lib/db/recordRows';
import { saveRecord } from '@/lib/db/recordStore';

/** Only this enrollment can be active, even after two offline devices have each joined a plan. */
export async function readLatestEnrollment(
  executor: SqlExecutor,
): Promise<StoredRecord<'enrollment'> | null> {
  const enrollments = await readRecords(executor, 'enrollment', { isNewestFirst: true, limit: 1 });
  return enrollments.at(0) ?? null;
}

/** Starts `planId` today, and quits the active plan. */
export function joinPlan(planId: string): Promise<void> {
  return getDatabase().write('edit', async (executor) => {
    const previous = await readLatestEnrollment(executor);
    if (previous?.state === 'active')
      await writeEdit(executor, 'enrollment', previous.id, { ...previous, state: 'quit' });
    const nowMs = Date.now();
    // The new enrollment must sort last even if the clock that dated `previous` was ahead.
    const createdAt = new Date(
      Math.max(nowMs, previous ? Date.parse(previous.createdAt) + 1 : 0),
    ).toISOString();
    const id = randomUUID();
    await writeEdit(executor, 'enrollment', id, {
      id,
      planId,
      startDate: getLocalDate(nowMs),
      completedDays: [],
      state: 'active',
      createdAt,
    });
  });
}

export function quitPlan(enrollment: Enrollment): Promise<void> {
  return saveRecord('enrollment', { ...enrollment, state: 'quit' });
}

/** Does nothing unless `plan` is active, and `dayNumber` is due or missed and schedules `routineId`. */
export function completePlanDay(plan: Plan, dayNumber: number, routineId: string): Promise<void> {
  return getDatabase().write('edit', async (executor) => {
    const enrollment = await readLatestEnrollment(executor);
    if (enrollment?.planId !== plan.id || enrollment.state !== 'active') return;
    const day = createSchedule(plan, enrollment, getLocalDate(Date.now())).find(
      (candidate) => candidate.dayNumber === dayNumber,
    );
    if (day?.routineId !== routineId || !isPending(day)) return;
    await writeEdit(executor, 'enrollment', enrollment.id, addCompletedDay(plan, enrollment, dayNumber));
  });
}
