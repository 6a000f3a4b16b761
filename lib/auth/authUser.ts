import AsyncStorage from '@react-native-async-storage/async-storage';
import { onAuthStateChanged } from 'firebase/auth';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { getFirebaseAuth } from '@/lib/firebase';

export interface AuthUser {
  uid: string;
  email: string | null;
  phoneNumber: string | null;
}
interface AuthState {
  user?: AuthUser | null;
}

/**
 * Firebase reports its stored user only after a request that can take a minute on a dead network.
 * The copy persisted here opens the app at once, and Firebase's answer then replaces it.
 */
const authStore = createStore<AuthState>()(
  persist(() => ({}), {
    name: 'hopcade.authUser',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (persistedState, currentState) => ({ ...(persistedState as AuthState), ...currentState }),
  }),
);

let isObservingFirebase = false;

function observeFirebaseUser(): void {
  isObservingFirebase = true;
  onAuthStateChanged(getFirebaseAuth(), (account) => {
    const user = account && { uid: account.uid, email: account.email, phoneNumber: account.phoneNumber };
    if (!shallow(user, getAuthUser())) authStore.setState({ user });
  });
}

/** Returns `undefined` while the stored user is loading, and `null` when signed out. */
export function getAuthUser(): AuthUser | null | undefined {
  return authStore.getState().user;
}

/** Calls `listener` after each change of `getAuthUser()`; returns the function that unsubscribes. */
export function subscribeToAuthUser(listener: () => void): () => void {
  if (!isObservingFirebase) observeFirebaseUser();
  return authStore.subscribe(listener);
}
