import { and, desc, eq, getTableColumns, isNotNull, ne, sql } from 'drizzle-orm';

import type { ActivityId } from '@/core/activities/ids';
import type { ResultCategory, SessionSummary } from '@/core/history/sessionSummary';

import type { SqlExecutor } from './accountDatabase';
import { records, sessionSummaries, type SyncState } from './schema';

export type SessionListItem = SessionSummary & { syncState: SyncState };

export interface SessionFilter {
  limit: number;
  activity?: ActivityId;
  /** The last item of the previous page. */
  before?: Pick<SessionSummary, 'startedAt' | 'id'>;
}

/** Returns a page of sessions, newest first. */
export function readSessions(
  executor: SqlExecutor,
  { limit, activity, before }: SessionFilter,
): Promise<SessionListItem[]> {
  const { id, startedAt } = sessionSummaries;
  // CROSS JOIN fixes the loop order, so that SQLite reads `limit` index entries instead of sorting all rows.
  return executor
    .select({ ...getTableColumns(sessionSummaries), syncState: records.syncState })
    .from(sessionSummaries)
    .crossJoin(records)
    .where(
      and(
        eq(records.type, 'session'),
        eq(records.id, id),
        activity && eq(sessionSummaries.activity, activity),
        before && sql`(${startedAt}, ${id}) < (${before.startedAt}, ${before.id})`,
      ),
    )
    .orderBy(desc(startedAt), desc(id))
    .limit(limit);
}

/** Returns the session that holds the personal record of `category`. */
export async function readBestResult(
  executor: SqlExecutor,
  category: ResultCategory,
  excludedSessionId = '',
): Promise<SessionSummary | null> {
  const [best] = await executor
    .select()
    .from(sessionSummaries)
    .where(
      and(
        eq(sessionSummaries.activity, category.activity),
        eq(sessionSummaries.mode, category.mode),
        eq(sessionSummaries.target, category.target),
        eq(sessionSummaries.variant, category.variant),
        eq(sessionSummaries.players, category.players),
        isNotNull(sessionSummaries.recordValue),
        ne(sessionSummaries.id, excludedSessionId),
      ),
    )
    .orderBy(desc(sessionSummaries.recordValue))
    .limit(1);
  return best ?? null;
}
