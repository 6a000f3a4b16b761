import { LOBBY_IDLE_TIMEOUT_MS, MAX_LOBBY_DURATION_MS } from '@/core/arena/timing';

import type { UserContext } from '../context';
import { getRooms, getRoomState, readRoom, type StoredRoom } from './roomDocuments';

const MIN_EXTENSION_MS = 30_000;

/** Postpones the expiry of a lobby that the caller hosts, with at most one write per `MIN_EXTENSION_MS`. */
export async function renewLobby(
  { firestore, userId, getNowMs }: UserContext,
  cachedRoom: StoredRoom,
): Promise<void> {
  const { code, createdAtMs } = cachedRoom;
  const nowMs = getNowMs();
  const closesAtMs = Math.min(nowMs + LOBBY_IDLE_TIMEOUT_MS, createdAtMs + MAX_LOBBY_DURATION_MS);
  const isDue = (room: StoredRoom | undefined): boolean =>
    room?.playerIds[0] === userId &&
    getRoomState(room, nowMs) === 'waiting' &&
    closesAtMs - room.closesAtMs >= MIN_EXTENSION_MS;

  if (!isDue(cachedRoom)) return;
  await firestore.runTransaction(async (transaction) => {
    const room = await readRoom({ firestore, transaction }, code);
    if (isDue(room)) transaction.update(getRooms(firestore).doc(code), { closesAtMs });
  });
}
