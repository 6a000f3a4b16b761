import { randomUUID } from 'node:crypto';

import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { addPeriod } from '@/core/membership/addPeriod';
import type { Entitlement } from '@/core/membership/entitlement';
import type { ReceiptVerifier } from '@/functions/membership/receiptVerifier';

import type { FakeStoreCommand, FakeStoreRequest, FakeSubscription } from './fakeStoreProtocol';

const RENEWING = { active: true, willRenew: true, source: 'fake-store' };

/** One subscription per store account. They are kept in the emulator, where every device finds them. */
function getFakeSubscriptions(firestore: Firestore): CollectionReference<FakeSubscription> {
  return firestore.collection('fakeStoreSubscriptions') as CollectionReference<FakeSubscription>;
}

function applyCommand(
  current: Entitlement | undefined,
  command: FakeStoreCommand,
  nowMs: number,
): Entitlement | undefined {
  if (command.action === 'purchase') {
    return { ...RENEWING, period: command.period, expiresAt: addPeriod(nowMs, command.period) };
  }
  if (!current) return undefined;
  switch (command.action) {
    case 'read':
      return current;
    case 'renew':
      return {
        ...current,
        ...RENEWING,
        expiresAt: addPeriod(Math.max(nowMs, Date.parse(current.expiresAt)), current.period),
      };
    case 'cancelRenewal':
      return { ...current, willRenew: false };
    case 'expire':
      return { ...current, willRenew: false, expiresAt: new Date(nowMs).toISOString() };
    case 'refund':
      return { ...current, willRenew: false, active: false };
  }
}

export async function handleFakeStoreRequest(
  firestore: Firestore,
  request: FakeStoreRequest,
  nowMs: number,
): Promise<FakeSubscription | null> {
  const reference = getFakeSubscriptions(firestore).doc(encodeURIComponent(request.storeAccountId));
  const stored = (await reference.get()).data();
  const entitlement = applyCommand(stored?.entitlement, request, nowMs);
  if (!entitlement) return null;
  const subscription = { receipt: stored?.receipt ?? `fake-receipt-${randomUUID()}`, entitlement };
  if (request.action !== 'read') await reference.set(subscription);
  return subscription;
}

/** Accepts only the receipts that the fake store issued. */
export function createFakeReceiptVerifier(getFirestore: () => Firestore): ReceiptVerifier {
  return {
    async verifyReceipt(receipt) {
      const { docs: documents } = await getFakeSubscriptions(getFirestore())
        .where('receipt', '==', receipt)
        .get();
      return documents.length === 0
        ? null
        : { subscriptionId: receipt, entitlement: documents[0].data().entitlement };
    },
  };
}
