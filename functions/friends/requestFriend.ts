import { ApiError } from '@/core/api/errors';

import type { Handler } from '../context';
import { getUserReference } from '../userDocuments';
import { getFriendCodeOwner } from './getFriendCodeOwner';
import { updateRelations } from './updateRelations';

export const requestFriend: Handler<'requestFriend'> = async (context, { code }) => {
  const { firestore, userId } = context;
  const { player } = await getFriendCodeOwner(context, { code });
  if (player.userId === userId) throw new ApiError('own-friend-code', `${code} is the caller's code.`);
  // The recipient could neither see nor decline the request of a user without a profile.
  if (!(await getUserReference(firestore, userId).get()).exists) {
    throw new ApiError('forbidden', 'The profile must exist before a friend request.');
  }

  const relation = await updateRelations(context, player.userId, ([own, other]) => {
    if (other === 'blocked') throw new ApiError('not-found', `No user has friend code ${code}.`);
    if (own === 'blocked') throw new ApiError('player-blocked', `The caller blocks the owner of ${code}.`);
    return own === 'incoming' || own === 'friends' ? ['friends', 'friends'] : ['outgoing', 'incoming'];
  });
  return { player, relation };
};
