import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import { createEmulatorApp } from './createEmulatorApp';
import { DEV_PROJECT_ID } from './firebaseSettings';

let firestore: Firestore | undefined;

/** Returns the app's emulated database with the server's privileges, through an Admin app of its own. */
export function getAdminFirestore(): Firestore {
  firestore ??= getFirestore(createEmulatorApp(DEV_PROJECT_ID));
  return firestore;
}
