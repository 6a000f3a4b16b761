import type { UseQueryResult } from '@tanstack/react-query';

import type { RecordType } from '@/core/sync/recordTypes';
import { readRecord, readRecords, type RecordFilter, type StoredRecord } from '@/lib/db/recordQueries';

import { useLocalQuery } from './useLocalQuery';

export function useRecords<Type extends RecordType>(
  type: Type,
  filter: RecordFilter = {},
): UseQueryResult<StoredRecord<Type>[]> {
  return useLocalQuery(['records', type, filter], (executor) => readRecords(executor, type, filter));
}

/** The data is null for an unknown or deleted id. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string,
): UseQueryResult<StoredRecord<Type> | null> {
  return useLocalQuery(['record', type, id], (executor) => readRecord(executor, type, id));
}
