import { and, asc, desc, eq, gte, lt } from 'drizzle-orm';

import type { RecordOf, RecordType } from '@/core/sync/recordTypes';

import type { SqlExecutor } from './accountDatabase';
import { readRows, type RecordRow } from './recordRows';
import { records, type SyncState } from './schema';

/** Sorts after every character of a sort key. */
const SORT_KEY_END = '~';

export type StoredRecord<Type extends RecordType> = RecordOf<Type> & {
  syncState: SyncState;
  rejectionCode: string | null;
};

export interface RecordFilter {
  /** Inclusive, as YYYY-MM-DD. */
  fromDate?: string;
  /** Inclusive, as YYYY-MM-DD. */
  toDate?: string;
  isNewestFirst?: boolean;
  limit?: number;
}

function toStoredRecord<Type extends RecordType>({
  data,
  syncState,
  rejectionCode,
}: RecordRow): StoredRecord<Type> {
  return { ...(data as RecordOf<Type>), syncState, rejectionCode };
}

export async function readRecord<Type extends RecordType>(
  executor: SqlExecutor,
  type: Type,
  id: string,
): Promise<StoredRecord<Type> | null> {
  const [row] = await readRows(executor, [{ type, id }]);
  return row?.data ? toStoredRecord<Type>(row) : null;
}

export async function readRecords<Type extends RecordType>(
  executor: SqlExecutor,
  type: Type,
  { fromDate = '', toDate = '', isNewestFirst = false, limit = -1 }: RecordFilter = {},
): Promise<StoredRecord<Type>[]> {
  const rows = await executor
    .select()
    .from(records)
    .where(
      and(eq(records.type, type), gte(records.sortKey, fromDate), lt(records.sortKey, toDate + SORT_KEY_END)),
    )
    .orderBy(isNewestFirst ? desc(records.sortKey) : asc(records.sortKey))
    .limit(limit);
  return rows.map((row) => toStoredRecord<Type>(row));
}
