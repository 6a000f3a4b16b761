import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { readSessions, type SessionListItem } from '@/lib/db/sessionQueries';

export function useRecentSessions(limit: number): UseQueryResult<SessionListItem[]> {
  return useLocalQuery(['recentSessions', limit], (executor) => readSessions(executor, { limit }));
}
