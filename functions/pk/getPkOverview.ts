import { readPublicPlayers } from '../competition/readPublicPlayers';
import type { Handler } from '../context';
import { readFriendList } from '../friends/friendLists';
import { getChallenges } from './challenges';
import { readPkTotals } from './pkMatches';

const MAX_CHALLENGE_COUNT = 20;

export const getPkOverview: Handler<'getPkOverview'> = async ({ firestore, userId, getNowMs }) => {
  const [totals, { incoming }, page] = await Promise.all([
    readPkTotals(firestore, userId),
    readFriendList({ firestore }, userId),
    getChallenges(firestore)
      .where('pendingIds', 'array-contains', userId)
      .where('deleteAt', '>', new Date(getNowMs()))
      .orderBy('deleteAt', 'desc')
      .limit(MAX_CHALLENGE_COUNT)
      .get(),
  ]);
  const senders = await readPublicPlayers(
    firestore,
    page.docs.map((document) => document.data().userId),
  );
  const challenges = page.docs.flatMap((document) => {
    const { userId: senderId, activity, value } = document.data();
    const player = senders.get(senderId);
    return player ? { player, activity, value, targetId: document.id } : [];
  });
  return { challenges, totals, friendRequestCount: incoming.length };
};
