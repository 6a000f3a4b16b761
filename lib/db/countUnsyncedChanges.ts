import { count, inArray } from 'drizzle-orm';

import type { SqlExecutor } from './accountDatabase';
import { storedProfile } from './profileStore';
import { records } from './schema';

/** Counts the records, and the profile, whose latest version exists only on this device. */
export async function countUnsyncedChanges(executor: SqlExecutor): Promise<number> {
  const [{ recordCount }] = await executor
    .select({ recordCount: count() })
    .from(records)
    .where(inArray(records.syncState, ['pending', 'rejected']));
  const profile = await storedProfile.read(executor);
  return recordCount + (profile?.pendingFields.length ? 1 : 0);
}
