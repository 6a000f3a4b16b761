import { setTimeout } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { getOutcome } from '@/dev/testing/getOutcome';
import {
  callAuthApi,
  callOverHttp,
  fetchPasswordResetCode,
  signInWithClaims,
  signUpOverHttp,
} from '@/dev/testing/httpClient';
import { TEST_PASSWORD } from '@/dev/testLogins';

function signInWithProvider(providerId: string, email: string) {
  return signInWithClaims(providerId, { sub: email, email, email_verified: true });
}

function signInWithPassword(email: string, password = TEST_PASSWORD) {
  return callAuthApi('signInWithPassword', { email, password });
}

async function resetPassword(email: string) {
  const password = 'a new password';
  await callAuthApi('sendOobCode', { requestType: 'PASSWORD_RESET', email });
  await callAuthApi('resetPassword', { oobCode: await fetchPasswordResetCode(email), newPassword: password });
  return signInWithPassword(email, password);
}

test.concurrent.each([
  ['Google', 'token-revoked', (email) => signInWithProvider('google.com', email)],
  ['Apple', 'token-revoked', (email) => signInWithProvider('apple.com', email)],
  ['a reset password', 'token-revoked', resetPassword],
  ['the same password', 'accepted', signInWithPassword],
])(
  'after a sign-in with %s, the earlier ID token of the account is %s',
  async (_method, expected, signIn) => {
    // The emulator can date a sign-up's own token to the second before the account's `validSince`.
    const previous = await signInWithPassword((await signUpOverHttp()).email);
    const readEntitlement = (idToken: string) =>
      getOutcome(callOverHttp('getEntitlement', { ownerId: previous.localId }, idToken));
    expect(await readEntitlement(previous.idToken)).toBe('accepted');

    // auth_time has a resolution of one second.
    await setTimeout(1000);
    const current = await signIn(previous.email);
    expect(await readEntitlement(current.idToken)).toBe('accepted');
    expect(await readEntitlement(previous.idToken)).toBe(expected);
    expect(await readEntitlement(current.idToken)).toBe('accepted');
  },
);
