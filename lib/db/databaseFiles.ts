import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { type AccountDatabase, createAccountDatabase, type SqlParameter } from './accountDatabase';
import { DATABASE_STORAGE } from './databaseStorage';
import migrations from './migrations/migrations';

function getFileName(userId: string): string {
  return `${userId}.db`;
}

async function executeSql(
  sqlite: SQLiteDatabase,
  sql: string,
  parameters: SqlParameter[],
): Promise<unknown[][]> {
  const statement = await sqlite.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
    return await result.getAllAsync();
  } finally {
    // Finalizing rejects only after a failed step, and would replace that step's error with a generic one.
    await Promise.allSettled([statement.finalizeAsync()]);
  }
}

export async function openDatabaseFile(userId: string): Promise<AccountDatabase> {
  const sqlite = await openDatabaseAsync(getFileName(userId));
  try {
    await sqlite.execAsync(DATABASE_STORAGE.pragmas);
    return await createAccountDatabase(userId, {
      executeSql: (sql, parameters) => executeSql(sqlite, sql, parameters),
      // The proxy driver's migrator needs a file system. This one takes bundled SQL, and suits any SQLite driver.
      applyMigrations: (orm) => migrate(orm as unknown as ExpoSQLiteDatabase, migrations),
      close: () => sqlite.closeAsync(),
    });
  } catch (error) {
    await sqlite.closeAsync();
    throw error;
  }
}

/** The database must be closed. */
export async function deleteDatabaseFile(userId: string): Promise<void> {
  // Deletion fails for a missing file, and leaves behind a write-ahead log that a terminated app did not merge.
  const sqlite = await openDatabaseAsync(getFileName(userId));
  await sqlite.execAsync('PRAGMA journal_mode = DELETE').finally(() => sqlite.closeAsync());
  await deleteDatabaseAsync(getFileName(userId));
}
