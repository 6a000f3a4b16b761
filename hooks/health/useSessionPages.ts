import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { ActivityId } from '@/core/activities/ids';
import { getDatabase } from '@/lib/db/currentDatabase';
import { readSessions, type SessionFilter, type SessionListItem } from '@/lib/db/sessionQueries';
import { LOCAL_QUERY_KEY } from '@/lib/queryClient';

const PAGE_SIZE = 30;

/** The data is the sessions of all loaded pages, newest first. */
export function useSessionPages(activity: ActivityId | undefined): UseInfiniteQueryResult<SessionListItem[]> {
  return useInfiniteQuery({
    queryKey: [...LOCAL_QUERY_KEY, 'sessionPages', activity],
    queryFn: ({ pageParam: before }) =>
      getDatabase().read((executor) => readSessions(executor, { limit: PAGE_SIZE, activity, before })),
    initialPageParam: undefined as SessionFilter['before'],
    getNextPageParam: (page): SessionFilter['before'] => page[PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat(),
    staleTime: Infinity,
  });
}
