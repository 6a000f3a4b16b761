import {
  type CollectionReference,
  FieldValue,
  type Firestore,
  type Timestamp,
} from 'firebase-admin/firestore';

import type { ActivityId } from '@/core/activities/ids';
import type { RecordKey } from '@/core/competition/pk';

import { drainQuery } from '../competition/drainQuery';
import { type DocumentReader, readDocument } from '../competition/readDocument';

/** Grants a PK against one session to whoever has the code, which is the document id. */
export interface Challenge extends RecordKey {
  activity: ActivityId;
  value: number;
  /** Every friend who was sent it; none is sent it twice. */
  invitedIds: string[];
  /** The invited friends who have neither played nor dismissed it. */
  pendingIds: string[];
  /** The expiry, which Firestore's TTL policy also reads. */
  deleteAt: Timestamp;
}

export function getChallenges(firestore: Firestore): CollectionReference<Challenge> {
  return firestore.collection('challenges') as CollectionReference<Challenge>;
}

export async function readOpenChallenge(
  reader: DocumentReader,
  code: string,
  timeMs: number,
): Promise<Challenge | undefined> {
  const challenge = await readDocument(reader, getChallenges(reader.firestore).doc(code));
  return challenge && timeMs < challenge.deleteAt.toMillis() ? challenge : undefined;
}

export function withdrawChallenges(
  firestore: Firestore,
  senderId: string,
  recipientId: string,
): Promise<void> {
  return drainQuery(
    getChallenges(firestore)
      .where('pendingIds', 'array-contains', recipientId)
      .where('userId', '==', senderId),
    (batch, reference) => batch.update(reference, { pendingIds: FieldValue.arrayRemove(recipientId) }),
  );
}
