import { deleteAccount } from '@/functions/account/deleteAccount';
import { MARKER_RETENTION_MS, purgeDeletedAccounts } from '@/functions/account/purgeDeletedAccounts';
import type { ServerContext } from '@/functions/context';

/** Deletes the accounts of `users`, and runs the purge job at the time of its final pass. */
export async function purgeAccounts(context: ServerContext, users: { userId: string }[]): Promise<void> {
  await Promise.all(users.map(({ userId }) => deleteAccount({ ...context, userId }, {})));
  await purgeDeletedAccounts({ ...context, getNowMs: () => context.getNowMs() + MARKER_RETENTION_MS });
}
