import { FieldValue } from 'firebase-admin/firestore';

import { drainQuery } from '../competition/drainQuery';
import type { UserContext } from '../context';
import { getChallenges } from './challenges';

/** Other players keep their wins and losses against the deleted account, without its identity. */
export async function removePkData({ firestore, userId }: UserContext): Promise<void> {
  const challenges = getChallenges(firestore);
  const removal = FieldValue.arrayRemove(userId);
  await drainQuery(challenges.where('userId', '==', userId), (batch, reference) => batch.delete(reference));
  await drainQuery(challenges.where('invitedIds', 'array-contains', userId), (batch, reference) =>
    batch.update(reference, { invitedIds: removal, pendingIds: removal }),
  );
  await drainQuery(
    firestore.collectionGroup('pkMatches').where('rivalId', '==', userId),
    (batch, reference) => batch.update(reference, { rivalId: null }),
  );
}
