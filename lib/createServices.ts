import { cacheAppFiles } from './offline/cacheAppFiles';
import type { Services } from './services';

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} was not set at build time; .env.example lists the settings`);
  return value;
}

/** Expo inlines each `process.env.EXPO_PUBLIC_*` expression at build time. */
export function createServices(): Services {
  return {
    firebase: {
      options: {
        apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
        projectId: requireSetting(
          'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
          process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
        ),
        authDomain: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
        appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
      },
      functionsRegion: process.env.EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION || 'us-central1',
    },
    cacheAppFiles,
    getMonotonicTimeMs: () => performance.now(),
    loadSocialAuthProvider: async () =>
      (await import('@/lib/auth/createSocialAuthProvider')).createSocialAuthProvider(),
    loadBilling: () => Promise.resolve(null),
    loadMediaStore: () => Promise.resolve(null),
    loadStepSource: async () => (await import('@/lib/running/createPedometerSource')).createPedometerSource(),
    loadPoseSource: async () => (await import('@/lib/camera/createPoseSource')).createPoseSource(),
  };
}
