import { isApiError } from '@/core/api/errors';

/** Resolves to `accepted`, or to the code of the refusal. Any other error propagates. */
export async function getOutcome(request: Promise<unknown>): Promise<string> {
  try {
    await request;
    return 'accepted';
  } catch (error) {
    if (isApiError(error)) return error.code;
    throw error;
  }
}
