import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { EndpointInput, EndpointName, EndpointOutput } from '@/core/api/endpoints';
import type { ApiError } from '@/core/api/errors';
import { callEndpoint } from '@/lib/api/callEndpoint';
import { describeApiError } from '@/lib/api/describeApiError';
import { refreshServerQueries } from '@/lib/api/serverQueries';
import { showToast } from '@/lib/ui/toast';

interface ServerMutationOptions<Name extends EndpointName> {
  /** The locale file whose `errors.<code>` entries word this endpoint's refusals. */
  feature: string;
  /** The caller renders `errorMessage`, so no toast appears. A sheet covers toasts and needs this. */
  isErrorInline?: boolean;
  onSuccess?(output: EndpointOutput<Name>, input: EndpointInput<Name>): void;
}

export type ServerMutation<Name extends EndpointName> = UseMutationResult<
  EndpointOutput<Name>,
  ApiError,
  EndpointInput<Name>
> & { errorMessage: string | undefined };

/** Calls an endpoint that changes data. It stays pending until the server queries on screen show the change. */
export function useServerMutation<Name extends EndpointName>(
  name: Name,
  { feature, isErrorInline = false, onSuccess }: ServerMutationOptions<Name>,
): ServerMutation<Name> {
  const mutation = useMutation<EndpointOutput<Name>, ApiError, EndpointInput<Name>>({
    mutationFn: (input) => callEndpoint(name, input),
    onSuccess: (output, input) => {
      onSuccess?.(output, input);
      return refreshServerQueries();
    },
    onError: (error) => {
      if (!isErrorInline) showToast(describeApiError(error, feature), 'error');
      // A refusal suggests that the screen is outdated. Offline, a refresh would replace the user's form.
      if (error.code !== 'needs-connection') void refreshServerQueries();
    },
  });
  return {
    ...mutation,
    errorMessage: mutation.error ? describeApiError(mutation.error, feature) : undefined,
  };
}
