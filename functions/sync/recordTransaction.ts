import type { Transaction } from 'firebase-admin/firestore';

import { ApiError } from '@/core/api/errors';
import { getChangeKey } from '@/core/api/syncEndpoints';
import { computeLevel, computeXp } from '@/core/progress/xp';
import { userDocumentSchema, type UserDocument } from '@/core/schemas/profile';
import type { RecordOf, RecordType } from '@/core/sync/recordTypes';

import type { UserContext } from '../context';
import { getUserReference } from '../userDocuments';
import {
  getChangeLog,
  getRecordCollection,
  getSyncStateReference,
  type ChangeLogEntry,
  type UserSyncState,
} from './syncDocuments';

export interface RecordContext extends UserContext {
  transaction: Transaction;
  user: UserDocument;
  /** Mutable. The user's `xp` and `level` are derived from it when the transaction ends. */
  progress: Omit<UserSyncState, 'sequence'>;
  /** Stores a record, or deletes it when `record` is null, so that the user's devices download the change. */
  writeRecord<Type extends RecordType>(
    type: Type,
    id: string,
    record: RecordOf<Type> | null,
    revisions?: ChangeLogEntry['revisions'],
  ): void;
}

/** The only way to write synced records. One user's transactions serialise on their sync state document. */
export function runRecordTransaction<Result>(
  context: UserContext,
  operation: (recordContext: RecordContext) => Promise<Result>,
): Promise<Result> {
  const { firestore, userId } = context;
  const userReference = getUserReference(firestore, userId);
  const stateReference = getSyncStateReference(firestore, userId);

  return firestore.runTransaction(async (transaction) => {
    const [stateSnapshot, userSnapshot] = await Promise.all([
      transaction.get(stateReference),
      transaction.get(userReference),
    ]);
    if (!userSnapshot.exists) throw new ApiError('not-found', 'The profile must exist before any record.');
    const user = userDocumentSchema.parse(userSnapshot.data());
    const state = stateSnapshot.data() ?? { sequence: 0, totalDurationSec: 0, achievementCount: 0 };

    const writeRecord: RecordContext['writeRecord'] = (type, id, record, revisions = {}) => {
      const reference = getRecordCollection(firestore, userId, type).withConverter(null).doc(id);
      if (record === null) transaction.delete(reference);
      else transaction.set(reference, record);
      transaction.set(getChangeLog(firestore, userId).doc(getChangeKey({ type, id })), {
        type,
        id,
        sequence: ++state.sequence,
        isDeleted: record === null,
        jsonLength: JSON.stringify(record).length,
        revisions,
      });
    };
    const result = await operation({ ...context, transaction, user, progress: state, writeRecord });

    transaction.set(stateReference, state);
    const xp = computeXp(state.totalDurationSec, state.achievementCount);
    if (xp !== user.xp) transaction.update(userReference, { xp, level: computeLevel(xp) });
    return result;
  });
}
