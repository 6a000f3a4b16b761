import { FieldValue } from 'firebase-admin/firestore';

import { ApiError } from '@/core/api/errors';

import type { Handler } from '../context';
import { readFriendList } from '../friends/friendLists';
import { getChallenges, readOpenChallenge } from './challenges';

export const sendChallenge: Handler<'sendChallenge'> = (
  { firestore, userId, getNowMs },
  { code, friendId },
) =>
  firestore.runTransaction(async (transaction) => {
    const challenge = await readOpenChallenge({ firestore, transaction }, code, getNowMs());
    if (challenge?.userId !== userId) throw new ApiError('not-found', `The caller has no challenge ${code}.`);
    const { friends } = await readFriendList({ firestore, transaction }, userId);
    if (!friends.includes(friendId))
      throw new ApiError('forbidden', `${friendId} is not the caller's friend.`);

    if (!challenge.invitedIds.includes(friendId)) {
      const addition = FieldValue.arrayUnion(friendId);
      transaction.update(getChallenges(firestore).doc(code), { invitedIds: addition, pendingIds: addition });
    }
    return {};
  });
