import { connectFirestoreEmulator, type Firestore, getFirestore } from 'firebase/firestore/lite';

import { getFirebaseApp } from '@/lib/firebase';
import { getServices } from '@/lib/services';

let firestore: Firestore | undefined;

/** Separate from `lib/firebase.ts`, so that the Firestore SDK can load after the first screen. */
export function getFirebaseFirestore(): Firestore {
  if (firestore) return firestore;
  const { emulators } = getServices().firebase;
  firestore = getFirestore(getFirebaseApp());
  if (emulators) connectFirestoreEmulator(firestore, emulators.host, emulators.firestorePort);
  return firestore;
}
