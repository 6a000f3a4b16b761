import { getEntryRefusal } from '@/core/arena/getEntryRefusal';

import { runUserTransaction } from '../competition/runUserTransaction';
import type { Handler } from '../context';
import { readVisibleRoom } from './readVisibleRoom';
import { createMissingRoomError, getRoomState, readRoom } from './roomDocuments';
import { addPlayer } from './roster';

/** Succeeds in any state for a player of the room, so that its code also leads back to a match. */
export const joinArenaRoom: Handler<'joinArenaRoom'> = async (context, { code, rulesVersion }) => {
  await readVisibleRoom(context, code);
  await runUserTransaction(context, async (transactionContext) => {
    const room = await readRoom(transactionContext, code);
    if (!room) throw createMissingRoomError(code);
    if (room.playerIds.includes(context.userId)) return;
    const state = getRoomState(room, context.getNowMs());
    const refusal = getEntryRefusal({ ...room, state, playerCount: room.playerIds.length }, rulesVersion);
    if (refusal) throw refusal;
    addPlayer(transactionContext, room);
  });
  return { code };
};
