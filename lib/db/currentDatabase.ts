import { queryClient, refreshLocalQueries } from '@/lib/queryClient';

import type { AccountDatabase } from './accountDatabase';

let currentDatabase: AccountDatabase | null = null;
let unsubscribeFromWrites: (() => void) | undefined;

/** Returns the signed-in account's database. */
export function getDatabase(): AccountDatabase {
  if (currentDatabase === null) throw new Error('No account database is open');
  return currentDatabase;
}

/** Also empties the query cache, so that one account never sees another's data. */
export function setDatabase(database: AccountDatabase | null): void {
  unsubscribeFromWrites?.();
  currentDatabase = database;
  // Sign-in is already on screen when an account closes, and a query that is removed in flight never settles.
  if (database === null) queryClient.removeQueries({ type: 'inactive' });
  else queryClient.clear();
  unsubscribeFromWrites = database?.subscribeToWrites((kind) => {
    if (kind !== 'silent') void refreshLocalQueries();
  });
}
