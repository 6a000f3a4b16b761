import { FRIEND_CODE_FORMAT, RELATIONS } from '@/core/competition/friends';

import { generateShortCode } from '../competition/generateShortCode';
import type { Handler, UserContext } from '../context';
import { getFriendLists, readFriendList } from './friendLists';
import { readSortedPlayers } from './readSortedPlayers';

function createFriendCode({ firestore, userId }: UserContext): Promise<string> {
  const lists = getFriendLists(firestore);
  return firestore.runTransaction(async (transaction) => {
    const list = await readFriendList({ firestore, transaction }, userId);
    if (list.code) return list.code;
    const code = await generateShortCode(
      FRIEND_CODE_FORMAT,
      async (candidate) => !(await transaction.get(lists.where('code', '==', candidate))).empty,
    );
    transaction.set(lists.doc(userId), { ...list, code });
    return code;
  });
}

export const getFriends: Handler<'getFriends'> = async (context) => {
  const list = await readFriendList(context, context.userId);
  const groups = await Promise.all(
    RELATIONS.map(async (relation) => [relation, await readSortedPlayers(context.firestore, list[relation])]),
  );
  return { code: list.code ?? (await createFriendCode(context)), players: Object.fromEntries(groups) };
};
