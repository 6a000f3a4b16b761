import type { ItemResult } from '@/core/schemas/fitnessTest';
import { isMinor, type Profile } from '@/core/schemas/profile';
import type { SessionRecord } from '@/core/schemas/session';
import { getUnrankedReason, isStandardMode } from '@/core/session/ranking';

import { getTestSubject, gradeItem } from './grading';

/** Grades a minor's unbroken solo minute of rope as the test does. Any other session has no grade. */
export function gradeRopeSession(record: SessionRecord, profile: Profile): ItemResult | null {
  const isTestMinute =
    record.activity === 'rope' && isStandardMode(record) && getUnrankedReason(record) === null;
  if (!isTestMinute || record.count === 0 || !isMinor(profile.birthYear, parseInt(record.localDate, 10)))
    return null;
  return gradeItem('rope', record.count, getTestSubject(profile, record.localDate));
}
