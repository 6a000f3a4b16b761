import type { Profile } from '@/core/schemas/profile';
import { MAX_DOWNLOAD_CHANGE_COUNT, takeBatch } from '@/core/sync/batching';

import type { Handler } from '../context';
import { getUserReference } from '../userDocuments';
import { requireOwner } from './requireOwner';
import { getChangeLog, getRecordCollection } from './syncDocuments';

export const downloadChanges: Handler<'downloadChanges'> = async (context, { ownerId, cursor }) => {
  requireOwner(context, ownerId);
  const { firestore, userId } = context;
  const [userSnapshot, page] = await Promise.all([
    getUserReference(firestore, userId).get(),
    getChangeLog(firestore, userId)
      .where('sequence', '>', cursor)
      .orderBy('sequence')
      .limit(MAX_DOWNLOAD_CHANGE_COUNT)
      .get(),
  ]);
  const profile = (userSnapshot.data() as Profile | undefined) ?? null;
  if (page.empty) return { profile, changes: [], cursor, hasMore: false };

  const entries = takeBatch(
    page.docs.map((snapshot) => snapshot.data()),
    (entry) => entry.jsonLength,
  );
  // A record that changes between the two reads is sent early, and again at its new sequence number.
  const snapshots = await firestore.getAll(
    ...entries.map(({ type, id }) => getRecordCollection(firestore, userId, type).doc(id)),
  );
  return {
    profile,
    changes: entries.map(({ type, id }, index) => ({ type, id, data: snapshots[index].data() ?? null })),
    cursor: entries[entries.length - 1].sequence,
    hasMore: entries.length < page.size || page.size === MAX_DOWNLOAD_CHANGE_COUNT,
  };
};
