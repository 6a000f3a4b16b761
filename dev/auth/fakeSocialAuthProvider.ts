import { OAuthProvider, signInWithCredential } from 'firebase/auth';

import type { SocialAuthProvider } from '@/lib/auth/socialAuthProvider';
import { getFirebaseAuth } from '@/lib/firebase';

/** Skips the vendor's dialog: the Auth emulator accepts a JSON object of claims as an ID token. */
export const FAKE_SOCIAL_AUTH_PROVIDER: SocialAuthProvider = {
  providerIds: ['apple', 'google'],
  async signIn(providerId) {
    const claims = { sub: `${providerId}-tester`, email: `${providerId}@hopcade.test`, email_verified: true };
    const credential = new OAuthProvider(`${providerId}.com`).credential({ idToken: JSON.stringify(claims) });
    await signInWithCredential(getFirebaseAuth(), credential);
  },
};
