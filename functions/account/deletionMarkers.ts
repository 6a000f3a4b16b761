import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

/** While `deletedAccounts/{userId}` exists, functions and rules refuse that user's tokens. */
export interface DeletionMarker {
  requestedAtMs: number;
  /** The purge job skips the account until this time. */
  nextPurgeAtMs: number;
}

export function getDeletionMarkers(firestore: Firestore): CollectionReference<DeletionMarker> {
  return firestore.collection('deletedAccounts') as CollectionReference<DeletionMarker>;
}

export async function isDeletionPending(firestore: Firestore, userId: string): Promise<boolean> {
  return (await getDeletionMarkers(firestore).doc(userId).get()).exists;
}
