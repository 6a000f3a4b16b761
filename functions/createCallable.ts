import {
  type CallableFunction,
  type CallableOptions,
  HttpsError,
  onCall,
  type Request,
} from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';

import type { EndpointName } from '@/core/api/endpoints';
import { API_ERROR_STATUSES, ApiError } from '@/core/api/errors';

import type { ServerContext } from './context';
import { handleCall } from './handleCall';

/** Google's front end appends the peer's address to X-Forwarded-For; earlier entries are the caller's own. */
function getCallerAddress(request: Request): string {
  return request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? request.ip ?? '';
}

function toHttpsError({ code, message, retryAfterSec }: ApiError): HttpsError {
  return new HttpsError(API_ERROR_STATUSES[code], message, { code, retryAfterSec });
}

/** `onCall` verifies the ID token in the Authorization header before it sets `auth`. */
export function createCallable(
  name: EndpointName,
  options: CallableOptions,
  getContext: () => ServerContext,
): CallableFunction<unknown, Promise<unknown>> {
  return onCall(options, async ({ data, auth, rawRequest }) => {
    try {
      const call = {
        input: data,
        userId: auth?.uid,
        authTimeSec: auth?.token.auth_time,
        callerAddress: getCallerAddress(rawRequest),
      };
      return await handleCall(getContext(), name, call);
    } catch (error) {
      if (error instanceof ApiError) throw toHttpsError(error);
      logError(`${name} failed`, error);
      throw toHttpsError(new ApiError('internal', `${name} failed; the server log has the cause.`));
    }
  });
}
