import { type DocumentReference, FieldValue, type Timestamp } from 'firebase-admin/firestore';

import { getAdmittedCount } from '@/core/competition/getAdmittedCount';

import { readDocument } from '../competition/readDocument';
import type { RecordContext } from '../sync/recordTransaction';
import type { SessionEffect } from '../sync/sessionEffects';
import type { ServerSession } from '../sync/syncDocuments';
import { getUserReference } from '../userDocuments';
import { readTeamIds } from './readTeamIds';
import { getTasks, queryTeamTasks, type StoredTask } from './teamDocuments';

/** What one session added to which tasks, so that its deletion subtracts from no other task. */
interface TaskCredit {
  counts: Record<string, number>;
  deleteAt: Timestamp;
}

type CountChange = [taskId: string, count: number];

function getCreditReference(
  { firestore, userId }: RecordContext,
  sessionId: string,
): DocumentReference<TaskCredit> {
  return getUserReference(firestore, userId)
    .collection('taskCredits')
    .doc(sessionId) as DocumentReference<TaskCredit>;
}

/**
 * Reads outside the transaction, so that teammates who upload at once hold no lock on their task. A task's
 * scope is fixed once it has progress, and the deletion of one fails the commit, which the device retries.
 */
async function readCandidateTasks(
  { firestore, userId }: RecordContext,
  sessions: ServerSession[],
): Promise<StoredTask[]> {
  const teamIds = sessions.length > 0 ? await readTeamIds(firestore, userId) : [];
  if (teamIds.length === 0) return [];
  const earliestStartMs = Math.min(...sessions.map((session) => Date.parse(session.startedAt)));
  const snapshot = await queryTeamTasks(firestore, teamIds).where('endMs', '>', earliestStartMs).get();
  return snapshot.docs.map((document) => document.data());
}

/** Returns the negative changes that undo `credit`. A task that is done stays done. */
async function readReversals(context: RecordContext, credit: TaskCredit): Promise<CountChange[]> {
  const reversals = await Promise.all(
    Object.entries(credit.counts).map(async ([taskId, count]): Promise<CountChange[]> => {
      const task = await readDocument(context, getTasks(context.firestore).doc(taskId));
      return task && task.progress < task.targetCount ? [[taskId, -count]] : [];
    }),
  );
  return reversals.flat();
}

/** Writes each task once. */
function writeChanges({ firestore, transaction, userId }: RecordContext, changes: CountChange[]): void {
  const totals = new Map<string, number>();
  for (const [taskId, count] of changes) totals.set(taskId, (totals.get(taskId) ?? 0) + count);
  for (const [taskId, count] of totals) {
    transaction.update(getTasks(firestore).doc(taskId), {
      progress: FieldValue.increment(count),
      [`contributions.${userId}`]: FieldValue.increment(count),
      contributorIds: FieldValue.arrayUnion(userId),
    });
  }
}

export const updateTaskProgress: SessionEffect = async (context, { addedSessions, deletedSessions }) => {
  const { transaction } = context;
  const changes: CountChange[] = [];
  const creditWrites: (() => void)[] = [];

  const candidateTasks = await readCandidateTasks(context, addedSessions);
  for (const session of addedSessions) {
    const tasks = candidateTasks.filter((task) => getAdmittedCount(session, task) > 0);
    if (tasks.length === 0) continue;
    const additions = tasks.map((task): CountChange => [task.id, getAdmittedCount(session, task)]);
    // The first task is the last to expire.
    const credit = { counts: Object.fromEntries(additions), deleteAt: tasks[0].deleteAt };
    changes.push(...additions);
    creditWrites.push(() => transaction.set(getCreditReference(context, session.id), credit));
  }

  await Promise.all(
    deletedSessions.map(async (session) => {
      const reference = getCreditReference(context, session.id);
      const credit = await readDocument(context, reference);
      if (!credit) return;
      changes.push(...(await readReversals(context, credit)));
      creditWrites.push(() => transaction.delete(reference));
    }),
  );

  return () => {
    creditWrites.forEach((applyWrite) => applyWrite());
    writeChanges(context, changes);
  };
};
