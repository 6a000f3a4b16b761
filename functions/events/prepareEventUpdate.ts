import { getAdmittedCount } from '@/core/competition/getAdmittedCount';
import { getReachedTier, includesTier } from '@/core/events/medalTiers';
import { getScopeKey, type ScheduledEvent } from '@/core/events/scheduledEvent';
import { computeSum } from '@/core/math/scalar';
import { hasActiveMembership } from '@/core/membership/hasActiveMembership';

import { readEntitlement } from '../membership/readEntitlement';
import type { RecordContext } from '../sync/recordTransaction';
import type { SessionChanges } from '../sync/sessionEffects';
import { getRecordCollection, type ServerSession } from '../sync/syncDocuments';

function sumAdmittedCounts(sessions: ServerSession[], event: ScheduledEvent): number {
  return computeSum(sessions.map((session) => getAdmittedCount(session, event)));
}

/** Runs once per user and event, and again after the operator changes the event's activity or dates. */
async function countStoredSessions(
  { firestore, transaction, userId }: RecordContext,
  event: ScheduledEvent,
): Promise<number> {
  const { docs: documents } = await transaction.get(
    getRecordCollection(firestore, userId, 'session')
      .where('startedAt', '>=', new Date(event.startMs).toISOString())
      .where('startedAt', '<', new Date(event.endMs).toISOString()),
  );
  return sumAdmittedCounts(
    documents.map((document) => document.data()),
    event,
  );
}

/** Returns the part of `count` that wins medals. What a member played offline still wins after the expiry. */
async function readEligibleCount(
  context: RecordContext,
  event: ScheduledEvent,
  count: number,
  addedSessions: ServerSession[],
): Promise<number> {
  if (!event.premium) return count;
  const entitlement = await readEntitlement(context);
  if (hasActiveMembership(entitlement, context.getNowMs())) return count;

  const addedCount = sumAdmittedCounts(addedSessions, event);
  const memberSessions = addedSessions.filter(({ startedAt }) =>
    hasActiveMembership(entitlement, Date.parse(startedAt)),
  );
  const memberCount = sumAdmittedCounts(memberSessions, event);
  return memberCount > 0 ? count - addedCount + memberCount : 0;
}

/** Reads the user's standing in `event`, and returns the writes that apply the session changes to it. */
export async function prepareEventUpdate(
  context: RecordContext,
  event: ScheduledEvent,
  { addedSessions, deletedSessions }: SessionChanges,
): Promise<(() => void)[]> {
  const { firestore, transaction, userId, writeRecord } = context;
  const { id, name: eventName } = event;
  const [progressSnapshot, medalSnapshot] = await Promise.all([
    transaction.get(getRecordCollection(firestore, userId, 'eventProgress').doc(id)),
    transaction.get(getRecordCollection(firestore, userId, 'medal').doc(id)),
  ]);
  const scopeKey = getScopeKey(event);
  const progress = progressSnapshot.data();
  const storedCount = progress?.scopeKey === scopeKey ? progress.count : undefined;
  // A rate limit that was raised since a session's upload can subtract more than that upload added.
  const count = Math.max(
    0,
    (storedCount ?? (await countStoredSessions(context, event))) +
      sumAdmittedCounts(addedSessions, event) -
      sumAdmittedCounts(deletedSessions, event),
  );

  const writes: (() => void)[] = [];
  if (count !== storedCount) writes.push(() => writeRecord('eventProgress', id, { id, count, scopeKey }));
  const tier = getReachedTier(event, await readEligibleCount(context, event, count, addedSessions));
  if (tier && !includesTier(medalSnapshot.data()?.tier, tier)) {
    const awardedAt = new Date(context.getNowMs()).toISOString();
    writes.push(() => writeRecord('medal', id, { id, eventName, tier, awardedAt }));
  }
  return writes;
}
