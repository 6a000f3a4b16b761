import type { AccountDatabase } from '@/lib/db/accountDatabase';

import type { Billing, PurchaseResult } from './billing';
import { updateMembership } from './storedMembership';
import { type SubmissionOutcome, submitReceipts } from './submitReceipts';

/** `unconfirmed`: the store has charged, and the server has not answered yet. */
export type PurchaseOutcome = SubmissionOutcome | 'cancelled' | 'pending' | 'unconfirmed';

async function completePurchase(database: AccountDatabase, result: PurchaseResult): Promise<PurchaseOutcome> {
  if (result.status === 'purchased')
    return submitReceipts(database, [result.receipt]).catch(() => 'unconfirmed');
  if (result.status === 'cancelled') await updateMembership(database, { isPurchasePending: false });
  return result.status;
}

/**
 * Marks the purchase as pending before the store opens, so that `syncMembership` completes it after a crash.
 * The mark also survives a rejection, because a store can fail after it has charged.
 */
export async function purchaseMembership(
  database: AccountDatabase,
  billing: Billing,
  productId: string,
): Promise<PurchaseOutcome> {
  await updateMembership(database, { isPurchasePending: true });
  return completePurchase(database, await billing.purchase(productId));
}
