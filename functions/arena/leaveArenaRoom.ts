import { runUserTransaction } from '../competition/runUserTransaction';
import type { Handler } from '../context';
import { readOwnRoom } from './roomDocuments';
import { removePlayer } from './roster';

export const leaveArenaRoom: Handler<'leaveArenaRoom'> = (context, { code }) =>
  runUserTransaction(context, async (transactionContext) => {
    const room = await readOwnRoom(transactionContext, code);
    if (room.startAtMs === null) removePlayer(transactionContext, room);
    return {};
  });
