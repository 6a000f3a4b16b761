import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteDatabase, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import { createTaskQueue } from '@/lib/createTaskQueue';

export type SqlExecutor = BaseSQLiteDatabase<'async', SqliteRemoteResult>;
export type SqlOperation<Result> = (executor: SqlExecutor) => Promise<Result>;
export type SqlParameter = string | number | null;

/** `edit` refreshes queries and starts a sync, `refresh` only refreshes queries, and `silent` does neither. */
type WriteKind = 'edit' | 'refresh' | 'silent';

export interface SqlConnection {
  /** Returns each row as an array of column values. */
  executeSql(sql: string, parameters: SqlParameter[]): Promise<unknown[][]>;
  applyMigrations(orm: SqliteRemoteDatabase): Promise<void>;
  close(): Promise<void>;
}

/** One account's data. Operations run one at a time, so one must not await another from within. */
export interface AccountDatabase {
  userId: string;
  read<Result>(operation: SqlOperation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction. */
  write<Result>(kind: WriteKind, operation: SqlOperation<Result>): Promise<Result>;
  subscribeToWrites(listener: (kind: WriteKind) => void): () => void;
  close(): Promise<void>;
}

export async function createAccountDatabase(
  userId: string,
  connection: SqlConnection,
): Promise<AccountDatabase> {
  const orm = drizzle(async (sql, parameters, method) => {
    const rows = await connection.executeSql(sql, parameters);
    return { rows: method === 'get' ? rows[0] : rows };
  });
  const listeners = new Set<(kind: WriteKind) => void>();
  const enqueueTask = createTaskQueue();

  await connection.applyMigrations(orm);
  return {
    userId,
    read: (operation) => enqueueTask(() => operation(orm)),
    async write(kind, operation) {
      const result = await enqueueTask(() => orm.transaction(operation));
      listeners.forEach((listener) => listener(kind));
      return result;
    },
    subscribeToWrites(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueueTask(() => connection.close()),
  };
}
