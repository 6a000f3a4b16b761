import { signOut } from 'firebase/auth';

import { getFirebaseAuth } from '@/lib/firebase';

export function signOutUser(): Promise<void> {
  return signOut(getFirebaseAuth());
}
