import { isApiError } from '@/core/api/errors';
import { callEndpoint } from '@/lib/api/callEndpoint';
import { signOutUser } from '@/lib/auth/signOutUser';
import { getDatabase } from '@/lib/db/currentDatabase';

import { clearLocalAccount } from './accountLifecycle';

/** The server goes first, so that a failed request leaves the local data intact. */
export async function deleteCurrentAccount(): Promise<void> {
  const { userId } = getDatabase();
  try {
    await callEndpoint('deleteAccount', {});
  } catch (error) {
    // An earlier attempt succeeded, and its response was lost.
    if (!isApiError(error, 'account-deleted')) throw error;
  }
  await signOutUser();
  await clearLocalAccount(userId);
}
