import type { CollectionGroup } from 'firebase-admin/firestore';

import type { Handler, UserContext } from '../context';
import { getUserReference } from '../userDocuments';
import { type BoardEntry, writeBoardEntry } from './boardEntries';

async function updateUserEntries(
  { firestore, userId }: UserContext,
  updateEntry: (entry: BoardEntry, isListed: boolean) => BoardEntry | undefined,
): Promise<void> {
  const entries = await (firestore.collectionGroup('boardEntries') as CollectionGroup<BoardEntry>)
    .where('userId', '==', userId)
    .get();
  if (entries.empty) return;
  await firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(getUserReference(firestore, userId));
    for (const snapshot of await transaction.getAll(...entries.docs.map((entry) => entry.ref))) {
      const entry = snapshot.data();
      if (entry)
        writeBoardEntry(
          transaction,
          snapshot.ref,
          entry,
          updateEntry(entry, profile.get('isHidden') === false),
        );
    }
  });
}

export const syncBoardVisibility: Handler<'syncBoardVisibility'> = async (context) => {
  await updateUserEntries(context, (entry, isListed) => ({ ...entry, isListed }));
  return {};
};

export function removeBoardEntries(context: UserContext): Promise<void> {
  return updateUserEntries(context, () => undefined);
}
