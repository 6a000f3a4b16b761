import { ApiError } from '@/core/api/errors';

import { readPublicPlayers } from '../competition/readPublicPlayers';
import { reserveUserRequest, UNKNOWN_CODE_WINDOW } from '../competition/reserveUserRequest';
import type { Handler } from '../context';
import { getFriendLists, getRelation, readFriendList } from './friendLists';

export const getFriendCodeOwner: Handler<'getFriendCodeOwner'> = async (context, { code }) => {
  const { firestore, userId } = context;
  const releaseRequest = await reserveUserRequest(context, 'friendCode', UNKNOWN_CODE_WINDOW);

  const ownerList = (await getFriendLists(firestore).where('code', '==', code).limit(1).get()).docs.at(0);
  const player = ownerList && (await readPublicPlayers(firestore, [ownerList.id])).get(ownerList.id);
  // A block is indistinguishable from an unknown code.
  if (!player || ownerList.data().blocked.includes(userId)) {
    throw new ApiError('not-found', `No user has friend code ${code}.`);
  }
  await releaseRequest();
  return { player, relation: getRelation(await readFriendList(context, userId), player.userId) };
};
