import { and, eq, gte, lt, ne, sql, sum } from 'drizzle-orm';

import { MAX_SYNC_DELAY_MS } from '@/core/competition/getAdmittedCount';
import type { ScheduledEvent } from '@/core/events/scheduledEvent';
import type { MedalTier } from '@/core/schemas/event';
import type { SqlExecutor } from '@/lib/db/accountDatabase';
import { readRecord } from '@/lib/db/recordQueries';
import { records, sessionSummaries } from '@/lib/db/schema';

export interface EventStanding {
  /** The server's total plus `pendingCount`. */
  count: number;
  /** From the sessions on this device that the downloaded total does not cover yet. */
  pendingCount: number;
  wonTier: MedalTier | undefined;
}

async function readPendingCount(
  executor: SqlExecutor,
  event: ScheduledEvent,
  nowMs: number,
): Promise<number> {
  const { activity, id, ownCount, startedAt } = sessionSummaries;
  // CROSS JOIN fixes the loop order, so that only the last week's sessions of the activity are visited.
  const [{ total }] = await executor
    .select({ total: sum(ownCount) })
    .from(sessionSummaries)
    .crossJoin(records)
    .where(
      and(
        eq(activity, event.activity),
        gte(startedAt, new Date(Math.max(event.startMs, nowMs - MAX_SYNC_DELAY_MS)).toISOString()),
        lt(startedAt, new Date(event.endMs).toISOString()),
        eq(records.type, 'session'),
        eq(records.id, id),
        ne(records.syncState, 'rejected'),
        // The server's total arrives with the session's download, not with the reply to its upload.
        sql`json_extract(${records.data}, '$.receivedAt') is null`,
      ),
    );
  return Number(total ?? 0);
}

export async function readEventStanding(
  executor: SqlExecutor,
  event: ScheduledEvent,
  nowMs: number,
): Promise<EventStanding> {
  const progress = await readRecord(executor, 'eventProgress', event.id);
  const medal = await readRecord(executor, 'medal', event.id);
  const pendingCount = await readPendingCount(executor, event, nowMs);
  return { count: (progress?.count ?? 0) + pendingCount, pendingCount, wonTier: medal?.tier };
}
