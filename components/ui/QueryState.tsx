import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { isApiError } from '@/core/api/errors';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { OfflineState } from './OfflineState';

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult, 'error' | 'fetchStatus'> & { data: Data | undefined; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Renders `children` with the query's data, or its loading, "needs connection" or error state. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  const retryQuery = (): void => void query.refetch();
  const needsConnection = query.fetchStatus === 'paused' || isApiError(query.error, 'needs-connection');

  if (needsConnection) return <OfflineState onRetry={retryQuery} />;
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState onRetry={retryQuery} />;
  return <LoadingState />;
}
