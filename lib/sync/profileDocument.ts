import { deleteField, doc, getDoc, setDoc, setLogLevel } from 'firebase/firestore/lite';

import { profileSchema } from '@/core/schemas/profile';
import { getFirebaseFirestore } from '@/lib/firestore';

// The SDK logs every offline request as an error. Its failures also reject, and sync reports those.
setLogLevel('silent');

function getProfileReference(userId) {
  return doc(getFirebaseFirestore(), 'users', userId);
}

export function writeProfileDocument(userId, fields) {
  const entries = Object.entries(fields).map(([field, value]) => [field, value ?? deleteField()]);
  return setDoc(getProfileReference(userId), Object.fromEntries(entries), { merge: true });
}

export async function readProfileDocument(userId) {
  const snapshot = await getDoc(getProfileReference(userId));
  return snapshot.exists() ? profileSchema.parse(snapshot.data()) : null;
}
