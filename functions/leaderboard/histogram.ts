import { randomInt } from 'node:crypto';

import {
  type DocumentReference,
  FieldValue,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import { computeSum } from '@/core/math/scalar';

/** It can be raised at any time. Lowering it would lose the counts of the higher shards. */
export const HISTOGRAM_SHARD_COUNT = 32;
const BUCKET_WIDTH = 1024;

/** A shard's count can be negative; only the sum over a node's shards has a meaning. */
interface HistogramShard {
  counts: Record<string, number>;
}

export interface HistogramChange {
  value: number;
  countDelta: number;
}

/**
 * The histogram is a tree of two levels: the root counts entries per bucket, and each bucket's node counts
 * them per value. It is exact, and no document grows with the number of players or of distinct scores.
 */
function getCounters(value: number): { node: string; key: number }[] {
  const bucketIndex = Math.floor(value / BUCKET_WIDTH);
  return [
    { node: 'root', key: bucketIndex },
    { node: `bucket${bucketIndex}`, key: value % BUCKET_WIDTH },
  ];
}

function getShardReference(board: DocumentReference, node: string, shardIndex: number): DocumentReference {
  return board.collection('histogramShards').doc(`${shardIndex}_${node}`);
}

/** Writes blind increments to one random shard, so concurrent uploads hold no read lock on it. */
export function updateHistogram(
  transaction: Transaction,
  board: DocumentReference,
  changes: HistogramChange[],
  deleteAt: Timestamp | null,
): void {
  const deltasByNode: Record<string, Record<number, number>> = {};
  for (const { value, countDelta } of changes) {
    // A rank sums only the keys above its own, so key 0 is never read.
    for (const { node, key } of getCounters(value).filter((counter) => counter.key > 0)) {
      const deltas = (deltasByNode[node] ??= {});
      deltas[key] = (deltas[key] ?? 0) + countDelta;
    }
  }

  const shardIndex = randomInt(HISTOGRAM_SHARD_COUNT);
  for (const [node, deltas] of Object.entries(deltasByNode)) {
    const increments = Object.entries(deltas)
      .filter(([, delta]) => delta !== 0)
      .map(([key, delta]) => [key, FieldValue.increment(delta)]);
    if (increments.length === 0) continue;
    const shard = { counts: Object.fromEntries(increments), deleteAt };
    transaction.set(getShardReference(board, node, shardIndex), shard, { merge: true });
  }
}

/** Returns one more than the number of listed entries above `value`. */
export async function readRank(board: DocumentReference, value: number): Promise<number> {
  const higherCounts = await Promise.all(
    getCounters(value).map(async ({ node, key }) => {
      const shards = await board.firestore.getAll(
        ...Array.from({ length: HISTOGRAM_SHARD_COUNT }, (_, index) => getShardReference(board, node, index)),
      );
      return shards
        .flatMap((shard) => Object.entries((shard.data() as HistogramShard | undefined)?.counts ?? {}))
        .filter(([otherKey]) => Number(otherKey) > key)
        .map(([, count]) => count);
    }),
  );
  return 1 + computeSum(higherCounts.flat());
}
