import type { UseQueryResult } from '@tanstack/react-query';

import type { ResultCategory, SessionSummary } from '@/core/history/sessionSummary';
import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { readBestResult } from '@/lib/db/sessionQueries';

export function useBestResult(category: ResultCategory): UseQueryResult<SessionSummary | null> {
  const { activity, mode, target, variant, players } = category;
  return useLocalQuery(['bestResult', activity, mode, target, variant, players], (executor) =>
    readBestResult(executor, category),
  );
}
