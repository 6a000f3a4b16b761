import { signInWithCredential } from 'firebase/auth';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { type Services, setServices } from '@/lib/services';

import { createSocialAuthProvider } from './createSocialAuthProvider';
import { disconnectApple } from './disconnectApple';

const { auth, google, apple } = vi.hoisted(() => ({
  auth: {
    config: { apiScheme: 'https', apiHost: 'auth.test', apiKey: 'api-key' },
    currentUser: { providerData: [], getIdToken: async () => 'id-token' },
    authStateReady: async () => {},
  },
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
vi.mock('@/lib/firebase', () => ({ getFirebaseAuth: () => auth }));
vi.mock('expo-constants', () => ({ default: { expoConfig: { ios: { bundleIdentifier: 'app.test' } } } }));

const getCredential = () => vi.mocked(signInWithCredential).mock.lastCall?.[1];

beforeEach(() => {
  vi.resetAllMocks();
  vi.stubGlobal(
    'fetch',
    vi.fn(async () => new Response('{}')),
  );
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

describe('disconnecting Apple', () => {
  beforeEach(() => {
    setServices({ loadSocialAuthProvider: createSocialAuthProvider } as Services);
    vi.spyOn(console, 'warn').mockReturnValue();
    auth.currentUser.providerData = [{ providerId: 'apple.com', uid: 'apple-user' }];
    apple.isAvailableAsync.mockResolvedValue(true);
    apple.signInAsync.mockResolvedValue({ user: 'apple-user', authorizationCode: 'apple-code' });
  });

  test('sends a new authorization code and the bundle identifier to Firebase', async () => {
    expect(await disconnectApple()).toBe(true);
    const [url, { headers, body }] = vi.mocked(fetch).mock.lastCall;
    expect(url).toBe('https://auth.test/v2/accounts:revokeToken?key=api-key');
    expect(headers['X-Ios-Bundle-Identifier']).toBe('app.test');
    expect(JSON.parse(body)).toEqual({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'apple-code',
      idToken: 'id-token',
    });
  });

  test('asks nothing of a user without an Apple sign-in', async () => {
    auth.currentUser.providerData = [{ providerId: 'google.com', uid: 'google-user' }];
    expect(await disconnectApple()).toBe(true);
    expect(apple.signInAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['Android', () => apple.isAvailableAsync.mockResolvedValue(false)],
    ['a cancellation', () => apple.signInAsync.mockRejectedValue(new Error('Cancelled'))],
    [
      'another Apple Account',
      () => apple.signInAsync.mockResolvedValue({ user: 'other', authorizationCode: 'code' }),
    ],
    ['a refusal', () => vi.mocked(fetch).mockResolvedValue(new Response('{}', { status: 400 }))],
  ])('reports the remaining grant on %s', async (_cause, injectFault) => {
    injectFault();
    expect(await disconnectApple()).toBe(false);
  });
});
