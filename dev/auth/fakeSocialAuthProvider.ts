import {
  type AuthCredential,
  OAuthProvider,
  reauthenticateWithCredential,
  signInWithCredential,
} from 'firebase/auth';

import type { SocialAuthProvider, SocialProviderId } from '@/lib/auth/socialAuthProvider';
import { getFirebaseAuth } from '@/lib/firebase';

/** The Auth emulator accepts a JSON object of claims as an ID token. */
function createCredential(providerId: SocialProviderId, claims: object): AuthCredential {
  return new OAuthProvider(`${providerId}.com`).credential({ idToken: JSON.stringify(claims) });
}

/** Skips the vendor's dialog. */
export const FAKE_SOCIAL_AUTH_PROVIDER: SocialAuthProvider = {
  providerIds: ['apple', 'google'],
  async signIn(providerId) {
    const claims = { sub: `${providerId}-tester`, email: `${providerId}@hopcade.test`, email_verified: true };
    await signInWithCredential(getFirebaseAuth(), createCredential(providerId, claims));
  },
  // The emulator holds no grant to revoke, so only the confirmation runs.
  async revokeAppleGrant(user) {
    const sub = user.providerData.find(({ providerId }) => providerId === 'apple.com')?.uid;
    await reauthenticateWithCredential(user, createCredential('apple', { sub }));
  },
};
