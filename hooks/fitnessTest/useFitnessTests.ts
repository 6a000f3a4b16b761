import type { UseQueryResult } from '@tanstack/react-query';

import { compareTests, type ComparedTest } from '@/core/fitnessTest/compareTests';
import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { readRecords, type StoredRecord } from '@/lib/db/recordQueries';

/** The newest `limit` tests, or all, newest first. Changes are computed among the returned tests. */
export function useFitnessTests(limit?: number): UseQueryResult<ComparedTest<StoredRecord<'fitnessTest'>>[]> {
  return useLocalQuery(['fitnessTests', limit], async (executor) =>
    compareTests((await readRecords(executor, 'fitnessTest', { isNewestFirst: true, limit })).reverse()),
  );
}
