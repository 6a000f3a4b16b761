import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';

import { summarizeSession } from '@/core/history/sessionSummary';
import type { SessionRecord } from '@/core/schemas/session';
import { RECORD_TYPES, type RecordOf, type RecordType } from '@/core/sync/recordTypes';
import { resolveConflict } from '@/core/sync/resolveConflict';

import type { SqlExecutor } from './accountDatabase';
import { updateAggregates } from './aggregateStore';
import { records, sessionSummaries } from './schema';

export type RecordRow = Omit<typeof records.$inferSelect, 'sortKey'>;
export type RecordKey = Pick<RecordRow, 'type' | 'id'>;

export function matchRecordKey({ type, id }: RecordKey): SQL | undefined {
  return and(eq(records.type, type), eq(records.id, id));
}

function getSortKey<Type extends RecordType>(type: Type, record: RecordOf<Type>): string {
  return RECORD_TYPES[type].getSortKey?.(record) ?? record.id;
}

export async function readRows(executor: SqlExecutor, keys: RecordKey[]): Promise<RecordRow[]> {
  if (keys.length === 0) return [];
  // One term per type, because SQLite plans each term of an OR separately.
  const terms = [...new Set(keys.map((key) => key.type))].map((type) => {
    const ids = keys.filter((key) => key.type === type).map((key) => key.id);
    return and(eq(records.type, type), inArray(records.id, ids));
  });
  return executor
    .select()
    .from(records)
    .where(or(...terms));
}

function getSessions(rows: Pick<RecordRow, 'data'>[]): SessionRecord[] {
  return rows.flatMap(({ data }) => (data ? [data as SessionRecord] : []));
}

/** Must run before `sessionRows` are stored, because it reads the versions that they replace. */
async function updateDerivedData(executor: SqlExecutor, sessionRows: RecordRow[]): Promise<void> {
  if (sessionRows.length === 0) return;
  const sessionIds = sessionRows.map((row) => row.id);
  const sessions = getSessions(sessionRows);
  const previousRows = await executor
    .select({ data: records.data })
    .from(records)
    .where(and(eq(records.type, 'session'), inArray(records.id, sessionIds)));
  await updateAggregates(executor, sessions, getSessions(previousRows));
  await executor.delete(sessionSummaries).where(inArray(sessionSummaries.id, sessionIds));
  if (sessions.length > 0) await executor.insert(sessionSummaries).values(sessions.map(summarizeSession));
}

/** Stores up to 1,000 rows with distinct keys, and keeps the session summaries and aggregates in step. */
export async function writeRows(executor: SqlExecutor, rows: RecordRow[]): Promise<void> {
  if (rows.length === 0) return;
  await updateDerivedData(
    executor,
    rows.filter((row) => row.type === 'session'),
  );
  await executor
    .insert(records)
    .values(rows.map((row) => ({ ...row, sortKey: row.data && getSortKey(row.type, row.data) })))
    .onConflictDoUpdate({
      target: [records.type, records.id],
      set: {
        sortKey: sql`excluded.sortKey`,
        revision: sql`excluded.revision`,
        syncState: sql`excluded.syncState`,
        rejectionCode: sql`excluded.rejectionCode`,
        data: sql`excluded.data`,
      },
    });
}

/**
 * Validates and stores an edit (or a deletion, when `record` is null) and queues its upload. A record of a
 * server-written type is not uploaded: it is a prediction, which the server's version replaces.
 */
export async function writeEdit<Type extends RecordType>(
  executor: SqlExecutor,
  type: Type,
  id: string,
  record: RecordOf<Type> | null,
): Promise<void> {
  const { schema, isServerWritten } = RECORD_TYPES[type];
  const [stored]: (RecordRow | undefined)[] = await readRows(executor, [{ type, id }]);
  await writeRows(executor, [
    {
      type,
      id,
      data: resolveConflict<RecordType>(type, stored?.data, record && schema.parse(record)),
      // A database restored from a backup keeps its device id, so a counter alone would repeat revisions.
      revision: Math.max((stored?.revision ?? 0) + 1, Math.floor(Date.now() / 1000)),
      syncState: isServerWritten ? 'synced' : 'pending',
      rejectionCode: null,
    },
  ]);
}
