import { createHash } from 'node:crypto';

import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';

import { ApiError } from '@/core/api/errors';
import { type Entitlement, entitlementSchema } from '@/core/membership/entitlement';
import { getNextCheckMs } from '@/core/membership/getNextCheckMs';
import { selectEntitlement } from '@/core/membership/selectEntitlement';

import { getEntitlementReference } from '../userDocuments';
import type { VerifiedSubscription } from './receiptVerifier';

/** A store subscription or an operator's grant, bound to one account. */
export interface Subscription extends VerifiedSubscription {
  userId: string;
  /** Null for an operator's grant. */
  receipt: string | null;
  /** When the request that returned `entitlement` started. */
  checkedAtMs: number;
  /** Set by the operator's revocation: a period that ends by this time gives no access. */
  revokedUntilMs?: number;
}

interface StoredSubscription extends Subscription {
  /** Null when the store is not asked again. */
  nextCheckMs: number | null;
}

export function getSubscriptionCollection(firestore: Firestore): CollectionReference<StoredSubscription> {
  return firestore.collection('subscriptions') as CollectionReference<StoredSubscription>;
}

export function queryUserSubscriptions(firestore: Firestore, userId: string): Query<StoredSubscription> {
  return getSubscriptionCollection(firestore).where('userId', '==', userId);
}

function mergeSubscription(
  stored: StoredSubscription | undefined,
  incoming: Subscription,
): StoredSubscription {
  const entitlement = entitlementSchema.parse(incoming.entitlement);
  if (incoming.receipt === null) return { ...incoming, entitlement, nextCheckMs: null };
  // Two verifications can finish in the reverse of the order in which the store answered them.
  if (stored && stored.checkedAtMs > incoming.checkedAtMs) return stored;

  const revokedUntilMs = Math.max(stored?.revokedUntilMs ?? 0, incoming.revokedUntilMs ?? 0);
  return {
    ...incoming,
    entitlement: {
      ...entitlement,
      active: entitlement.active && Date.parse(entitlement.expiresAt) > revokedUntilMs,
    },
    revokedUntilMs,
    nextCheckMs: getNextCheckMs(entitlement, incoming.checkedAtMs),
  };
}

/**
 * The only writer of `entitlements/{uid}`, which it derives from all of the user's subscriptions and
 * returns. Throws `receipt-in-use` when the subscription is bound to another account.
 */
export function saveSubscription(firestore: Firestore, subscription: Subscription): Promise<Entitlement> {
  const { userId, subscriptionId, entitlement } = subscription;
  const documentId = createHash('sha256').update(`${entitlement.source}/${subscriptionId}`).digest('hex');
  const reference = getSubscriptionCollection(firestore).doc(documentId);

  return firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (stored && stored.userId !== userId) {
      throw new ApiError('receipt-in-use', 'The subscription of receipt is bound to another account.');
    }
    const { docs: ownDocuments } = await transaction.get(queryUserSubscriptions(firestore, userId));
    const otherEntitlements = ownDocuments
      .filter(({ id }) => id !== documentId)
      .map((document) => document.data().entitlement);

    const merged = mergeSubscription(stored, subscription);
    const userEntitlement = selectEntitlement([merged.entitlement, ...otherEntitlements]);
    transaction.set(reference, merged);
    transaction.set(getEntitlementReference(firestore, userId), userEntitlement);
    return userEntitlement;
  });
}
