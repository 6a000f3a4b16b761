import { getEntryRefusal } from '@/core/arena/getEntryRefusal';

import type { Handler } from '../context';
import { readVisibleRoom } from './readVisibleRoom';
import { createMissingRoomError, getRoomState, readRoom } from './roomDocuments';
import { addPlayer } from './roster';

/** Succeeds in any state for a player of the room, so that its code also leads back to a match. */
export const joinArenaRoom: Handler<'joinArenaRoom'> = async (context, { code, rulesVersion }) => {
  await readVisibleRoom(context, code);
  await context.firestore.runTransaction(async (transaction) => {
    const room = await readRoom({ ...context, transaction }, code);
    if (!room) throw createMissingRoomError(code);
    if (room.playerIds.includes(context.userId)) return;
    const state = getRoomState(room, context.getNowMs());
    const refusal = getEntryRefusal({ ...room, state, playerCount: room.playerIds.length }, rulesVersion);
    if (refusal) throw refusal;
    addPlayer({ ...context, transaction }, room);
  });
  return { code };
};
