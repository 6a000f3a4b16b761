import type { UseQueryResult } from '@tanstack/react-query';

import { readSessions, type SessionListItem } from '@/lib/db/sessionQueries';

import { useLocalQuery } from './useLocalQuery';

export function useRecentSessions(limit: number): UseQueryResult<SessionListItem[]> {
  return useLocalQuery(['recentSessions', limit], (executor) => readSessions(executor, { limit }));
}
