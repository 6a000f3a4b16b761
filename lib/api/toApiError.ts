import { z } from 'zod';

import { API_ERROR_STATUSES, ApiError, type ApiErrorCode } from '@/core/api/errors';

const refusalSchema = z.object({
  details: z.object({
    code: z.enum(Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]).catch('internal'),
    retryAfterSec: z.number().optional(),
  }),
});

const rejectedTokenSchema = z.object({
  code: z.enum([
    'functions/unauthenticated',
    'auth/user-disabled',
    'auth/user-token-expired',
    'auth/invalid-user-token',
    'auth/invalid-refresh-token',
  ]),
});

/** Every reply of the server's own code has `details`, so a failure without them never reached it. */
export function toApiError(cause: unknown): ApiError {
  if (cause instanceof ApiError) return cause;
  const message = cause instanceof Error ? cause.message : String(cause);
  const details = refusalSchema.safeParse(cause).data?.details;
  if (details) return new ApiError(details.code, message, { retryAfterSec: details.retryAfterSec, cause });
  const isTokenRejected = rejectedTokenSchema.safeParse(cause).success;
  return new ApiError(isTokenRejected ? 'unauthenticated' : 'needs-connection', message, { cause });
}
