import { ApiError } from '@/core/api/errors';
import { hasActiveMembership } from '@/core/membership/hasActiveMembership';

import type { UserContext } from '../context';
import { readEntitlement } from './readEntitlement';

/** Throws `membership-required` unless `context.userId` is a member now. */
export async function requireMembership(context: UserContext): Promise<void> {
  if (!hasActiveMembership(await readEntitlement(context), context.getNowMs())) {
    throw new ApiError('membership-required', 'The caller has no active membership.');
  }
}
