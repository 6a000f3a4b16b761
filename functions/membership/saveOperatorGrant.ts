import type { Firestore } from 'firebase-admin/firestore';

import { type Entitlement, OPERATOR_SOURCE } from '@/core/membership/entitlement';

import { saveSubscription } from './subscriptions';

/** Replaces the user's grant and returns their entitlement, which a store subscription may still decide. */
export function saveOperatorGrant(
  firestore: Firestore,
  userId: string,
  grant: Pick<Entitlement, 'active' | 'period' | 'expiresAt'>,
  nowMs: number,
): Promise<Entitlement> {
  return saveSubscription(firestore, {
    userId,
    subscriptionId: userId,
    receipt: null,
    checkedAtMs: nowMs,
    entitlement: { ...grant, willRenew: false, source: OPERATOR_SOURCE },
  });
}
