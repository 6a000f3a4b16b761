import { cacheAppFiles } from '@/lib/offline/cacheAppFiles';
import type { Services } from '@/lib/services';

import { DEV_HOST } from './devHost';
import { createDevFirebaseSettings } from './firebaseSettings';
import { getDevTimeMs } from './simulator/devClock';

declare global {
  /** Set by a browser test. Metro's server has no service worker, and a cache would hide edits. */
  var isAppCacheEnabled: boolean | undefined;
}

export function createDevServices(): Services {
  return {
    firebase: createDevFirebaseSettings(DEV_HOST),
    cacheAppFiles: async () => (globalThis.isAppCacheEnabled ? cacheAppFiles() : undefined),
    getMonotonicTimeMs: getDevTimeMs,
    loadSocialAuthProvider: async () =>
      (await import('./auth/fakeSocialAuthProvider')).FAKE_SOCIAL_AUTH_PROVIDER,
    loadBilling: async () => (await import('./billing/fakeBilling')).getFakeBilling(),
    loadMediaStore: async () => (await import('./media/fakeMediaStore')).FAKE_MEDIA_STORE,
    loadStepSource: async () => (await import('./pedometer/fakeStepSource')).FAKE_STEP_SOURCE,
    loadPoseSource: async () => (await import('./simulator/createDevPoseSource')).createDevPoseSource(),
  };
}
