import { migrate } from 'drizzle-orm/sqlite-proxy/migrator';
import initSqlJs from 'sql.js';

import { createAccountDatabase, type AccountDatabase, type SqlConnection } from '@/lib/db/accountDatabase';

/** Relative to the repository root, where tests and benchmarks run. */
const MIGRATIONS_DIRECTORY = 'lib/db/migrations';

export async function openMemoryConnection(): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  const sqlite = new Database();
  return {
    executeSql: async (sql, parameters) => sqlite.exec(sql, parameters)[0]?.values ?? [],
    applyMigrations: (orm) =>
      migrate(orm, async (statements) => statements.forEach((statement) => sqlite.run(statement)), {
        migrationsFolder: MIGRATIONS_DIRECTORY,
      }),
    close: async () => sqlite.close(),
  };
}

/** Runs the app's database code in Node, on an in-memory SQLite. */
export async function openMemoryDatabase(userId = 'test-user'): Promise<AccountDatabase> {
  return createAccountDatabase(userId, await openMemoryConnection());
}
