import type { Query } from 'firebase-admin/firestore';

import type { Handler } from '../context';
import { readBlockerIds, readFriendList } from '../friends/friendLists';
import { readTeamIds } from '../teams/readTeamIds';
import { readRoomSummaries } from './readRoomSummaries';
import { getRooms, PUBLIC_LIST_ID, queryOpenRooms, type StoredRoom } from './roomDocuments';

const MAX_LIST_LENGTH = 10;

export const listArenaRooms: Handler<'listArenaRooms'> = async (context) => {
  const { firestore, userId, getNowMs } = context;
  const rooms = getRooms(firestore);

  async function readOpenRooms(query: Query<StoredRoom>): Promise<StoredRoom[]> {
    const { docs } = await queryOpenRooms(query, getNowMs()).limit(MAX_LIST_LENGTH).get();
    // The query prefers hosts who were seen lately; this order keeps rows in place between refreshes.
    return docs.map((room) => room.data()).sort((first, second) => first.createdAtMs - second.createdAtMs);
  }

  async function readTeamRooms(): Promise<StoredRoom[]> {
    const teamIds = await readTeamIds(firestore, userId);
    return teamIds.length > 0 ? readOpenRooms(rooms.where('listId', 'in', teamIds)) : [];
  }

  const [joinedRooms, teamRooms, publicRooms, { blocked }] = await Promise.all([
    readOpenRooms(rooms.where('playerIds', 'array-contains', userId)),
    readTeamRooms(),
    readOpenRooms(rooms.where('listId', '==', PUBLIC_LIST_ID)),
    readFriendList(context, userId),
  ]);
  const otherRooms = [...teamRooms, ...publicRooms].filter(({ playerIds }) => !playerIds.includes(userId));
  const hostIds = otherRooms.map(({ playerIds }) => playerIds[0]);
  const excludedIds = [...blocked, ...(await readBlockerIds(firestore, userId, hostIds))];
  const offeredRooms = otherRooms.filter(({ playerIds }) => !excludedIds.includes(playerIds[0]));
  const [ownRooms, openRooms] = await Promise.all([
    readRoomSummaries(context, joinedRooms),
    readRoomSummaries(context, offeredRooms),
  ]);
  return { ownRooms, openRooms };
};
