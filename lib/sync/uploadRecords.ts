import { and, eq, gt, or, sql } from 'drizzle-orm';

import { ApiError } from '@/core/api/errors';
import type { ChangeResult } from '@/core/api/syncEndpoints';
import { MAX_UPLOAD_CHANGE_COUNT, takeBatch } from '@/core/sync/batching';
import type { AccountDatabase, SqlExecutor } from '@/lib/db/accountDatabase';
import { matchRecordKey, type RecordRow } from '@/lib/db/recordRows';
import { records } from '@/lib/db/schema';

import type { SyncTransport } from './syncTransport';

type PendingChange = Pick<RecordRow, 'type' | 'id' | 'revision' | 'data'>;

function readPendingChanges(
  executor: SqlExecutor,
  afterRowId: number,
): Promise<{ rowId: number; change: PendingChange }[]> {
  const { type, id, revision, data } = records;
  const rowId = sql<number>`rowid`;
  return executor
    .select({ rowId, change: { type, id, revision, data } })
    .from(records)
    .where(and(eq(records.syncState, 'pending'), gt(rowId, afterRowId)))
    .orderBy(rowId)
    .limit(MAX_UPLOAD_CHANGE_COUNT);
}

/** A record that was edited during its upload has a newer revision, and so stays pending. */
async function updateSyncState(
  executor: SqlExecutor,
  changes: PendingChange[],
  state: Partial<Pick<RecordRow, 'syncState' | 'rejectionCode'>>,
): Promise<void> {
  if (changes.length === 0) return;
  const conditions = changes.map((change) =>
    and(matchRecordKey(change), eq(records.revision, change.revision)),
  );
  await executor
    .update(records)
    .set(state)
    .where(or(...conditions));
}

async function storeResults(
  executor: SqlExecutor,
  changes: PendingChange[],
  results: ChangeResult[],
): Promise<void> {
  const appliedChanges = changes.filter((_, index) => results[index].status === 'applied');
  await updateSyncState(executor, appliedChanges, { syncState: 'synced' });
  for (const [index, { status, rejectionCode }] of results.entries()) {
    if (status === 'rejected')
      await updateSyncState(executor, [changes[index]], { syncState: 'rejected', rejectionCode });
  }
}

/** Offers every pending record to the server once, oldest first. Rejects when any of them needs a retry. */
export async function uploadRecords(
  database: AccountDatabase,
  transport: SyncTransport,
  deviceId: string,
): Promise<void> {
  let lastRowId = 0;
  let failedCount = 0;
  for (;;) {
    const pendingRows = await database.read((executor) => readPendingChanges(executor, lastRowId));
    const batch = takeBatch(pendingRows, (row) => JSON.stringify(row.change).length);
    if (batch.length === 0) break;
    const changes = batch.map((row) => row.change);
    const results = await transport.uploadChanges(deviceId, changes);
    await database.write('refresh', (executor) => storeResults(executor, changes, results));
    failedCount += results.filter((result) => result.status === 'failed').length;
    lastRowId = batch[batch.length - 1].rowId;
  }
  if (failedCount > 0) throw new ApiError('internal', `The server failed to store ${failedCount} record(s).`);
}
