import { randomUUID } from 'node:crypto';

import { beforeAll, expect, test, vi } from 'vitest';

import { createDevFirebaseSettings } from '@/dev/firebaseSettings';
import { fetchInboxMessages } from '@/dev/inbox/fetchInboxMessages';
import { LOOPBACK_HOST } from '@/dev/ports';
import { signUpOverHttp } from '@/dev/testing/httpClient';
import { TEST_PASSWORD } from '@/dev/testLogins';
import { getFirebaseAuth } from '@/lib/firebase';
import { type Services, setServices } from '@/lib/services';

import { ensureCodeSent, getResendDelaySec, verifyCode } from './codeSignIn';
import { signUpWithPassword } from './passwordSignIn';

vi.mock('./authPersistence', async () => ({
  AUTH_PERSISTENCE: (await import('firebase/auth')).inMemoryPersistence,
}));

function dropNextReply() {
  vi.stubGlobal('fetch', async (url, options) => {
    vi.unstubAllGlobals();
    await fetch(url, options);
    throw new TypeError('Failed to fetch');
  });
}

beforeAll(() => setServices({ firebase: createDevFirebaseSettings(LOOPBACK_HOST) } as Services));

test('a repeated code request continues with the code whose reply was lost', async () => {
  const email = `${randomUUID()}@example.com`;
  dropNextReply();
  await expect(ensureCodeSent(email)).rejects.toMatchObject({ code: 'needs-connection' });

  await ensureCodeSent(email);
  expect(getResendDelaySec(email)).toBeGreaterThan(0);
  const messages = (await fetchInboxMessages()).filter(({ to }) => to === email);
  expect(messages).toHaveLength(1);
  await verifyCode(email, messages[0].code);
  expect(getFirebaseAuth().currentUser.email).toBe(email);
});

test('a repeated sign-up opens the account that the first one created, but only with its password', async () => {
  const { email } = await signUpOverHttp();
  await expect(signUpWithPassword(email, 'another password')).rejects.toMatchObject({
    code: 'auth/email-already-in-use',
  });
  await signUpWithPassword(email, TEST_PASSWORD);
  expect(getFirebaseAuth().currentUser.email).toBe(email);
});
