import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import { createEmulatorApp } from '@/dev/createEmulatorApp';
import { DEV_PROJECT_ID } from '@/dev/firebaseSettings';

let firestore: Firestore | undefined;

/** Uses an Admin app of its own, since the functions create theirs only at the first endpoint call. */
export function getFakeStoreFirestore(): Firestore {
  firestore ??= getFirestore(createEmulatorApp(DEV_PROJECT_ID));
  return firestore;
}
