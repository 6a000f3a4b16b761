import { isDeepStrictEqual } from 'node:util';

import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';

import { type HistogramChange, updateHistogram } from './histogram';

/** One user's best session on one board. The document id is `userId`. */
export interface BoardEntry {
  userId: string;
  sessionId: string;
  value: number;
  rulesVersion: number;
  /** The user's level at their latest ranked session of the activity; it selects PK opponents. */
  level: number;
  /** False for a hidden user. Only listed entries are public and counted in the histogram. */
  isListed: boolean;
  /** Read by Firestore's TTL policy; null on an all-time board. */
  deleteAt: Timestamp | null;
}

export function getBoardReference(firestore: Firestore, boardId: string): DocumentReference {
  return firestore.collection('leaderboards').doc(boardId);
}

export function getBoardEntries(board: DocumentReference): CollectionReference<BoardEntry> {
  return board.collection('boardEntries') as CollectionReference<BoardEntry>;
}

/** Returns the entries, listed or not, of those of `userIds` who have one. `userIds` must not be empty. */
export async function readUserEntries(board: DocumentReference, userIds: string[]): Promise<BoardEntry[]> {
  const snapshots = await board.firestore.getAll(...userIds.map((id) => getBoardEntries(board).doc(id)));
  return snapshots.flatMap((snapshot) => (snapshot.data() as BoardEntry | undefined) ?? []);
}

/** The only way to change an entry, so that the histogram follows. `transaction` must have read `previous`. */
export function writeBoardEntry(
  transaction: Transaction,
  reference: DocumentReference<BoardEntry>,
  previous: BoardEntry | undefined,
  next: BoardEntry | undefined,
): void {
  if (isDeepStrictEqual(previous, next)) return;
  if (next) transaction.set(reference, next);
  else transaction.delete(reference);

  const changes: HistogramChange[] = [];
  if (previous?.isListed) changes.push({ value: previous.value, countDelta: -1 });
  if (next?.isListed) changes.push({ value: next.value, countDelta: 1 });
  const board = reference.parent.parent as DocumentReference;
  updateHistogram(transaction, board, changes, (next ?? previous)?.deleteAt ?? null);
}
