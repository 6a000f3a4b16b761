import { runUserTransaction } from '../competition/runUserTransaction';
import type { UserContext } from '../context';
import { getRooms, readRoom } from './roomDocuments';
import { removePlayer } from './roster';

const PAGE_SIZE = 50;

export async function removeArenaData(context: UserContext): Promise<void> {
  const { firestore, userId } = context;
  const ownRooms = getRooms(firestore).where('playerIds', 'array-contains', userId).limit(PAGE_SIZE);
  for (let page = await ownRooms.get(); !page.empty; page = await ownRooms.get()) {
    for (const { id: code } of page.docs) {
      await runUserTransaction(context, async (transactionContext) => {
        const room = await readRoom(transactionContext, code);
        if (room) removePlayer(transactionContext, room);
      });
    }
  }
}
