import { MAX_ACCOUNT_QUERY_COUNT } from '@/core/api/syncEndpoints';
import { callEndpoint } from '@/lib/api/callEndpoint';
import { createTaskQueue } from '@/lib/createTaskQueue';
import type { AccountDatabase } from '@/lib/db/accountDatabase';
import { setDatabase } from '@/lib/db/currentDatabase';
import { DATABASE_STORAGE } from '@/lib/db/databaseStorage';

import { accountStore, INITIAL_ACCOUNT_STATE, type AccountState } from './accountStore';
import { LOCAL_CLEANUP_STEPS } from './localCleanupSteps';
import { startAccount } from './startAccount';
import { openStoredAccount, readStoredUserIds } from './storedAccounts';

const enqueueTask = createTaskQueue();
let activeAccount: { database: AccountDatabase; stop?(): void } | null = null;

async function closeAccount(): Promise<void> {
  const account = activeAccount;
  activeAccount = null;
  accountStore.setState(INITIAL_ACCOUNT_STATE);
  if (account === null) return;
  account.stop?.();
  setDatabase(null);
  await account.database.close();
}

async function openAccount(userId: string): Promise<AccountState['storageStatus']> {
  if (!(await DATABASE_STORAGE.acquireLock())) return 'locked';
  const database = await openStoredAccount(userId);
  activeAccount = { database };
  setDatabase(database);
  activeAccount.stop = await startAccount(database);
  return 'open';
}

/** Closes the open account, and opens that of `userId` unless it is null. `accountStore` has the outcome. */
export function switchAccount(userId: string | null): Promise<void> {
  return enqueueTask(async () => {
    try {
      await closeAccount();
      if (userId !== null) accountStore.setState({ userId, storageStatus: await openAccount(userId) });
    } catch (error) {
      console.error('Failed to open the account database', error);
      accountStore.setState({ userId, storageStatus: 'failed' });
    }
  });
}

export function clearLocalAccount(userId: string): Promise<void> {
  return enqueueTask(async () => {
    if (!(await DATABASE_STORAGE.acquireLock())) throw new Error('Another instance holds the database lock');
    if (activeAccount?.database.userId === userId) await closeAccount();
    for (const runStep of LOCAL_CLEANUP_STEPS) await runStep(userId);
  });
}

/** Clears the signed-out accounts on this device that were deleted from another. */
export async function clearDeletedAccounts(signedInUserId: string | null): Promise<void> {
  const signedOutUserIds = (await readStoredUserIds()).filter((userId) => userId !== signedInUserId);
  while (signedOutUserIds.length > 0) {
    const userIds = signedOutUserIds.splice(0, MAX_ACCOUNT_QUERY_COUNT);
    const { deletedUserIds } = await callEndpoint('findDeletedAccounts', { userIds });
    for (const userId of deletedUserIds) await clearLocalAccount(userId);
  }
}
