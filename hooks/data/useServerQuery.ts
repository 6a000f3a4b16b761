import { useIsFocused } from '@react-navigation/native';
import { type FetchStatus, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { EndpointInput, EndpointName, EndpointOutput } from '@/core/api/endpoints';
import type { ApiError, ApiErrorCode } from '@/core/api/errors';
import { useAuthUser } from '@/hooks/auth/useAuthUser';
import { callEndpoint } from '@/lib/api/callEndpoint';
import { SERVER_QUERY_KEY } from '@/lib/api/serverQueries';
import { queryClient } from '@/lib/queryClient';

const QUERY_TIMEOUT_MS = 10_000;
const RECOVERY_INTERVAL_MS = 4000;
const TRANSIENT_ERROR_CODES: ApiErrorCode[] = ['needs-connection', 'internal'];

interface ServerQueryOptions {
  isEnabled?: boolean;
  /** Polls while the screen is focused and the app is in the foreground. */
  refetchIntervalMs?: number;
}

export interface ServerQuery<Data> {
  data: Data | undefined;
  error: ApiError | null;
  fetchStatus: FetchStatus;
  refetch(): Promise<unknown>;
}

/**
 * Reads an endpoint, and again on focus, on reconnection and after each server mutation. While the server
 * is unreachable it fails with `needs-connection` and retries by itself.
 */
export function useServerQuery<Name extends EndpointName>(
  name: Name,
  input: EndpointInput<Name>,
  { isEnabled = true, refetchIntervalMs }: ServerQueryOptions = {},
): ServerQuery<EndpointOutput<Name>> {
  const queryKey = [...SERVER_QUERY_KEY, useAuthUser()?.uid, name, input];
  const isFocused = useIsFocused();
  const { data, error, errorUpdateCount, fetchStatus, isPending, refetch } = useQuery<
    EndpointOutput<Name>,
    ApiError
  >({
    queryKey,
    queryFn: () => callEndpoint(name, input, { timeoutMs: QUERY_TIMEOUT_MS }),
    enabled: isEnabled && isFocused,
    refetchInterval: ({ state }) =>
      state.error && TRANSIENT_ERROR_CODES.includes(state.error.code)
        ? RECOVERY_INTERVAL_MS
        : refetchIntervalMs,
  });
  const [lastError, setLastError] = useState(error);
  if (error && error !== lastError) setLastError(error);

  return {
    data,
    // A query without data clears its error during each retry, which would flash the loading state.
    error: isPending && errorUpdateCount > 0 ? lastError : error,
    fetchStatus,
    // A retry that the user asks for does show the loading state.
    refetch: () => (data === undefined ? queryClient.resetQueries({ queryKey, exact: true }) : refetch()),
  };
}
