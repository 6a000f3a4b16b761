import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import i18next from 'i18next';

import { getFirebaseAuth } from '@/lib/firebase';

export async function signInWithPassword(email: string, password: string): Promise<void> {
  await signInWithEmailAndPassword(getFirebaseAuth(), email, password);
}

export async function signUpWithPassword(email: string, password: string): Promise<void> {
  try {
    await createUserWithEmailAndPassword(getFirebaseAuth(), email, password);
  } catch (error) {
    if (!(error instanceof FirebaseError && error.code === 'auth/email-already-in-use')) throw error;
    // An earlier attempt whose reply was lost has created the account with this password.
    await signInWithPassword(email, password).catch(() => Promise.reject(error));
  }
}

/** Succeeds whether or not `email` has an account. */
export async function requestPasswordReset(email: string): Promise<void> {
  const auth = getFirebaseAuth();
  auth.languageCode = i18next.language;
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (!(error instanceof FirebaseError && error.code === 'auth/user-not-found')) throw error;
  }
}
