import { ApiError } from '@/core/api/errors';
import { type Relation, RELATION_LIMITS } from '@/core/competition/friends';

import type { UserContext } from '../context';
import { type FriendList, getFriendLists, getRelation, lockFriendLists } from './friendLists';

/** What the other user is to the caller, and what the caller is to the other user. */
export type RelationPair = [own: Relation | null, other: Relation | null];

function setRelation(list: FriendList, otherId: string, relation: Relation | null): FriendList {
  const nextList = { ...list };
  const previousRelation = getRelation(list, otherId);
  if (previousRelation) nextList[previousRelation] = list[previousRelation].filter((id) => id !== otherId);
  if (relation) nextList[relation] = [...list[relation], otherId];
  return nextList;
}

/** Changes both users' lists in one transaction, and returns the caller's new relation to `otherId`. */
export function updateRelations(
  { firestore, userId }: UserContext,
  otherId: string,
  getNextPair: (pair: RelationPair) => RelationPair,
): Promise<Relation | null> {
  const userIds = [userId, otherId];
  return firestore.runTransaction(async (transaction) => {
    const lists = await lockFriendLists(firestore, transaction, userIds);
    const pair: RelationPair = [getRelation(lists[0], otherId), getRelation(lists[1], userId)];
    const nextPair = getNextPair(pair);

    for (const [index, relation] of nextPair.entries()) {
      if (relation === pair[index]) continue;
      if (relation && lists[index][relation].length >= RELATION_LIMITS[relation]) {
        const code = index === 0 ? 'friend-list-full' : 'other-friend-list-full';
        throw new ApiError(code, `The ${relation} list is at its limit of ${RELATION_LIMITS[relation]}.`);
      }
      const nextList = setRelation(lists[index], userIds[1 - index], relation);
      transaction.set(getFriendLists(firestore).doc(userIds[index]), nextList);
    }
    return nextPair[0];
  });
}
