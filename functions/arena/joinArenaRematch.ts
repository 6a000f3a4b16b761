import { ApiError } from '@/core/api/errors';
import { roomOptionsSchema } from '@/core/arena/room';

import { runUserTransaction } from '../competition/runUserTransaction';
import type { Handler } from '../context';
import { insertRoom } from './createArenaRoom';
import { joinArenaRoom } from './joinArenaRoom';
import { getRooms, getRoomState, readOwnRoom, readRoom } from './roomDocuments';

export const joinArenaRematch: Handler<'joinArenaRematch'> = async (context, { code, rulesVersion }) => {
  const rematchCode = await runUserTransaction(context, async (transactionContext) => {
    const room = await readOwnRoom(transactionContext, code);
    if (getRoomState(room, context.getNowMs()) !== 'finished') {
      throw new ApiError('forbidden', `Room ${code} has not finished.`);
    }
    const rematch = room.rematchCode && (await readRoom(transactionContext, room.rematchCode));
    if (rematch && getRoomState(rematch, context.getNowMs()) !== 'expired') return rematch.code;

    // Users from the public list could fill the room before the previous players rejoin.
    const visibility = room.visibility === 'public' ? 'private' : room.visibility;
    const options = { ...roomOptionsSchema.parse(room), visibility, rulesVersion };
    const newCode = await insertRoom(transactionContext, options);
    transactionContext.transaction.update(getRooms(context.firestore).doc(code), { rematchCode: newCode });
    return newCode;
  });
  return joinArenaRoom(context, { code: rematchCode, rulesVersion });
};
