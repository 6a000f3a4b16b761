import { ApiError } from '@/core/api/errors';

export const DEFAULT_REQUEST_TIMEOUT_MS = 15_000;

/** Rejects with `needs-connection` when `request` has not settled after `timeoutMs`. */
export function limitRequestDuration<Result>(
  request: Promise<Result>,
  timeoutMs = DEFAULT_REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new ApiError('needs-connection', `No response within ${timeoutMs} ms.`)),
      timeoutMs,
    );
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
