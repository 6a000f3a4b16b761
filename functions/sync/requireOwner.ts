import { ApiError } from '@/core/api/errors';

import type { UserContext } from '../context';

/** Refuses a call that one account's database prepared and another account's token signed. */
export function requireOwner({ userId }: UserContext, ownerId: string): void {
  if (ownerId !== userId) throw new ApiError('forbidden', 'ownerId is not the user of the ID token.');
}
