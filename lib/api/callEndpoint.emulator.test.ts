import { randomUUID } from 'node:crypto';

import { afterEach, beforeAll, expect, test, vi } from 'vitest';

import { createDevFirebaseSettings } from '@/dev/firebaseSettings';
import { LOOPBACK_HOST } from '@/dev/ports';
import { TEST_PASSWORD } from '@/dev/testLogins';
import { signUpWithPassword } from '@/lib/auth/passwordSignIn';
import { getFirebaseAuth } from '@/lib/firebase';
import { type Services, setServices } from '@/lib/services';

import { callEndpoint } from './callEndpoint';

vi.mock('@/lib/auth/authPersistence', async () => ({
  AUTH_PERSISTENCE: (await import('firebase/auth')).inMemoryPersistence,
}));

beforeAll(() => setServices({ firebase: createDevFirebaseSettings(LOOPBACK_HOST) } as Services));
afterEach(() => void vi.unstubAllGlobals());

test('sends the ID token, and rejects with the code of a refusal', async () => {
  await expect(callEndpoint('getEntitlement', { ownerId: 'other' })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  await signUpWithPassword(`${randomUUID()}@example.com`, TEST_PASSWORD);
  const ownerId = getFirebaseAuth().currentUser!.uid;
  expect(await callEndpoint('getEntitlement', { ownerId })).toEqual({ entitlement: null });
  await expect(callEndpoint('getEntitlement', { ownerId: 'other' })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test.each([
  ['a network failure', () => Promise.reject(new TypeError('Failed to fetch'))],
  ['a gateway error', async () => new Response('Bad gateway', { status: 502 })],
  ['a captive portal', async () => new Response('<html>Log in</html>')],
  ['a timeout', () => new Promise(() => {})],
])('reports %s as needs-connection', async (_name, fetchResponse) => {
  vi.stubGlobal('fetch', vi.fn(fetchResponse));
  await expect(callEndpoint('getFriends', {}, { timeoutMs: 200 })).rejects.toMatchObject({
    code: 'needs-connection',
  });
  expect(fetch).toHaveBeenCalled();
});
