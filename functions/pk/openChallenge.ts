import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';

import { ApiError } from '@/core/api/errors';
import { isRecordSession } from '@/core/competition/leaderboard';
import { CHALLENGE_CODE_FORMAT, CHALLENGE_DURATION_DAYS } from '@/core/competition/pk';
import { getRankingValue } from '@/core/session/ranking';

import { generateShortCode } from '../competition/generateShortCode';
import type { Handler, UserContext } from '../context';
import { readFriendList } from '../friends/friendLists';
import { readSortedPlayers } from '../friends/readSortedPlayers';
import { getRecordCollection } from '../sync/syncDocuments';
import { getChallenges } from './challenges';

function ensureChallenge(
  { firestore, userId, getNowMs }: UserContext,
  sessionId: string,
): Promise<{ code: string; invitedIds: string[] }> {
  const challenges = getChallenges(firestore);
  return firestore.runTransaction(async (transaction) => {
    const session = (
      await transaction.get(getRecordCollection(firestore, userId, 'session').doc(sessionId))
    ).data();
    if (!session) throw new ApiError('not-found', `The caller has no session ${sessionId}.`);
    if (!isRecordSession(session)) {
      throw new ApiError('forbidden', `Session ${sessionId} is not a ranked result in the standard mode.`);
    }
    const stored = await transaction.get(
      challenges.where('sessionId', '==', sessionId).where('userId', '==', userId),
    );
    const existing = stored.docs.find((document) => document.data().deleteAt.toMillis() > getNowMs());
    if (existing) return { code: existing.id, invitedIds: existing.data().invitedIds };

    const code = await generateShortCode(
      CHALLENGE_CODE_FORMAT,
      async (candidate) => (await transaction.get(challenges.doc(candidate))).exists,
    );
    transaction.create(challenges.doc(code), {
      userId,
      sessionId,
      activity: session.activity,
      value: getRankingValue(session),
      invitedIds: [],
      pendingIds: [],
      deleteAt: Timestamp.fromMillis(getNowMs() + CHALLENGE_DURATION_DAYS * millisecondsInDay),
    });
    return { code, invitedIds: [] };
  });
}

export const openChallenge: Handler<'openChallenge'> = async (context, { sessionId }) => {
  const { code, invitedIds } = await ensureChallenge(context, sessionId);
  const { friends } = await readFriendList(context, context.userId);
  const players = await readSortedPlayers(context.firestore, friends);
  return {
    code,
    friends: players.map((player) => ({ player, isInvited: invitedIds.includes(player.userId) })),
  };
};
