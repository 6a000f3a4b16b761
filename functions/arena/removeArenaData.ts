import type { UserContext } from '../context';
import { getRooms } from './roomDocuments';
import { removePlayer } from './roster';

const PAGE_SIZE = 50;

export async function removeArenaData(context: UserContext): Promise<void> {
  const { firestore, userId } = context;
  const ownRooms = getRooms(firestore).where('playerIds', 'array-contains', userId).limit(PAGE_SIZE);
  for (let page = await ownRooms.get(); !page.empty; page = await ownRooms.get()) {
    for (const { ref } of page.docs) {
      await firestore.runTransaction(async (transaction) => {
        const room = (await transaction.get(ref)).data();
        if (room) removePlayer({ ...context, transaction }, room);
      });
    }
  }
}
