import { replaceEqualDeep } from '@tanstack/react-query';

import type { AccountDatabase, SqlExecutor } from '@/lib/db/accountDatabase';
import { defineLocalValue } from '@/lib/db/localValue';

import type { StoredMembership } from './membershipStore';

const storedMembership = defineLocalValue<StoredMembership>('membership');

export async function readMembership(executor: SqlExecutor): Promise<StoredMembership> {
  return (await storedMembership.read(executor)) ?? { entitlement: null, isPurchasePending: false };
}

/** Skips a write that changes nothing, since each write refreshes every local query. */
export async function updateMembership(
  database: AccountDatabase,
  changes: Partial<StoredMembership>,
): Promise<void> {
  const previous = await database.read(readMembership);
  if (replaceEqualDeep(previous, { ...previous, ...changes }) === previous) return;
  await database.write('refresh', async (executor) =>
    storedMembership.write(executor, { ...(await readMembership(executor)), ...changes }),
  );
}
