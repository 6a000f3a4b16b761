import type { PastMatch } from '@/core/arena/room';

import type { Handler } from '../context';
import { finishRoom } from './finishRoom';
import { getRooms, getRoomState, type StoredRoom } from './roomDocuments';

const HISTORY_LENGTH = 30;

export const getArenaHistory: Handler<'getArenaHistory'> = async ({ firestore, userId, getNowMs }) => {
  async function readPastMatch(room: StoredRoom): Promise<PastMatch | undefined> {
    const { code, startAtMs } = room;
    if (startAtMs === null || getRoomState(room, getNowMs()) !== 'finished') return undefined;
    const results = room.results ?? (await finishRoom(firestore, code));
    const ownResult = results.find((result) => result.userId === userId);
    return ownResult && { ...room, ...ownResult, startAtMs, playerCount: results.length };
  }

  const { docs } = await getRooms(firestore)
    .where('playerIds', 'array-contains', userId)
    .orderBy('startAtMs', 'desc')
    .limit(HISTORY_LENGTH)
    .get();
  const matches = await Promise.all(docs.map((room) => readPastMatch(room.data())));
  return { matches: matches.filter((match) => match !== undefined) };
};
