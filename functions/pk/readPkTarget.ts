import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import { isRecordSession } from '@/core/competition/leaderboard';
import { CHALLENGE_CODE_FORMAT, parseRecordId, type PkTarget } from '@/core/competition/pk';
import { createShortCodeSchema } from '@/core/competition/shortCode';
import { getRankingValue } from '@/core/session/ranking';

import { readUsers, toPublicPlayer } from '../competition/readPublicPlayers';
import type { UserContext } from '../context';
import { getRelation, readFriendList } from '../friends/friendLists';
import { getRecordCollection } from '../sync/syncDocuments';
import { readOpenChallenge } from './challenges';

const challengeCodeSchema = createShortCodeSchema(CHALLENGE_CODE_FORMAT);

/**
 * Returns the record that `targetId` names, or null unless the caller may play against it at `timeMs`.
 * A hidden user's record is open only to friends and through a challenge, and a block closes it either way.
 * The reads join no transaction: locks on a popular rival's documents would delay that rival's own uploads.
 */
export async function readPkTarget(
  { firestore, userId }: UserContext,
  targetId: string,
  timeMs: number,
): Promise<PkTarget | null> {
  const isChallengeCode = challengeCodeSchema.safeParse(targetId).success;
  const challenge = isChallengeCode ? await readOpenChallenge({ firestore }, targetId, timeMs) : undefined;
  const recordKey = challenge ?? parseRecordId(targetId);
  if (!recordKey) return null;

  const { userId: ownerId, sessionId } = recordKey;
  const [sessionSnapshot, users, ownerList, ownList] = await Promise.all([
    getRecordCollection(firestore, ownerId, 'session').doc(sessionId).get(),
    readUsers(firestore, [ownerId]),
    readFriendList({ firestore }, ownerId),
    readFriendList({ firestore }, userId),
  ]);
  const session = sessionSnapshot.data();
  const owner = users.get(ownerId);
  if (!session || !owner || !isRecordSession(session)) return null;

  const relation = getRelation(ownList, ownerId);
  const isBlocked = relation === 'blocked' || ownerList.blocked.includes(userId);
  const isVisible =
    !owner.isHidden || ownerId === userId || relation === 'friends' || challenge !== undefined;
  if (isBlocked || !isVisible) return null;

  const { activity, seed, rulesVersion } = session;
  const timeline = session[`${ACTIVITY_DEFINITIONS[activity].rankingField}Timeline`];
  const player = toPublicPlayer(ownerId, owner);
  return { player, activity, value: getRankingValue(session), seed, rulesVersion, timeline };
}
