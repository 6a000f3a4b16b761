import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/** The profile. Its subcollections hold the user's records, and are deleted with the account. */
export function getUserReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('users').doc(userId);
}

export function getEntitlementReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('entitlements').doc(userId);
}
