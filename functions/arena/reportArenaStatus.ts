import type { ParsedEndpointInput } from '@/core/api/endpoints';
import { getProgressRefusal, type ProgressRefusal } from '@/core/arena/progress';

import type { Handler, UserContext } from '../context';
import { readCachedSnapshot } from './readCachedSnapshot';
import { renewLobby } from './renewLobby';
import {
  getMatchTimeMs,
  getRoomState,
  getStatuses,
  type StoredRoom,
  type StoredStatus,
} from './roomDocuments';
import { toRoomView } from './roomSnapshot';

/** Writes only the caller's own document. Returns null when the room takes no more reports. */
async function saveStatus(
  { firestore, userId }: UserContext,
  room: StoredRoom,
  { isFramed, progress }: ParsedEndpointInput<'reportArenaStatus'>,
  receivedAtMs: number,
): Promise<{ status: StoredStatus; refusal: ProgressRefusal | null } | null> {
  const state = getRoomState(room, receivedAtMs);
  if (state === 'finished' || state === 'expired') return null;
  const match = { ...room, matchTimeMs: getMatchTimeMs(room, receivedAtMs) };
  const reference = getStatuses(firestore, room.code).doc(userId);

  return firestore.runTransaction(async (transaction) => {
    const previous = (await transaction.get(reference)).data();
    if (!previous) return null;
    const refusal = progress ? getProgressRefusal(match, previous.progress, progress) : null;
    const status = {
      ...previous,
      isFramed,
      seenAtMs: receivedAtMs,
      ...(progress && !refusal && { progress }),
    };
    transaction.set(reference, status);
    return { status, refusal };
  });
}

export const reportArenaStatus: Handler<'reportArenaStatus'> = async (context, report) => {
  const receivedAtMs = context.getNowMs();
  const snapshot = await readCachedSnapshot(context, report.code);
  const saved = await saveStatus(context, snapshot.room, report, receivedAtMs);
  if (saved) snapshot.statuses.set(context.userId, saved.status);
  await renewLobby(context, snapshot.room);
  const closedRefusal = report.progress ? 'late' : null;
  // The clock is read last, because devices set their match clock by `matchTimeMs`.
  return { room: toRoomView(snapshot, context.getNowMs()), refusal: saved ? saved.refusal : closedRefusal };
};
