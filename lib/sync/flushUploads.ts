import { accountStore } from '@/lib/account/accountStore';
import { countUnsyncedChanges } from '@/lib/db/countUnsyncedChanges';
import { getDatabase } from '@/lib/db/currentDatabase';
import { retryUploads } from '@/lib/db/recordStore';

/** A run that is already in progress may be past its upload step, so only one that starts later counts. */
function waitForNextSync(): Promise<void> {
  return new Promise((resolve) => {
    let hasStarted = false;
    const unsubscribe = accountStore.subscribe((state, previousState) => {
      hasStarted ||= state.isSyncing && !previousState.isSyncing;
      if (!hasStarted || state.isSyncing) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Offers unsynced records to the server now, without waiting out a backoff. Resolves to false on failure. */
export async function flushUploads(): Promise<boolean> {
  if ((await getDatabase().read(countUnsyncedChanges)) === 0) return true;
  await Promise.all([waitForNextSync(), retryUploads()]);
  return accountStore.getState().syncFailure === null;
}
