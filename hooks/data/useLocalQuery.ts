import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import type { SqlOperation } from '@/lib/db/accountDatabase';
import { getDatabase } from '@/lib/db/currentDatabase';
import { LOCAL_QUERY_KEY } from '@/lib/queryClient';

/**
 * Reads the account's database, and again after every local write and download. With `keepsPreviousData`,
 * a change of `queryKey` shows the previous result instead of a loading state.
 */
export function useLocalQuery<Result>(
  queryKey: QueryKey,
  operation: SqlOperation<Result>,
  { keepsPreviousData = false } = {},
): UseQueryResult<Result> {
  return useQuery({
    queryKey: [...LOCAL_QUERY_KEY, ...queryKey],
    queryFn: () => getDatabase().read(operation),
    staleTime: Infinity,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
