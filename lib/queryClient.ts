import { QueryClient } from '@tanstack/react-query';

export const LOCAL_QUERY_KEY = ['local'] as const;

/** Offline, local queries must run and server queries must fail visibly, so none is paused. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
    mutations: { networkMode: 'always' },
  },
});

export async function refreshLocalQueries(): Promise<void> {
  const queryKey = LOCAL_QUERY_KEY;
  // A screen that mounts later must not start from outdated values.
  queryClient.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
  // Invalidation alone does not restart a query's first fetch.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
