import { callEndpoint } from '@/lib/api/callEndpoint';
import { limitRequestDuration } from '@/lib/api/limitRequestDuration';
import { refreshServerQueries } from '@/lib/api/serverQueries';
import { getFirebaseAuth } from '@/lib/firebase';

import type { SyncTransport } from './syncTransport';

/** Enough for a full batch at 100 kbit/s. */
const BATCH_TIMEOUT_MS = 30_000;

/** The app opens before Firebase has restored its user, and a request sent earlier would carry no token. */
function waitForAuth(): Promise<void> {
  return limitRequestDuration(getFirebaseAuth().authStateReady());
}

async function loadProfileDocument(): Promise<typeof import('./profileDocument')> {
  await waitForAuth();
  return import('./profileDocument');
}

export function createFirebaseTransport(ownerId: string): SyncTransport {
  const options = { timeoutMs: BATCH_TIMEOUT_MS };
  return {
    async uploadChanges(deviceId, changes) {
      await waitForAuth();
      const sentAt = new Date().toISOString();
      const { results } = await callEndpoint(
        'uploadChanges',
        { ownerId, deviceId, sentAt, changes },
        options,
      );
      void refreshServerQueries();
      return results;
    },
    async downloadChanges(cursor) {
      await waitForAuth();
      return callEndpoint('downloadChanges', { ownerId, cursor }, options);
    },
    async uploadProfile(fields) {
      const { writeProfileDocument } = await loadProfileDocument();
      await limitRequestDuration(writeProfileDocument(ownerId, fields));
      // If this fails, the field stays pending and both steps are retried.
      if ('isHidden' in fields) await callEndpoint('syncBoardVisibility', {});
      void refreshServerQueries();
    },
    async downloadProfile() {
      const { readProfileDocument } = await loadProfileDocument();
      return limitRequestDuration(readProfileDocument(ownerId));
    },
  };
}
