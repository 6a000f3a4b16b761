import { useEffect } from 'react';

import { clearDeletedAccounts, switchAccount } from '@/lib/account/accountLifecycle';
import type { AccountState } from '@/lib/account/accountStore';
import { startRetryingTask } from '@/lib/sync/startRetryingTask';

import { useAccountState } from './useAccountState';

export type AccountStatus = 'signed-out' | 'needs-onboarding' | 'ready';
export type BlockedStatus = 'loading' | 'locked' | 'offline' | 'error';

function getStatus(state: AccountState, userId: string | null): AccountStatus | BlockedStatus {
  if (userId === null) return 'signed-out';
  if (state.userId !== userId) return 'loading';
  if (state.storageStatus === 'locked') return 'locked';
  if (state.storageStatus === 'failed') return 'error';
  if (state.profile !== null) return 'ready';
  // Without the server's answer, Onboarding could overwrite a profile made on another device.
  return state.isProfileMissing ? 'needs-onboarding' : (state.syncFailure ?? 'loading');
}

/** Keeps the account of `userId` open and syncing while the calling component is mounted. */
export function useAccountStatus(userId: string | null): AccountStatus | BlockedStatus {
  useEffect(() => {
    void switchAccount(userId);
    const cleanupTask = startRetryingTask(() => clearDeletedAccounts(userId));
    return () => {
      cleanupTask.stop();
      void switchAccount(null);
    };
  }, [userId]);

  return useAccountState((state) => getStatus(state, userId));
}
