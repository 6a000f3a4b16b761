import type { FirebaseSettings } from '@/lib/firebase';

import { PORTS } from './ports';

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from any real project. */
export const DEV_PROJECT_ID = 'demo-hopcade';

export function createDevFirebaseSettings(host: string): FirebaseSettings {
  return {
    options: { projectId: DEV_PROJECT_ID, apiKey: 'emulator-api-key' },
    functionsRegion: 'us-central1',
    emulators: { host, authPort: PORTS.auth, firestorePort: PORTS.firestore, functionsPort: PORTS.functions },
  };
}
