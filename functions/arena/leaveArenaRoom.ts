import type { Handler } from '../context';
import { readOwnRoom } from './roomDocuments';
import { removePlayer } from './roster';

export const leaveArenaRoom: Handler<'leaveArenaRoom'> = (context, { code }) =>
  context.firestore.runTransaction(async (transaction) => {
    const room = await readOwnRoom({ ...context, transaction }, code);
    if (room.startAtMs === null) removePlayer({ ...context, transaction }, room);
    return {};
  });
