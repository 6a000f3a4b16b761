import { signInWithCredential } from 'firebase/auth';
import { beforeEach, expect, test, vi } from 'vitest';

import { createSocialAuthProvider } from './createSocialAuthProvider';

const { google, apple } = vi.hoisted(() => ({
  google: { configure: vi.fn(), hasPlayServices: vi.fn(), signOut: vi.fn(), signIn: vi.fn() },
  apple: { AppleAuthenticationScope: { EMAIL: 1 }, isAvailableAsync: vi.fn(), signInAsync: vi.fn() },
}));

vi.mock('@react-native-google-signin/google-signin', () => ({ GoogleSignin: google }));
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('expo-apple-authentication', () => apple);
vi.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm: string, text: string) => `${algorithm}(${text})`,
  randomUUID: () => 'raw-nonce',
}));
vi.mock('firebase/auth', async (importOriginal) => ({
  ...(await importOriginal<object>()),
  signInWithCredential: vi.fn(),
}));
vi.mock('@/lib/firebase', () => ({ getFirebaseAuth: vi.fn() }));

const getCredential = () => vi.mocked(signInWithCredential).mock.lastCall?.[1];

beforeEach(() => {
  vi.resetAllMocks();
  vi.stubEnv('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID', 'web-client');
  vi.stubEnv('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID', 'ios-client');
});

test('does not offer Google on iOS without its iOS client id', async () => {
  vi.stubEnv('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID', '');
  expect((await createSocialAuthProvider()).providerIds).toEqual([]);
});

test('offers the providers that the device and the build support', async () => {
  expect((await createSocialAuthProvider()).providerIds).toEqual(['google']);
  apple.isAvailableAsync.mockResolvedValue(true);
  vi.stubEnv('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID', '');
  expect((await createSocialAuthProvider()).providerIds).toEqual(['apple']);
});

test('passes the Google ID token to Firebase', async () => {
  google.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'google-token' } });
  await (await createSocialAuthProvider()).signIn('google');
  expect(getCredential()).toMatchObject({ providerId: 'google.com', idToken: 'google-token' });
});

test('passes the hashed nonce to Apple and the raw nonce to Firebase', async () => {
  apple.signInAsync.mockResolvedValue({ identityToken: 'apple-token' });
  await (await createSocialAuthProvider()).signIn('apple');
  expect(apple.signInAsync.mock.lastCall?.[0].nonce).toBe('SHA-256(raw-nonce)');
  expect(getCredential()).toMatchObject({
    providerId: 'apple.com',
    idToken: 'apple-token',
    nonce: 'raw-nonce',
  });
});

test('a cancellation resolves without a sign-in, and a failure rejects', async () => {
  const provider = await createSocialAuthProvider();
  google.signIn.mockResolvedValue({ type: 'cancelled' });
  apple.signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));
  await provider.signIn('google');
  await provider.signIn('apple');
  apple.signInAsync.mockRejectedValue(new Error('Apple outage'));
  await expect(provider.signIn('apple')).rejects.toThrow('Apple outage');
  expect(signInWithCredential).not.toHaveBeenCalled();
});
