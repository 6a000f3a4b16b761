import { ApiError } from '@/core/api/errors';
import type { FriendAction, Relation } from '@/core/competition/friends';

import type { Handler } from '../context';
import { withdrawChallenges } from '../pk/challenges';
import { getUserReference } from '../userDocuments';
import { type RelationPair, updateRelations } from './updateRelations';

function keepBlock(relation: Relation | null): Relation | null {
  return relation === 'blocked' ? relation : null;
}

const TRANSITIONS: Record<FriendAction, (pair: RelationPair) => RelationPair> = {
  accept: ([own]) => {
    if (own !== 'incoming' && own !== 'friends')
      throw new ApiError('not-found', 'userId has sent no request.');
    return ['friends', 'friends'];
  },
  remove: ([own, other]) => [keepBlock(own), keepBlock(other)],
  block: ([, other]) => ['blocked', keepBlock(other)],
  unblock: ([own, other]) => [own === 'blocked' ? null : own, other],
};

export const updateFriend: Handler<'updateFriend'> = async (context, { userId: otherId, action }) => {
  const { firestore, userId } = context;
  if (otherId === userId) throw new ApiError('invalid-input', 'userId is the caller.');
  if (action === 'block' && !(await getUserReference(firestore, otherId).get()).exists) {
    throw new ApiError('not-found', `No user has id ${otherId}.`);
  }
  await updateRelations(context, otherId, TRANSITIONS[action]);
  if (action === 'remove' || action === 'block') {
    await Promise.all([
      withdrawChallenges(firestore, userId, otherId),
      withdrawChallenges(firestore, otherId, userId),
    ]);
  }
  return {};
};
