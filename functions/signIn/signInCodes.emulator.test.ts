import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { fetchInboxMessages } from '@/dev/inbox/fetchInboxMessages';
import { createTestServer } from '@/dev/testing/createTestServer';
import { readDatabase } from '@/dev/testing/findUserTraces';
import { getOutcome } from '@/dev/testing/getOutcome';
import { callAuthApi, callOverHttp, refreshIdToken } from '@/dev/testing/httpClient';
import { TEST_PASSWORD } from '@/dev/testLogins';

import { requestCode } from './requestCode';
import { getCodeReference } from './storedCodes';

const server = createTestServer();

const createEmail = () => `${randomUUID()}@example.com`;
const getIncorrectCode = (code: string) => (code === '000000' ? '000001' : '000000');
const fetchCode = async (target: string) =>
  (await fetchInboxMessages()).find(({ to }) => to === target)!.code!;
const getOutcomes = async (calls: Promise<unknown>[]) => (await Promise.all(calls.map(getOutcome))).sort();

async function receiveCode(target: string, canonicalTarget = target) {
  await server.call('requestCode', { target });
  return fetchCode(canonicalTarget);
}

async function signInWithCode(target: string, canonicalTarget = target) {
  server.clock.nowMs += 60_000;
  const { customToken } = await server.call('verifyCode', {
    target,
    code: await receiveCode(target, canonicalTarget),
  });
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString()).uid as string;
}

let target: string;
beforeEach(() => {
  target = createEmail();
});

test.each([
  [' User@Example.COM ', 'user@example.com'],
  ['+1 202 555 0123', '+12025550123'],
  ['+1 (202) 555-0123', '+12025550123'],
])('"%s" signs in to the account of %s', async (typedTarget, canonicalTarget) => {
  const userId = await signInWithCode(canonicalTarget);
  expect(await signInWithCode(typedTarget, canonicalTarget)).toBe(userId);
  const { email, phoneNumber } = await server.context.auth.getUser(userId);
  expect(email ?? phoneNumber).toBe(canonicalTarget);
});

test('stores neither the code nor the target', async () => {
  const code = await receiveCode(target);
  const stored = (await getCodeReference(server.context, target).get()).data();
  expect(stored?.codeHash).toMatch(/^[\da-f]{64}$/);
  expect(Object.values(stored!).map(String)).not.toContain(code);
  expect(JSON.stringify(await readDatabase(server.context.firestore))).not.toContain(target);
});

test('a code is single-use under concurrent attempts', async () => {
  const code = await receiveCode(target);
  expect(await getOutcomes([1, 2].map(() => server.call('verifyCode', { target, code })))).toEqual([
    'accepted',
    'code-expired',
  ]);
});

test('a code expires after 10 minutes', async () => {
  const code = await receiveCode(target);
  server.clock.nowMs += 599_999;
  await expect(server.call('verifyCode', { target, code: getIncorrectCode(code) })).rejects.toMatchObject({
    code: 'code-incorrect',
  });
  server.clock.nowMs += 1;
  await expect(server.call('verifyCode', { target, code })).rejects.toMatchObject({ code: 'code-expired' });
});

test('concurrent attempts cannot exceed five tries', async () => {
  const code = await receiveCode(target);
  const sendIncorrectCode = () => server.call('verifyCode', { target, code: getIncorrectCode(code) });
  for (let index = 0; index < 3; index++)
    await expect(sendIncorrectCode()).rejects.toMatchObject({ code: 'code-incorrect' });
  expect(await getOutcomes([1, 2, 3].map(sendIncorrectCode))).toEqual([
    'code-attempts-exhausted',
    'code-incorrect',
    'code-incorrect',
  ]);
  await expect(server.call('verifyCode', { target, code })).rejects.toMatchObject({
    code: 'code-attempts-exhausted',
  });
});

test('a target gets one code a minute and five an hour', async () => {
  for (let index = 0; index < 5; index++) {
    await server.call('requestCode', { target });
    await expect(server.call('requestCode', { target })).rejects.toMatchObject({ code: 'rate-limited' });
    server.clock.nowMs += 60_000;
  }
  await expect(server.call('requestCode', { target })).rejects.toMatchObject({
    code: 'rate-limited',
    retryAfterSec: 3300,
  });
});

test('the addresses of one IPv6 network share 50 requests an hour', async () => {
  const sendRequest = (index: number, prefix = '2001:db8:0:1') =>
    server.call(
      'requestCode',
      { target: `+1303555${String(100 + index).padStart(4, '0')}` },
      { callerAddress: `${prefix}::${index}` },
    );
  for (let index = 0; index < 50; index++) await sendRequest(index);
  await expect(sendRequest(50)).rejects.toMatchObject({ code: 'rate-limited' });
  await expect(sendRequest(50, '2001:db8:0:2')).resolves.toEqual({});
});

test('replies do not depend on whether the account exists', async () => {
  for (const address of [(await server.createUser()).email, target]) {
    expect(await server.call('requestCode', { target: address })).toEqual({});
    const code = getIncorrectCode(await fetchCode(address));
    await expect(server.call('verifyCode', { target: address, code })).rejects.toMatchObject({
      code: 'code-incorrect',
    });
  }
});

test('a failed send stores nothing', async () => {
  const settings = server.context.getSignInCodeSettings();
  const context = {
    ...server.context,
    callerAddress: randomUUID(),
    getSignInCodeSettings: () => ({ ...settings, smsRouteUrl: `${settings.smsRouteUrl}/unknown` }),
  };
  const documents = await readDatabase(context.firestore);
  await expect(requestCode(context, { target: '+12025550199', language: 'en' })).rejects.toMatchObject({
    code: 'code-delivery-failed',
  });
  expect(await readDatabase(context.firestore)).toEqual(documents);
});

test('a disabled account gets no token', async () => {
  await server.context.auth.createUser({ email: target, disabled: true });
  await expect(signInWithCode(target)).rejects.toMatchObject({ code: 'forbidden' });
});

test('joining an unverified account ends its password, ID token and refresh token', async () => {
  const credentials = { email: target, password: TEST_PASSWORD };
  await callOverHttp('requestCode', { target });
  const previous = await callAuthApi('signUp', credentials);
  const readEntitlement = (idToken: string) =>
    callOverHttp('getEntitlement', { ownerId: previous.localId }, idToken);
  await readEntitlement(await refreshIdToken(previous.refreshToken));

  const { customToken } = await callOverHttp('verifyCode', { target, code: await fetchCode(target) });

  await expect(callAuthApi('signInWithPassword', credentials)).rejects.toThrow('INVALID_PASSWORD');
  await expect(readEntitlement(previous.idToken)).rejects.toMatchObject({ code: 'token-revoked' });
  // Unlike Firebase, the Auth emulator still exchanges a revoked refresh token.
  await expect(readEntitlement(await refreshIdToken(previous.refreshToken))).rejects.toMatchObject({
    code: 'token-revoked',
  });
  const current = await callAuthApi('signInWithCustomToken', { token: customToken });
  for (const idToken of [current.idToken, await refreshIdToken(current.refreshToken)]) {
    await expect(readEntitlement(idToken)).resolves.toEqual({ entitlement: null });
  }
});
