import type { DocumentReference } from 'firebase-admin/firestore';

import { isApiError } from '@/core/api/errors';
import { getChangeKey, type ChangeResult, type UploadedChange } from '@/core/api/syncEndpoints';
import { isRecordType, type RecordOf, type RecordType } from '@/core/sync/recordTypes';

import { planChange, type PlannedChange, type UploadSource } from './planChange';
import type { RecordContext } from './recordTransaction';
import { SESSION_EFFECTS, type SessionChanges } from './sessionEffects';
import { getChangeLog, getRecordCollection, type ChangeLogEntry, type ServerSession } from './syncDocuments';

function hasKnownType(change: UploadedChange): change is UploadedChange & { type: RecordType } {
  return isRecordType(change.type);
}

async function applySessionEffects(context: RecordContext, plans: PlannedChange[]): Promise<void> {
  const changes: SessionChanges = { addedSessions: [], deletedSessions: [] };
  for (const { previous, next } of plans.filter((plan) => plan.type === 'session')) {
    if (next && !previous) changes.addedSessions.push(next as ServerSession);
    if (previous && !next) changes.deletedSessions.push(previous as ServerSession);
  }
  if (changes.addedSessions.length + changes.deletedSessions.length === 0) return;

  const writers = [];
  for (const prepareEffect of SESSION_EFFECTS) writers.push(await prepareEffect(context, changes));
  for (const writeEffect of writers) writeEffect?.();
}

/** Returns one result per change, in the same order. */
export async function applyChanges(
  context: RecordContext,
  source: UploadSource,
  changes: UploadedChange[],
): Promise<ChangeResult[]> {
  const { firestore, transaction, userId } = context;
  const knownChanges = changes.filter(hasKnownType);
  const references = knownChanges.flatMap((change): DocumentReference[] => [
    getChangeLog(firestore, userId).doc(getChangeKey(change)),
    getRecordCollection(firestore, userId, change.type).doc(change.id),
  ]);
  const snapshots = references.length > 0 ? await transaction.getAll(...references) : [];

  const results = new Map<UploadedChange, ChangeResult>();
  const plans: PlannedChange[] = [];
  for (const [index, change] of knownChanges.entries()) {
    const entry = snapshots[2 * index].data() as ChangeLogEntry | undefined;
    const previous = snapshots[2 * index + 1].data() as RecordOf<RecordType> | undefined;
    try {
      plans.push(await planChange<RecordType>(context, source, change, entry, previous));
      results.set(change, { status: 'applied' });
    } catch (error) {
      if (!isApiError(error)) throw error;
      results.set(change, { status: 'rejected', rejectionCode: error.code });
    }
  }

  await applySessionEffects(context, plans);
  for (const { type, id, next, revisions } of plans) context.writeRecord(type, id, next, revisions);
  return changes.map(
    (change) => results.get(change) ?? { status: 'rejected', rejectionCode: 'invalid-input' },
  );
}
