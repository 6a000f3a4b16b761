import { type FirebaseApp, type FirebaseOptions, getApps, initializeApp } from 'firebase/app';
import { type Auth, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFunctionsEmulator, type Functions, getFunctions } from 'firebase/functions';

import { AUTH_PERSISTENCE } from '@/lib/auth/authPersistence';
import { getServices } from '@/lib/services';

export interface FirebaseSettings {
  options: FirebaseOptions;
  functionsRegion: string;
  /** Addresses of the Firebase Local Emulator Suite, in place of the project's hosted services. */
  emulators?: { host: string; authPort: number; firestorePort: number; functionsPort: number };
}

let auth: Auth | undefined;
let functions: Functions | undefined;

export function getFirebaseApp(): FirebaseApp {
  return getApps()[0] ?? initializeApp(getServices().firebase.options);
}

export function getFirebaseAuth(): Auth {
  if (auth) return auth;
  const { emulators } = getServices().firebase;
  auth = initializeAuth(getFirebaseApp(), { persistence: AUTH_PERSISTENCE });
  if (emulators) {
    connectAuthEmulator(auth, `http://${emulators.host}:${emulators.authPort}`, { disableWarnings: true });
  }
  return auth;
}

export function getFirebaseFunctions(): Functions {
  if (functions) return functions;
  const { functionsRegion, emulators } = getServices().firebase;
  functions = getFunctions(getFirebaseApp(), functionsRegion);
  if (emulators) connectFunctionsEmulator(functions, emulators.host, emulators.functionsPort);
  return functions;
}
