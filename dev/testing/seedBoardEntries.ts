import type { DocumentReference } from 'firebase-admin/firestore';

import { ROPE_DEFINITION } from '@/core/activities/rope/definition';
import { LEADERBOARD_ROW_COUNT } from '@/core/competition/leaderboard';
import { getBoardEntries } from '@/functions/leaderboard/boardEntries';
import { HISTOGRAM_SHARD_COUNT, updateHistogram } from '@/functions/leaderboard/histogram';
import { getUserReference } from '@/functions/userDocuments';

import { createTestProfile } from './createTestProfile';

const MAX_BATCH_SIZE = 500;

/** Adds one listed entry per value, in enough batches to reach many shards. Only top rows get a profile. */
export async function seedBoardEntries(board: DocumentReference, values: number[]): Promise<void> {
  const { firestore } = board;
  const minTopValue = [...values].sort((first, second) => second - first)[LEADERBOARD_ROW_COUNT - 1] ?? 0;
  const batchSize = Math.min(MAX_BATCH_SIZE, Math.ceil(values.length / HISTOGRAM_SHARD_COUNT));
  for (let startIndex = 0; startIndex < values.length; startIndex += batchSize) {
    const batchValues = values.slice(startIndex, startIndex + batchSize);
    await firestore.runTransaction(async (transaction) => {
      for (const [offset, value] of batchValues.entries()) {
        const userId = `${board.id}-${startIndex + offset}`;
        const entry = {
          userId,
          value,
          sessionId: '',
          rulesVersion: ROPE_DEFINITION.rulesVersion,
          level: 1,
          isListed: true,
          deleteAt: null,
        };
        transaction.set(getBoardEntries(board).doc(userId), entry);
        if (value >= minTopValue) transaction.set(getUserReference(firestore, userId), createTestProfile());
      }
      updateHistogram(
        transaction,
        board,
        batchValues.map((value) => ({ value, countDelta: 1 })),
        null,
      );
    });
  }
}
