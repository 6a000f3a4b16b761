import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { addPeriod } from '@/core/membership/addPeriod';
import type { MembershipPeriod } from '@/core/membership/entitlement';
import { hasActiveMembership } from '@/core/membership/hasActiveMembership';
import { ignoreMissingUser } from '@/functions/account/ignoreMissingUser';
import { readEntitlement } from '@/functions/membership/readEntitlement';
import { saveOperatorGrant } from '@/functions/membership/saveOperatorGrant';
import { queryUserSubscriptions, saveSubscription } from '@/functions/membership/subscriptions';

export async function findUserId(auth: Auth, account: string): Promise<string> {
  const identifier = account.trim();
  const user = await ignoreMissingUser(
    identifier.includes('@') ? auth.getUserByEmail(identifier.toLowerCase()) : auth.getUser(identifier),
  );
  if (!user) throw new Error(`No account has the id or e-mail address "${identifier}"`);
  return user.uid;
}

/** Adds `period` to the end of an active membership, or to `nowMs`. Returns the operator's message. */
export async function grantPeriod(
  firestore: Firestore,
  userId: string,
  period: MembershipPeriod,
  nowMs: number,
): Promise<string> {
  const current = await readEntitlement({ firestore, userId });
  const startMs = current && hasActiveMembership(current, nowMs) ? Date.parse(current.expiresAt) : nowMs;
  const grant = { active: true, period, expiresAt: addPeriod(startMs, period) };
  const { expiresAt } = await saveOperatorGrant(firestore, userId, grant, nowMs);
  const warning = current?.willRenew
    ? ' The store still bills the subscription until the user cancels it.'
    : '';
  return `${userId} is a member until ${expiresAt}.${warning}`;
}

/** Ends the grant and the paid period of each store subscription. Returns the operator's message. */
export async function revokeMembership(firestore: Firestore, userId: string, nowMs: number): Promise<string> {
  const { docs: documents } = await queryUserSubscriptions(firestore, userId).get();
  const subscriptions = documents
    .map((document) => document.data())
    .filter(({ entitlement }) => hasActiveMembership(entitlement, nowMs));
  if (subscriptions.length === 0) return `${userId} has no active membership.`;
  for (const { entitlement, ...subscription } of subscriptions) {
    await saveSubscription(firestore, {
      ...subscription,
      entitlement: { ...entitlement, active: false },
      checkedAtMs: Math.max(nowMs, subscription.checkedAtMs),
      ...(subscription.receipt !== null && { revokedUntilMs: Date.parse(entitlement.expiresAt) }),
    });
  }
  const warning = subscriptions.some(({ entitlement }) => entitlement.willRenew)
    ? ' The store still bills the subscription, and its next renewal gives access again.'
    : '';
  return `Revoked the membership of ${userId}.${warning}`;
}
