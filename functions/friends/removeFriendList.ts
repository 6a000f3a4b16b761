import { FieldValue } from 'firebase-admin/firestore';

import { RELATIONS } from '@/core/competition/friends';

import { drainQuery } from '../competition/drainQuery';
import type { UserContext } from '../context';
import { getFriendLists } from './friendLists';

export async function removeFriendList({ firestore, userId }: UserContext): Promise<void> {
  const lists = getFriendLists(firestore);
  await lists.doc(userId).delete();
  for (const relation of RELATIONS) {
    await drainQuery(lists.where(relation, 'array-contains', userId), (batch, reference) =>
      batch.update(reference, { [relation]: FieldValue.arrayRemove(userId) }),
    );
  }
}
