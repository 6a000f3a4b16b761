import { randomUUID } from 'node:crypto';

import { type App, initializeApp } from 'firebase-admin/app';

import { LOOPBACK_HOST, PORTS } from './ports';

/** Returns an Admin SDK app for `projectId` in the local emulators. The caller deletes it. */
export function createEmulatorApp(projectId: string): App {
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  });
  return initializeApp({ projectId }, randomUUID());
}
