import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import {
  type AuthCredential,
  GoogleAuthProvider,
  OAuthProvider,
  signInWithCredential,
  type User,
} from 'firebase/auth';
import { Platform } from 'react-native';

import { limitRequestDuration } from '@/lib/api/limitRequestDuration';
import { getFirebaseAuth } from '@/lib/firebase';

import { revokeAuthorizationCode } from './revokeAuthorizationCode';
import type { SocialAuthProvider, SocialProviderId } from './socialAuthProvider';

async function requestGoogleCredential(): Promise<AuthCredential | null> {
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  // Android would otherwise reuse the last account without asking, also for another family member.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  return response.type === 'success' ? GoogleAuthProvider.credential(response.data.idToken) : null;
}

async function requestAppleCredential(): Promise<AuthCredential | null> {
  // Apple signs the hash into its token, and Firebase checks it against the raw value.
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  try {
    const { identityToken } = await signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.EMAIL] });
    if (!identityToken) throw new Error('Sign in with Apple returned no identityToken.');
    return new OAuthProvider('apple.com').credential({ idToken: identityToken, rawNonce });
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function revokeAppleGrant(user: User): Promise<void> {
  const { user: appleUserId, authorizationCode } = await signInAsync();
  if (!authorizationCode) throw new Error('Sign in with Apple returned no authorizationCode.');
  if (!user.providerData.some(({ uid }) => uid === appleUserId))
    throw new Error('The Apple Account of this device is not linked to user.');
  await limitRequestDuration(revokeAuthorizationCode(user, authorizationCode));
}

export async function createSocialAuthProvider(): Promise<SocialAuthProvider> {
  const providerIds: SocialProviderId[] = (await isAvailableAsync()) ? ['apple'] : [];
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (webClientId && (iosClientId || Platform.OS !== 'ios')) {
    GoogleSignin.configure({ webClientId, iosClientId });
    providerIds.push('google');
  }

  return {
    providerIds,
    async signIn(providerId) {
      const credential = await (providerId === 'apple'
        ? requestAppleCredential()
        : requestGoogleCredential());
      if (credential) await signInWithCredential(getFirebaseAuth(), credential);
    },
    revokeAppleGrant,
  };
}
