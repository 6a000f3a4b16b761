import { createFitnessTest } from '@/core/fitnessTest/createFitnessTest';
import { getTestSubject } from '@/core/fitnessTest/grading';
import type { SessionRecord } from '@/core/schemas/session';
import { getDatabase } from '@/lib/db/currentDatabase';
import { readProfile } from '@/lib/db/profileStore';
import { saveRecord } from '@/lib/db/recordStore';

/** Grades and stores the items that a test session measured, if any. */
export async function saveFitnessTest(session: SessionRecord, database = getDatabase()): Promise<void> {
  const profile = await database.read(readProfile);
  const test = profile && createFitnessTest(session, getTestSubject(profile, session.localDate));
  if (test) await saveRecord('fitnessTest', test, database);
}
