import type { WeightEntry } from '@/core/schemas/weight';
import type { SqlExecutor } from '@/lib/db/accountDatabase';
import { getDatabase } from '@/lib/db/currentDatabase';
import { writeProfileChanges } from '@/lib/db/profileStore';
import { readRecords } from '@/lib/db/recordQueries';
import { writeEdit } from '@/lib/db/recordRows';

async function readLatestWeight(executor: SqlExecutor): Promise<WeightEntry | undefined> {
  return (await readRecords(executor, 'weight', { isNewestFirst: true, limit: 1 }))[0];
}

/** The profile follows the latest entry, so a change to an earlier entry does not affect it. */
async function writeWeightEdit(executor: SqlExecutor, id: string, entry: WeightEntry | null): Promise<void> {
  const previousLatest = await readLatestWeight(executor);
  await writeEdit(executor, 'weight', id, entry);
  const latest = await readLatestWeight(executor);
  if (latest !== undefined && (latest.id === id || previousLatest?.id === id)) {
    await writeProfileChanges(executor, { weightKg: latest.weightKg });
  }
}

export function saveWeight(entry: WeightEntry): Promise<void> {
  return getDatabase().write('edit', (executor) => writeWeightEdit(executor, entry.id, entry));
}

export function deleteWeight(id: string): Promise<void> {
  return getDatabase().write('edit', (executor) => writeWeightEdit(executor, id, null));
}
