import type { DatabaseStorage } from './storageTypes';

export const DATABASE_STORAGE: DatabaseStorage = {
  maxDatabaseCount: Infinity,
  pragmas: 'PRAGMA journal_mode = WAL',
  // A phone runs one instance of the app.
  acquireLock: async () => true,
};
