import { type DocumentReference, FieldPath } from 'firebase-admin/firestore';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { ActivityId } from '@/core/activities/ids';
import { getBoard } from '@/core/competition/getBoard';
import type { PlayerRecord } from '@/core/competition/leaderboard';

import { readUsers } from '../competition/readPublicPlayers';
import type { Handler, ServerContext } from '../context';
import { readBlockerIds, readFriendList } from '../friends/friendLists';
import {
  type BoardEntry,
  getBoardEntries,
  getBoardReference,
  readUserEntries,
} from '../leaderboard/boardEntries';
import { toPlayerRecord } from '../leaderboard/toPlayerRecord';

const NEARBY_COUNT = 10;

function isPlayable({ rulesVersion }: BoardEntry, activity: ActivityId): boolean {
  return rulesVersion === ACTIVITY_DEFINITIONS[activity].rulesVersion;
}

/** Reads the index on both sides of (`level`, `userId`), so users of one level get different opponents. */
async function readNearbyEntries(
  board: DocumentReference,
  userId: string,
  level: number,
): Promise<BoardEntry[]> {
  const pages = await Promise.all(
    (['asc', 'desc'] as const).map((direction) =>
      getBoardEntries(board)
        .where('isListed', '==', true)
        .orderBy('level', direction)
        .orderBy(FieldPath.documentId(), direction)
        .startAfter(level, userId)
        .limit(NEARBY_COUNT)
        .get(),
    ),
  );
  return pages.flatMap((page) => page.docs.map((document) => document.data()));
}

/** A best from other rules cannot be played, so that user's best of the week or the day replaces it. */
async function readPlayableEntries(
  { firestore, getNowMs, timeZone }: ServerContext,
  activity: ActivityId,
  userIds: string[],
): Promise<BoardEntry[]> {
  const playableEntries: BoardEntry[] = [];
  let remainingIds = userIds;
  for (const period of ['allTime', 'weekly', 'daily'] as const) {
    const board = getBoardReference(firestore, getBoard(activity, period, getNowMs(), timeZone).id);
    const entries = await readUserEntries(board, remainingIds);
    playableEntries.push(...entries.filter((entry) => isPlayable(entry, activity)));
    remainingIds = entries.filter((entry) => !isPlayable(entry, activity)).map((entry) => entry.userId);
    if (remainingIds.length === 0) break;
  }
  return playableEntries;
}

export const getPkOpponents: Handler<'getPkOpponents'> = async (context, { activity }) => {
  const { firestore, userId, getNowMs, timeZone } = context;
  const board = getBoardReference(firestore, getBoard(activity, 'allTime', getNowMs(), timeZone).id);
  const [list, ownUsers] = await Promise.all([
    readFriendList(context, userId),
    readUsers(firestore, [userId]),
  ]);
  const level = ownUsers.get(userId)?.level ?? 1;
  const knownIds = [userId, ...list.friends];

  const [knownEntries, nearbyEntries] = await Promise.all([
    readPlayableEntries(context, activity, knownIds),
    readNearbyEntries(board, userId, level),
  ]);
  const nearbyIds = nearbyEntries.map((entry) => entry.userId);
  const blockerIds = await readBlockerIds(firestore, userId, nearbyIds);
  const excludedIds = new Set([...knownIds, ...list.blocked, ...blockerIds]);
  const strangerEntries = nearbyEntries.filter((entry) => !excludedIds.has(entry.userId));
  const users = await readUsers(
    firestore,
    [...knownEntries, ...strangerEntries].map((entry) => entry.userId),
  );
  const getPlayableRecords = (entries: BoardEntry[]): PlayerRecord[] =>
    entries
      .filter((entry) => isPlayable(entry, activity))
      .flatMap((entry) => toPlayerRecord(entry, users) ?? [])
      .sort((first, second) => second.value - first.value);

  const knownRecords = getPlayableRecords(knownEntries);
  const getLevelDistance = ({ player }: PlayerRecord): number => Math.abs(player.level - level);
  return {
    ownBest: knownRecords.find(({ player }) => player.userId === userId) ?? null,
    friends: knownRecords.filter(({ player }) => player.userId !== userId),
    nearby: getPlayableRecords(strangerEntries.filter((entry) => !users.get(entry.userId)?.isHidden))
      .sort((first, second) => getLevelDistance(first) - getLevelDistance(second))
      .slice(0, NEARBY_COUNT),
  };
};
