import { eq } from 'drizzle-orm';

import type { RecordOf, RecordType } from '@/core/sync/recordTypes';

import { getDatabase } from './currentDatabase';
import { writeEdit } from './recordRows';
import { records } from './schema';

/** Adds or edits a record, by its type's merge rule. Rejects when the record violates its schema. */
export function saveRecord<Type extends RecordType>(
  type: Type,
  record: RecordOf<Type>,
  database = getDatabase(),
): Promise<void> {
  return database.write('edit', (executor) => writeEdit(executor, type, record.id, record));
}

/** Deletion is final: later edits of `id` are ignored, on every device. */
export function deleteRecord(type: RecordType, id: string, database = getDatabase()): Promise<void> {
  return database.write('edit', (executor) => writeEdit(executor, type, id, null));
}

/** Queues the rejected records again and starts a sync, since a purchase or a server update may admit them. */
export async function retryUploads(database = getDatabase()): Promise<void> {
  await database.write('edit', (executor) =>
    executor
      .update(records)
      .set({ syncState: 'pending', rejectionCode: null })
      .where(eq(records.syncState, 'rejected')),
  );
}
