import { callEndpoint } from '@/lib/api/callEndpoint';
import { DEFAULT_REQUEST_TIMEOUT_MS, limitRequestDuration } from '@/lib/api/limitRequestDuration';
import { refreshServerQueries } from '@/lib/api/serverQueries';
import { getFirebaseAuth } from '@/lib/firebase';

import type { SyncTransport } from './syncTransport';

/** Enough for a full page at 100 kbit/s. */
const DOWNLOAD_TIMEOUT_MS = 30_000;
/** At 100 kbit/s. A small upload times out sooner, so that a dead connection delays its retry less. */
const UPLOAD_MS_PER_CHARACTER = 0.08;

/** The app opens before Firebase has restored its user, and a request sent earlier would carry no token. */
function waitForAuth(): Promise<void> {
  return limitRequestDuration(getFirebaseAuth().authStateReady());
}

export function createFirebaseTransport(ownerId: string): SyncTransport {
  return {
    async uploadChanges(deviceId, changes) {
      await waitForAuth();
      const timeoutMs = DEFAULT_REQUEST_TIMEOUT_MS + JSON.stringify(changes).length * UPLOAD_MS_PER_CHARACTER;
      const sentAt = new Date().toISOString();
      const { results } = await callEndpoint(
        'uploadChanges',
        { ownerId, deviceId, sentAt, changes },
        { timeoutMs },
      );
      void refreshServerQueries();
      return results;
    },
    async downloadChanges(cursor) {
      await waitForAuth();
      return callEndpoint('downloadChanges', { ownerId, cursor }, { timeoutMs: DOWNLOAD_TIMEOUT_MS });
    },
    async uploadProfile(fields) {
      await waitForAuth();
      const { writeProfileDocument } = await import('./profileDocument');
      await limitRequestDuration(writeProfileDocument(ownerId, fields));
      // If this fails, the field stays pending and both steps are retried.
      if ('isHidden' in fields) await callEndpoint('syncBoardVisibility', {});
      void refreshServerQueries();
    },
  };
}
