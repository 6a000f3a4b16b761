import { replaceEqualDeep } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import { isApiError } from '@/core/api/errors';
import { signOutUser } from '@/lib/auth/signOutUser';
import { startContent } from '@/lib/content/startContent';
import type { AccountDatabase, SqlExecutor } from '@/lib/db/accountDatabase';
import { defineLocalValue } from '@/lib/db/localValue';
import { readProfile } from '@/lib/db/profileStore';
import { retryUploads } from '@/lib/db/recordStore';
import { recoverSession } from '@/lib/db/sessionStore';
import { startMembership } from '@/lib/membership/startMembership';
import { startRunRecovery } from '@/lib/running/startRunRecovery';
import { getServices } from '@/lib/services';
import { createFirebaseTransport } from '@/lib/sync/createFirebaseTransport';
import { startRetryingTask } from '@/lib/sync/startRetryingTask';
import { syncAccount, type SyncOptions } from '@/lib/sync/syncAccount';
import { showToast } from '@/lib/ui/toast';
import { startVideoQueue } from '@/lib/videos/startVideoQueue';

import { accountStore, type AccountState } from './accountStore';

const storedDeviceId = defineLocalValue<string>('deviceId');

async function ensureDeviceId(executor: SqlExecutor): Promise<string> {
  const deviceId = (await storedDeviceId.read(executor)) ?? randomUUID();
  await storedDeviceId.write(executor, deviceId);
  return deviceId;
}

/** Recovers an interrupted session, then keeps `database` synced and `accountStore` current until stopped. */
export async function startAccount(database: AccountDatabase): Promise<() => void> {
  let isStopped = false;
  const updateState = (changes: Partial<AccountState>): void => {
    if (!isStopped) accountStore.setState(changes);
  };
  const publishProfile = async (): Promise<void> => {
    const profile = await database.read(readProfile);
    updateState({ profile: replaceEqualDeep(accountStore.getState().profile, profile) });
  };

  const announceRecovery = (): void => showToast(t('history.recovered'), 'info');
  await startRunRecovery(database, announceRecovery);
  if (await recoverSession(database)) announceRecovery();
  await retryUploads(database);
  const stopContent = await startContent(database);
  const stopMembership = await startMembership(database);
  const stopVideoQueue = await startVideoQueue(database, getServices().loadMediaStore);
  await publishProfile();

  const syncOptions: SyncOptions = {
    database,
    transport: createFirebaseTransport(database.userId),
    deviceId: await database.write('silent', ensureDeviceId),
    onProfileMissing: () => updateState({ isProfileMissing: true }),
  };
  const syncTask = startRetryingTask(async () => {
    updateState({ isSyncing: true });
    try {
      await syncAccount(syncOptions);
      updateState({ isSyncing: false, syncFailure: null });
    } catch (error) {
      updateState({
        isSyncing: false,
        syncFailure: isApiError(error, 'needs-connection') ? 'offline' : 'error',
      });
      const isTokenRefused = isApiError(error, 'account-deleted') || isApiError(error, 'token-revoked');
      // Signing out starts the check that removes deleted accounts from this device.
      if (isTokenRefused && !isStopped) await signOutUser();
      throw error;
    }
  });
  const unsubscribeFromWrites = database.subscribeToWrites((kind) => {
    if (kind !== 'silent') void publishProfile();
    if (kind === 'edit') syncTask.requestRun();
  });

  return () => {
    isStopped = true;
    syncTask.stop();
    stopContent();
    stopMembership();
    stopVideoQueue();
    unsubscribeFromWrites();
  };
}
