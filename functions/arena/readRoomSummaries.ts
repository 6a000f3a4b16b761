import type { RoomSummary } from '@/core/arena/room';

import { readUsers } from '../competition/readPublicPlayers';
import type { ServerContext } from '../context';
import { getRoomState, type StoredRoom } from './roomDocuments';

export async function readRoomSummaries(
  { firestore, getNowMs }: ServerContext,
  rooms: readonly StoredRoom[],
): Promise<RoomSummary[]> {
  const hosts = await readUsers(
    firestore,
    rooms.map(({ playerIds }) => playerIds[0]),
  );
  return rooms.map((room) => {
    const host = hosts.get(room.playerIds[0]);
    return {
      ...room,
      state: getRoomState(room, getNowMs()),
      playerCount: room.playerIds.length,
      hostNickname: host && !host.isHidden ? host.nickname : null,
    };
  });
}
