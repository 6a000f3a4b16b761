import { addPeriod } from '@/core/membership/addPeriod';
import { hasActiveMembership } from '@/core/membership/hasActiveMembership';
import { ignoreMissingUser } from '@/functions/account/ignoreMissingUser';
import { readEntitlement } from '@/functions/membership/readEntitlement';
import { saveOperatorGrant } from '@/functions/membership/saveOperatorGrant';
import { queryUserSubscriptions, saveSubscription } from '@/functions/membership/subscriptions';

export async function findUserId(auth, account) {
  const identifier = account.trim();
  const user = await ignoreMissingUser(
    identifier.includes('@') ? auth.getUserByEmail(identifier.toLowerCase()) : auth.getUser(identifier),
  );
  if (!user) throw new Error(`No account has the id or e-mail address "${identifier}"`);
  return user.uid;
}

export async function grantPeriod(firestore, userId, period, nowMs) {
  const current = await readEntitlement({ firestore, userId });
  const startMs = current && hasActiveMembership(current, nowMs) ? Date.parse(current.expiresAt) : nowMs;
  const grant = { active: true, period, expiresAt: addPeriod(startMs, period) };
  const { expiresAt } = await saveOperatorGrant(firestore, userId, grant, nowMs);
  return `${userId} is a member until ${expiresAt}.`;
}

export async function revokeMembership(firestore, userId, nowMs) {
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
