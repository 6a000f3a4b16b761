import { aggregateSession, getAggregateIds, MEASURE_AGGREGATE_ID } from '@/core/progress/aggregateSession';
import type { AggregateSet } from '@/core/progress/counters';
import { evaluateAchievements } from '@/core/progress/evaluateAchievements';
import type { UnlockedAchievement } from '@/core/schemas/achievement';

import type { SessionEffect } from '../sync/sessionEffects';
import { getUserReference } from '../userDocuments';

/** Keeps the user's aggregates, and grants each achievement once, dated by the session that earned it. */
export const grantAchievements: SessionEffect = async (
  { firestore, transaction, userId, progress, writeRecord },
  { addedSessions, deletedSessions },
) => {
  const userReference = getUserReference(firestore, userId);
  const [grantSnapshot, ...aggregateSnapshots] = await transaction.getAll(
    userReference.collection('sync').doc('achievements'),
    ...getAggregateIds([...addedSessions, ...deletedSessions]).map((id) =>
      userReference.collection('aggregates').doc(id),
    ),
  );
  const grantedIds: string[] = grantSnapshot.get('grantedIds') ?? [];
  const aggregates: AggregateSet = Object.fromEntries(
    aggregateSnapshots.map((snapshot) => [snapshot.id, snapshot.get('counters') ?? {}]),
  );

  const grants: UnlockedAchievement[] = [];
  // Additions come first: a device may have announced an achievement before it deleted an older session.
  for (const session of addedSessions) {
    aggregateSession(aggregates, session, 1);
    for (const { id, isUnlocked } of evaluateAchievements(aggregates[MEASURE_AGGREGATE_ID], grantedIds)) {
      if (!isUnlocked || grantedIds.includes(id)) continue;
      grantedIds.push(id);
      grants.push({ id, unlockedAt: session.startedAt });
    }
  }
  for (const session of deletedSessions) aggregateSession(aggregates, session, -1);
  progress.achievementCount += grants.length;

  return () => {
    for (const { id, ref } of aggregateSnapshots) transaction.set(ref, { counters: aggregates[id] });
    for (const grant of grants) writeRecord('achievement', grant.id, grant);
    if (grants.length > 0) transaction.set(grantSnapshot.ref, { grantedIds });
  };
};
