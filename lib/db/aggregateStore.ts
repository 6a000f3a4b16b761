import { aggregateSession, getAggregateIds } from '@/core/progress/aggregateSession';
import type { Aggregate, AggregateSet } from '@/core/progress/counters';
import type { SessionRecord } from '@/core/schemas/session';

import type { SqlExecutor } from './accountDatabase';
import { defineLocalValue, type LocalValue } from './localValue';

function getStoredAggregate(id: string): LocalValue<Aggregate> {
  return defineLocalValue(`aggregate:${id}`);
}

export async function readAggregate(executor: SqlExecutor, id: string): Promise<Aggregate> {
  return (await getStoredAggregate(id).read(executor)) ?? {};
}

/** Must run in the transaction that stores the sessions. A replaced session is in both lists. */
export async function updateAggregates(
  executor: SqlExecutor,
  addedSessions: SessionRecord[],
  removedSessions: SessionRecord[],
): Promise<void> {
  const ids = getAggregateIds([...addedSessions, ...removedSessions]);
  const aggregates: AggregateSet = {};
  for (const id of ids) aggregates[id] = await readAggregate(executor, id);
  for (const session of addedSessions) aggregateSession(aggregates, session, 1);
  for (const session of removedSessions) aggregateSession(aggregates, session, -1);
  for (const id of ids) await getStoredAggregate(id).write(executor, aggregates[id]);
}
