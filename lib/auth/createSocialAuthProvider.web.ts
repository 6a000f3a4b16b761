import { FirebaseError } from 'firebase/app';
import {
  type AuthProvider,
  browserPopupRedirectResolver,
  GoogleAuthProvider,
  OAuthProvider,
  reauthenticateWithPopup,
  revokeAccessToken,
  signInWithPopup,
} from 'firebase/auth';

import { getFirebaseAuth } from '@/lib/firebase';

import type { SocialAuthProvider, SocialProviderId } from './socialAuthProvider';

const CANCELLATION_CODES = [
  'auth/popup-closed-by-user',
  'auth/cancelled-popup-request',
  'auth/user-cancelled',
];

export async function createSocialAuthProvider(): Promise<SocialAuthProvider> {
  const providers: Record<SocialProviderId, AuthProvider> = {
    apple: new OAuthProvider('apple.com').addScope('email'),
    google: new GoogleAuthProvider().setCustomParameters({ prompt: 'select_account' }),
  };
  return {
    providerIds: ['apple', 'google'],
    async signIn(providerId) {
      try {
        await signInWithPopup(getFirebaseAuth(), providers[providerId], browserPopupRedirectResolver);
      } catch (error) {
        if (!(error instanceof FirebaseError && CANCELLATION_CODES.includes(error.code))) throw error;
      }
    },
    async revokeAppleGrant(user) {
      const result = await reauthenticateWithPopup(user, providers.apple, browserPopupRedirectResolver);
      const accessToken = OAuthProvider.credentialFromResult(result)?.accessToken;
      if (!accessToken) throw new Error('Sign in with Apple returned no accessToken.');
      await revokeAccessToken(getFirebaseAuth(), accessToken);
    },
  };
}
