import { httpsCallable } from 'firebase/functions';

import type { EndpointInput, EndpointName, EndpointOutput } from '@/core/api/endpoints';
import { omitUndefinedFields } from '@/core/api/omitUndefinedFields';
import { getFirebaseAuth, getFirebaseFunctions } from '@/lib/firebase';

import { limitRequestDuration } from './limitRequestDuration';
import { toApiError } from './toApiError';

async function sendRequest(name: EndpointName, input: unknown): Promise<unknown> {
  // The Functions SDK hides a failed token refresh and calls as a signed-out user instead.
  await getFirebaseAuth().currentUser?.getIdToken();
  const response = await httpsCallable(getFirebaseFunctions(), name)(omitUndefinedFields(input));
  return response.data;
}

/** Calls a Cloud Function as the current user. It rejects only with an `ApiError`. */
export async function callEndpoint<Name extends EndpointName>(
  name: Name,
  input: EndpointInput<Name>,
  { timeoutMs }: { timeoutMs?: number } = {},
): Promise<EndpointOutput<Name>> {
  try {
    return (await limitRequestDuration(sendRequest(name, input), timeoutMs)) as EndpointOutput<Name>;
  } catch (error) {
    throw toApiError(error);
  }
}
