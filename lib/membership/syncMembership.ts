import { type Entitlement, OPERATOR_SOURCE } from '@/core/membership/entitlement';
import { hasActiveMembership } from '@/core/membership/hasActiveMembership';
import { callEndpoint } from '@/lib/api/callEndpoint';
import type { AccountDatabase } from '@/lib/db/accountDatabase';
import { getServices } from '@/lib/services';

import { readMembership, updateMembership } from './storedMembership';
import { submitReceipts } from './submitReceipts';

function hasStoreUpdate(server: Entitlement | null, store: Entitlement, nowMs: number): boolean {
  if (server === null || !hasActiveMembership(server, nowMs)) return hasActiveMembership(store, nowMs);
  return (
    store.source === server.source &&
    (!store.active ||
      store.willRenew !== server.willRenew ||
      Date.parse(store.expiresAt) !== Date.parse(server.expiresAt))
  );
}

/** Stores the server's entitlement, then submits the receipts if the device's store reports a different one. */
export async function syncMembership(database: AccountDatabase): Promise<void> {
  const previous = await database.read(readMembership);
  const { entitlement } = await callEndpoint('getEntitlement', { ownerId: database.userId });
  const current = await database.read(readMembership);
  // The store's sheet foregrounds the app as it closes, so a purchase can overtake this request.
  if (current.entitlement?.expiresAt !== previous.entitlement?.expiresAt) return;
  await updateMembership(database, { entitlement });

  // An account that never bought anything must not claim the subscription of whoever owns the phone.
  const hasPurchased =
    current.isPurchasePending || (entitlement !== null && entitlement.source !== OPERATOR_SOURCE);
  const billing = hasPurchased ? await getServices().loadBilling() : null;
  const storeEntitlement = await billing?.getEntitlement();
  if (billing && storeEntitlement && hasStoreUpdate(entitlement, storeEntitlement, Date.now())) {
    await submitReceipts(database, await billing.restore());
  }
}
