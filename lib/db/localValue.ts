import { eq } from 'drizzle-orm';

import type { SqlExecutor } from './accountDatabase';
import { localValues } from './schema';

export interface LocalValue<Value> {
  read(executor: SqlExecutor): Promise<Value | null>;
  /** `null` removes the value. */
  write(executor: SqlExecutor, value: Value | null): Promise<void>;
}

/** Declares a JSON value that is stored per account and is not synced. */
export function defineLocalValue<Value>(key: string): LocalValue<Value> {
  return {
    async read(executor) {
      const [row] = await executor.select().from(localValues).where(eq(localValues.key, key));
      return row === undefined ? null : (row.value as Value);
    },
    async write(executor, value) {
      if (value === null) {
        await executor.delete(localValues).where(eq(localValues.key, key));
      } else {
        await executor
          .insert(localValues)
          .values({ key, value })
          .onConflictDoUpdate({ target: localValues.key, set: { value } });
      }
    },
  };
}
