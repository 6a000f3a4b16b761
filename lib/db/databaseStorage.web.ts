import type { DatabaseStorage } from './storageTypes';

const LOCK_NAME = 'hopcade.database';

/** After a reload, the previous page can hold the lock for a moment. */
const LOCK_TIMEOUT_MS = 2000;

let hasLock = false;

/** expo-sqlite's worker cannot recover from finding its files in use, so it must not start without the lock. */
function acquireLock(): Promise<boolean> {
  if (hasLock) return Promise.resolve(true);
  return new Promise((resolve) => {
    navigator.locks
      .request(LOCK_NAME, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        hasLock = true;
        resolve(true);
        // The worker keeps its files open until the page closes, so this never settles.
        return new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
}

/** expo-sqlite's pool has six files, and the open database needs one of them for its journal. */
export const DATABASE_STORAGE: DatabaseStorage = {
  maxDatabaseCount: 5,
  pragmas: 'PRAGMA temp_store = MEMORY',
  acquireLock,
};
