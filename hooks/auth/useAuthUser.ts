import { useSyncExternalStore } from 'react';

import { type AuthUser, getAuthUser, subscribeToAuthUser } from '@/lib/auth/authUser';

/** Returns `undefined` while the stored user is loading, and `null` when signed out. */
export function useAuthUser(): AuthUser | null | undefined {
  return useSyncExternalStore(subscribeToAuthUser, getAuthUser);
}
