import { TEST_ITEMS, type FitnessTest, type TestItem, type TestSubject } from '@/core/schemas/fitnessTest';
import type { SessionRecord } from '@/core/schemas/session';

import { computeOverallGrade, gradeItem } from './grading';

export type ItemValues = Partial<Record<TestItem, number>>;

/** Grades a test session, whose `statistics` hold the measured values by item. Null when there is none. */
export function createFitnessTest(
  {
    id,
    startedAt,
    localDate,
    statistics,
  }: Pick<SessionRecord, 'id' | 'startedAt' | 'localDate' | 'statistics'>,
  subject: TestSubject,
): FitnessTest | null {
  const items = TEST_ITEMS.filter((item) => item in statistics).map((item) =>
    gradeItem(item, statistics[item], subject),
  );
  if (items.length === 0) return null;
  const overallGrade = computeOverallGrade(items.map(({ grade }) => grade));
  return { id, takenAt: startedAt, localDate, subject, items, overallGrade };
}
