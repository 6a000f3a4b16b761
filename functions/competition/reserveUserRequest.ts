import { createHash } from 'node:crypto';

import type { UserContext } from '../context';
import { type RateWindow, reserveRequest } from '../rateLimits';

export const UNKNOWN_CODE_WINDOW: RateWindow = { maxCount: 10, durationSec: 300 };

/** `reserveRequest` against the caller's own limit for `action`. */
export function reserveUserRequest(
  context: UserContext,
  action: string,
  window: RateWindow,
): Promise<() => Promise<void>> {
  const key = createHash('sha256').update(`${action}/${context.userId}`).digest('hex');
  return reserveRequest(context, [{ key, windows: [window] }]);
}
