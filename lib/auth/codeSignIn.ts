import { signInWithCustomToken } from 'firebase/auth';
import i18next from 'i18next';

import { isApiError } from '@/core/api/errors';
import { CODE_RESEND_DELAY_SEC } from '@/core/auth/signInCode';
import { callEndpoint } from '@/lib/api/callEndpoint';
import { getFirebaseAuth } from '@/lib/firebase';

/** Covers a cold start of the function, and its own timeout for the mail server. */
const CODE_REQUEST_OPTIONS = { timeoutMs: 30_000 };

const sendTimesMs = new Map<string, number>();
/** A code is single-use, so its token is kept until Firebase has accepted it. */
let pendingSignIn: { target: string; code: string; customToken: string } | undefined;

export function getResendDelaySec(target: string): number {
  const elapsedSec = (Date.now() - (sendTimesMs.get(target) ?? 0)) / 1000;
  return Math.max(0, Math.ceil(CODE_RESEND_DELAY_SEC - elapsedSec));
}

export async function requestCode(target: string): Promise<void> {
  const language = i18next.language === 'zh-CN' ? 'zh-CN' : 'en';
  await callEndpoint('requestCode', { target, language }, CODE_REQUEST_OPTIONS);
  sendTimesMs.set(target, Date.now());
}

/** Requests a code unless one was just sent. After a lost reply or a restart, only the server knows of that one. */
export async function ensureCodeSent(target: string): Promise<void> {
  if (getResendDelaySec(target) > 0) return;
  try {
    await requestCode(target);
  } catch (error) {
    const retryAfterSec = isApiError(error) ? error.retryAfterSec : undefined;
    if (retryAfterSec === undefined || retryAfterSec > CODE_RESEND_DELAY_SEC) throw error;
    sendTimesMs.set(target, Date.now() - (CODE_RESEND_DELAY_SEC - retryAfterSec) * 1000);
  }
}

export async function verifyCode(target: string, code: string): Promise<void> {
  if (pendingSignIn?.target !== target || pendingSignIn.code !== code) {
    const { customToken } = await callEndpoint('verifyCode', { target, code }, CODE_REQUEST_OPTIONS);
    pendingSignIn = { target, code, customToken };
  }
  await signInWithCustomToken(getFirebaseAuth(), pendingSignIn.customToken);
  pendingSignIn = undefined;
  sendTimesMs.delete(target);
}
