import { deleteField, doc, setDoc, setLogLevel } from 'firebase/firestore/lite';

import type { Profile } from '@/core/schemas/profile';
import { getFirebaseFirestore } from '@/lib/firestore';

// The SDK logs every offline request as an error. Its failures also reject, and sync reports those.
setLogLevel('silent');

export function writeProfileDocument(userId: string, fields: Partial<Profile>): Promise<void> {
  const entries = Object.entries(fields).map(([field, value]) => [field, value ?? deleteField()]);
  return setDoc(doc(getFirebaseFirestore(), 'users', userId), Object.fromEntries(entries), { merge: true });
}
