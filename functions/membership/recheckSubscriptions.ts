import { millisecondsInMinute } from 'date-fns/constants';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';

import type { Entitlement } from '@/core/membership/entitlement';

import type { ServerContext } from '../context';
import type { ReceiptVerifier } from './receiptVerifier';
import { getSubscriptionCollection, saveSubscription, type Subscription } from './subscriptions';

const BATCH_SIZE = 25;
const FAILURE_RETRY_DELAY_MS = 10 * millisecondsInMinute;

async function fetchStoreEntitlement(
  verifier: ReceiptVerifier,
  { receipt, entitlement }: Subscription,
): Promise<Entitlement> {
  if (receipt === null) return entitlement;
  const verified = await verifier.verifyReceipt(receipt);
  // `source` is part of the document id.
  return verified
    ? { ...verified.entitlement, source: entitlement.source }
    : { ...entitlement, active: false, willRenew: false };
}

/** Stores the store's present state of each subscription. A failure keeps the state and postpones its check. */
export async function recheckDocuments(
  { firestore, receiptVerifier, getNowMs }: ServerContext,
  documents: QueryDocumentSnapshot<Subscription>[],
): Promise<void> {
  if (receiptVerifier === null) return;
  const checkedAtMs = getNowMs();
  const results = await Promise.allSettled(
    documents.map((document) => fetchStoreEntitlement(receiptVerifier, document.data())),
  );
  for (const [index, result] of results.entries()) {
    const document = documents[index];
    try {
      if (result.status === 'rejected') throw result.reason;
      await saveSubscription(firestore, { ...document.data(), entitlement: result.value, checkedAtMs });
    } catch (error) {
      logError(`Failed to recheck subscription ${document.id}`, error);
      await document.ref.update({ nextCheckMs: checkedAtMs + FAILURE_RETRY_DELAY_MS });
    }
  }
}

/** Picks up renewals, cancellations and refunds of users who do not open the app. */
export async function recheckSubscriptions(context: ServerContext): Promise<void> {
  if (context.receiptVerifier === null) return;
  const dueQuery = getSubscriptionCollection(context.firestore)
    .where('nextCheckMs', '<=', context.getNowMs())
    .limit(BATCH_SIZE);
  // Each check moves `nextCheckMs` out of the query's range.
  for (let batch = await dueQuery.get(); !batch.empty; batch = await dueQuery.get()) {
    await recheckDocuments(context, batch.docs);
  }
}
