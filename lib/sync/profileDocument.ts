import {
  deleteField,
  doc,
  type DocumentReference,
  getDoc,
  setDoc,
  setLogLevel,
} from 'firebase/firestore/lite';

import { type Profile, profileSchema } from '@/core/schemas/profile';
import { getFirebaseFirestore } from '@/lib/firestore';

// The SDK logs every offline request as an error. Its failures also reject, and sync reports those.
setLogLevel('silent');

function getProfileReference(userId: string): DocumentReference {
  return doc(getFirebaseFirestore(), 'users', userId);
}

export function writeProfileDocument(userId: string, fields: Partial<Profile>): Promise<void> {
  const entries = Object.entries(fields).map(([field, value]) => [field, value ?? deleteField()]);
  return setDoc(getProfileReference(userId), Object.fromEntries(entries), { merge: true });
}

export async function readProfileDocument(userId: string): Promise<Profile | null> {
  const snapshot = await getDoc(getProfileReference(userId));
  return snapshot.exists() ? profileSchema.parse(snapshot.data()) : null;
}
