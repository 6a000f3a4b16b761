import { millisecondsInWeek } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';

import { ApiError } from '@/core/api/errors';
import { shiftLocalDate } from '@/core/time/dayIndex';
import { getZonedTimeRange } from '@/core/time/getZonedTimeRange';

import { readDocument } from '../competition/readDocument';
import { runUserTransaction } from '../competition/runUserTransaction';
import type { Handler, UserContext } from '../context';
import { getRecordCollection } from '../sync/syncDocuments';
import { getZonedDate } from './getZonedDate';
import { requireTeamMember } from './requireTeamMember';
import { getCheckInReference } from './teamDocuments';

const CHECK_IN_RETENTION_MS = millisecondsInWeek;

/** Compares the server-corrected `startedAt`, because a session's `localDate` is only the device's claim. */
async function findSessionId(
  { firestore, userId }: UserContext,
  minStartMs: number,
): Promise<string | undefined> {
  const snapshot = await getRecordCollection(firestore, userId, 'session')
    .where('startedAt', '>=', new Date(minStartMs).toISOString())
    .select()
    .limit(1)
    .get();
  return snapshot.docs.at(0)?.id;
}

/**
 * Changing `timeZone` repeats no check-in: the next one needs a later date, the end of the previous one's
 * day in the zone that it named, and a session that started after it.
 */
export const checkInToTeam: Handler<'checkInToTeam'> = async (context, { teamId, timeZone }) => {
  const { firestore, userId } = context;
  const nowMs = context.getNowMs();
  const date = getZonedDate(nowMs, timeZone);
  const day = getZonedTimeRange(date, date, timeZone);
  const reference = getCheckInReference(firestore, teamId, userId);

  return runUserTransaction(context, async (teamContext) => {
    await requireTeamMember(teamContext, teamId);
    const previous = await readDocument(teamContext, reference);
    if (previous && (date <= previous.date || nowMs < previous.dayEndMs)) {
      throw new ApiError('already-checked-in', `The caller has already checked in on ${previous.date}.`);
    }
    const sessionId = await findSessionId(context, Math.max(day.startMs, (previous?.checkedInAtMs ?? 0) + 1));
    if (!sessionId) throw new ApiError('session-required', `The caller has no session on ${date}.`);

    const streakDays = previous?.date === shiftLocalDate(date, -1) ? previous.streakDays + 1 : 1;
    teamContext.transaction.set(reference, {
      teamId,
      userId,
      date,
      sessionId,
      checkedInAtMs: nowMs,
      dayEndMs: day.endMs,
      streakDays,
      deleteAt: Timestamp.fromMillis(day.endMs + CHECK_IN_RETENTION_MS),
    });
    return { date, streakDays };
  });
};
