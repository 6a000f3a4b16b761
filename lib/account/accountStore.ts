import { createStore } from 'zustand/vanilla';

import type { Profile } from '@/core/schemas/profile';

export interface AccountState {
  /** The account that the other fields describe. */
  userId: string | null;
  /** `locked`: another browser tab has the database open. */
  storageStatus: 'opening' | 'open' | 'locked' | 'failed';
  profile: Profile | null;
  /** True once the server has confirmed that the account has no profile. */
  isProfileMissing: boolean;
  isSyncing: boolean;
  /** Why the last sync failed. */
  syncFailure: 'offline' | 'error' | null;
}

export const INITIAL_ACCOUNT_STATE: AccountState = {
  userId: null,
  storageStatus: 'opening',
  profile: null,
  isProfileMissing: false,
  isSyncing: false,
  syncFailure: null,
};

export const accountStore = createStore<AccountState>(() => INITIAL_ACCOUNT_STATE);
