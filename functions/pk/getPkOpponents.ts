import { type DocumentReference, FieldPath } from 'firebase-admin/firestore';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import { getBoard } from '@/core/competition/getBoard';
import type { PlayerRecord } from '@/core/competition/leaderboard';

import { readUsers } from '../competition/readPublicPlayers';
import type { Handler } from '../context';
import { readFriendList } from '../friends/friendLists';
import {
  type BoardEntry,
  getBoardEntries,
  getBoardReference,
  readUserEntries,
} from '../leaderboard/boardEntries';
import { toPlayerRecord } from '../leaderboard/toPlayerRecord';

const NEARBY_COUNT = 10;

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
    readUserEntries(board, knownIds),
    readNearbyEntries(board, userId, level),
  ]);
  const excludedIds = new Set([...knownIds, ...list.blocked]);
  const strangerEntries = nearbyEntries.filter((entry) => !excludedIds.has(entry.userId));
  const users = await readUsers(
    firestore,
    [...knownEntries, ...strangerEntries].map((entry) => entry.userId),
  );
  const getPlayableRecords = (entries: BoardEntry[]): PlayerRecord[] =>
    entries
      .filter((entry) => entry.rulesVersion === ACTIVITY_DEFINITIONS[activity].rulesVersion)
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
