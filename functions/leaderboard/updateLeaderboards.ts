import { Timestamp } from 'firebase-admin/firestore';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import { type Board, getBoard } from '@/core/competition/getBoard';
import { isRecordSession, LEADERBOARD_PERIODS } from '@/core/competition/leaderboard';
import { getRankingValue } from '@/core/session/ranking';
import { isInTimeRange } from '@/core/time/timeRange';

import type { RecordContext } from '../sync/recordTransaction';
import type { SessionChanges, SessionEffect } from '../sync/sessionEffects';
import { getRecordCollection, type ServerSession } from '../sync/syncDocuments';
import { type BoardEntry, getBoardEntries, getBoardReference, writeBoardEntry } from './boardEntries';

type BoardResult = Pick<BoardEntry, 'sessionId' | 'value' | 'rulesVersion'>;

function getBoardResults({ activity, timeRange }: Board, sessions: ServerSession[]): BoardResult[] {
  return sessions
    .filter((session) => session.activity === activity && isRecordSession(session))
    .filter((session) => timeRange === null || isInTimeRange(Date.parse(session.startedAt), timeRange))
    .map((session) => ({
      sessionId: session.id,
      value: getRankingValue(session),
      rulesVersion: session.rulesVersion,
    }));
}

/** Returns results that include the user's best after `deletedIds` are gone. It never scans the history. */
async function readRemainingResults(
  { firestore, transaction, userId }: RecordContext,
  board: Board,
  deletedIds: string[],
): Promise<BoardResult[]> {
  const { activity, timeRange } = board;
  const { standardMode, rankingField } = ACTIVITY_DEFINITIONS[activity];
  if (standardMode === null) return [];
  const sessions = getRecordCollection(firestore, userId, 'session');
  const query = timeRange
    ? sessions
        .where('startedAt', '>=', new Date(timeRange.startMs).toISOString())
        .where('startedAt', '<', new Date(timeRange.endMs).toISOString())
    : sessions
        .where('activity', '==', activity)
        .where('mode', '==', standardMode.mode)
        .where('target', '==', standardMode.target)
        .where('unrankedReason', '==', null)
        .where('variant', '==', standardMode.variant)
        .orderBy(rankingField, 'desc')
        .limit(deletedIds.length + 1);
  const { docs: documents } = await transaction.get(query);
  const remainingSessions = documents
    .filter(({ id }) => !deletedIds.includes(id))
    .map((document) => document.data());
  return getBoardResults(board, remainingSessions);
}

async function prepareEntryUpdate(
  context: RecordContext,
  board: Board,
  { addedSessions, deletedSessions }: SessionChanges,
): Promise<() => void> {
  const { firestore, transaction, userId, user } = context;
  const reference = getBoardEntries(getBoardReference(firestore, board.id)).doc(userId);
  const previous = (await transaction.get(reference)).data();
  const deletedIds = deletedSessions.map((session) => session.id);

  const results = getBoardResults(board, addedSessions);
  if (previous && deletedIds.includes(previous.sessionId)) {
    results.push(...(await readRemainingResults(context, board, deletedIds)));
  } else if (previous) {
    // The sort is stable, so an equal result leaves the entry as it is.
    results.unshift(previous);
  }
  const best = results.sort((first, second) => second.value - first.value).at(0);
  const deleteAt = board.timeRange && Timestamp.fromMillis(board.timeRange.endMs);
  const next = best && { ...best, userId, level: user.level, isListed: !user.isHidden, deleteAt };
  return () => writeBoardEntry(transaction, reference, previous, next);
}

/** Only open boards are kept, so a session that syncs after its day or week counts for the longer periods alone. */
export const updateLeaderboards: SessionEffect = async (context, changes) => {
  const nowMs = context.getNowMs();
  const sessions = [...changes.addedSessions.filter(isRecordSession), ...changes.deletedSessions];
  const boards = [...new Set(sessions.map((session) => session.activity))].flatMap((activity) =>
    LEADERBOARD_PERIODS.map((period) => getBoard(activity, period, nowMs, context.timeZone)),
  );
  const writers = await Promise.all(boards.map((board) => prepareEntryUpdate(context, board, changes)));
  return () => writers.forEach((writeEntry) => writeEntry());
};
