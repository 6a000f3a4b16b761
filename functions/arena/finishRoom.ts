import type { Firestore } from 'firebase-admin/firestore';

import { assignRanks } from '@/core/competition/assignRanks';

import { createMissingRoomError, getRooms, getStatuses, readRoom, type StoredResult } from './roomDocuments';

/**
 * Fixes the final ranks; later calls return the same ones. The transaction deletes the players' documents,
 * so a report in flight either counts or is refused.
 */
export function finishRoom(firestore: Firestore, code: string): Promise<StoredResult[]> {
  return firestore.runTransaction(async (transaction) => {
    const room = await readRoom({ firestore, transaction }, code);
    if (!room) throw createMissingRoomError(code);
    if (room.results) return room.results;

    const references = room.playerIds.map((userId) => getStatuses(firestore, code).doc(userId));
    const statuses = await transaction.getAll(...references);
    const results = assignRanks(
      statuses.map((status) => ({ userId: status.id, total: status.data()?.progress.total ?? 0 })),
      ({ total }) => total,
    );
    transaction.update(getRooms(firestore).doc(code), { results });
    for (const reference of references) transaction.delete(reference);
    return results;
  });
}
