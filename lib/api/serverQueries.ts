import { queryClient } from '@/lib/queryClient';

export const SERVER_QUERY_KEY = ['server'] as const;

/** Refetches the server queries on screen, and marks the others as stale. */
export async function refreshServerQueries(): Promise<void> {
  const filters = { queryKey: SERVER_QUERY_KEY };
  // Invalidation alone does not restart a query's first fetch.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
