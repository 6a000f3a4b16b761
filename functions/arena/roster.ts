import { INITIAL_PROGRESS } from '@/core/arena/progress';

import type { TransactionContext } from '../competition/runUserTransaction';
import { getRooms, getStatuses, PUBLIC_LIST_ID, type StoredRoom } from './roomDocuments';

/** Stores `room` with the `listId` that follows from its other fields. */
export function writeRoom(
  { firestore, transaction }: TransactionContext,
  room: Omit<StoredRoom, 'listId'>,
): void {
  const isJoinable = room.startAtMs === null && room.playerIds.length < room.maxPlayers;
  const listId = room.visibility === 'public' ? PUBLIC_LIST_ID : room.teamId;
  transaction.set(getRooms(firestore).doc(room.code), { ...room, listId: isJoinable ? listId : null });
}

export function addPlayer(context: TransactionContext, room: Omit<StoredRoom, 'listId'>): void {
  const { firestore, transaction, userId, getNowMs } = context;
  writeRoom(context, { ...room, playerIds: [...room.playerIds, userId] });
  transaction.set(getStatuses(firestore, room.code).doc(userId), {
    progress: INITIAL_PROGRESS,
    isFramed: false,
    seenAtMs: getNowMs(),
    deleteAt: room.deleteAt,
  });
}

/** The next player replaces a host, the others keep their final ranks, and an empty room is deleted. */
export function removePlayer(context: TransactionContext, room: StoredRoom): void {
  const { firestore, transaction, userId } = context;
  const playerIds = room.playerIds.filter((playerId) => playerId !== userId);
  const results = room.results?.map((result) =>
    result.userId === userId ? { ...result, userId: null } : result,
  );
  transaction.delete(getStatuses(firestore, room.code).doc(userId));
  if (playerIds.length === 0) transaction.delete(getRooms(firestore).doc(room.code));
  else writeRoom(context, { ...room, playerIds, results: results ?? null });
}
