import type { DocumentReference } from 'firebase-admin/firestore';

import { assignRanks } from '@/core/competition/assignRanks';
import { getBoard } from '@/core/competition/getBoard';
import { LEADERBOARD_ROW_COUNT, type LeaderboardRow } from '@/core/competition/leaderboard';
import type { UserDocument } from '@/core/schemas/profile';

import { readUsers } from '../competition/readPublicPlayers';
import type { Handler, UserContext } from '../context';
import { readFriendList } from '../friends/friendLists';
import { type BoardEntry, getBoardEntries, getBoardReference, readUserEntries } from './boardEntries';
import { readRank } from './histogram';
import { syncBoardVisibility } from './syncBoardVisibility';
import { toPlayerRecord } from './toPlayerRecord';

type RankedEntry = BoardEntry & { rank: number };

interface Standings {
  topEntries: RankedEntry[];
  ownEntry: RankedEntry | undefined;
  users: Map<string, UserDocument>;
}

async function readPublicStandings(context: UserContext, board: DocumentReference): Promise<Standings> {
  const [topPage, ownEntries] = await Promise.all([
    getBoardEntries(board)
      .where('isListed', '==', true)
      .orderBy('value', 'desc')
      .limit(LEADERBOARD_ROW_COUNT)
      .get(),
    readUserEntries(board, [context.userId]),
  ]);
  const topEntries = assignRanks(
    topPage.docs.map((document) => document.data()),
    (entry) => entry.value,
  );
  const entries = [...topEntries, ...ownEntries];
  const users = await readUsers(
    context.firestore,
    entries.map((entry) => entry.userId),
  );

  // Clients write `isHidden` directly, so a view can precede their call of `syncBoardVisibility`.
  const staleEntries = entries.filter(
    ({ userId, isListed }) => isListed !== (users.get(userId)?.isHidden === false),
  );
  if (staleEntries.length > 0) {
    for (const { userId } of staleEntries) await syncBoardVisibility({ ...context, userId }, {});
    return readPublicStandings(context, board);
  }

  const entry = ownEntries.at(0);
  const ownEntry = entry && {
    ...entry,
    rank: topEntries.find(({ value }) => value === entry.value)?.rank ?? (await readRank(board, entry.value)),
  };
  return { topEntries, ownEntry, users };
}

async function readFriendStandings(
  { firestore, userId }: UserContext,
  board: DocumentReference,
  friendIds: string[],
): Promise<Standings> {
  const entries = assignRanks(await readUserEntries(board, [userId, ...friendIds]), (entry) => entry.value);
  const topEntries = entries.slice(0, LEADERBOARD_ROW_COUNT);
  const users = await readUsers(firestore, [userId, ...topEntries.map((entry) => entry.userId)]);
  return { topEntries, ownEntry: entries.find((entry) => entry.userId === userId), users };
}

export const getLeaderboard: Handler<'getLeaderboard'> = async (context, { activity, period, scope }) => {
  const { firestore, userId, getNowMs, timeZone } = context;
  const { id, timeRange } = getBoard(activity, period, getNowMs(), timeZone);
  const board = getBoardReference(firestore, id);
  const { friends, blocked } = await readFriendList(context, userId);
  const { topEntries, ownEntry, users } =
    scope === 'friends'
      ? await readFriendStandings(context, board, friends)
      : await readPublicStandings(context, board);

  const createRow = (entry: RankedEntry): LeaderboardRow | null => {
    const record = toPlayerRecord(entry, users);
    return record && { ...record, rank: entry.rank };
  };
  return {
    rows: topEntries
      .filter((entry) => !blocked.includes(entry.userId))
      .flatMap((entry) => createRow(entry) ?? []),
    ownRow: ownEntry ? createRow(ownEntry) : null,
    endMs: timeRange?.endMs ?? null,
  };
};
