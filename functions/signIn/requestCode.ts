import { randomInt } from 'node:crypto';

import { millisecondsInMinute, secondsInDay, secondsInHour } from 'date-fns/constants';
import { error as logError } from 'firebase-functions/logger';

import { ApiError } from '@/core/api/errors';
import { CODE_LENGTH, CODE_LIFETIME_MIN, CODE_RESEND_DELAY_SEC } from '@/core/auth/signInCode';

import type { Handler } from '../context';
import { type RateWindow, reserveRequest } from '../rateLimits';
import { getCallerNetwork } from './getCallerNetwork';
import { sendCode } from './sendCode';
import { computeKeyedHash, getCodeReference } from './storedCodes';

const TARGET_RATE_WINDOWS: RateWindow[] = [
  { maxCount: 1, durationSec: CODE_RESEND_DELAY_SEC },
  { maxCount: 5, durationSec: secondsInHour },
  { maxCount: 10, durationSec: secondsInDay },
];

/** Leaves room for a school class behind one address. */
const CALLER_RATE_WINDOWS: RateWindow[] = [
  { maxCount: 50, durationSec: secondsInHour },
  { maxCount: 200, durationSec: secondsInDay },
];

/** Never looks at accounts, so neither the reply nor its timing reveals whether `target` has one. */
export const requestCode: Handler<'requestCode'> = async (context, { target, language }) => {
  const codeReference = getCodeReference(context, target);
  const releaseRequest = await reserveRequest(context, [
    { key: codeReference.id, windows: TARGET_RATE_WINDOWS },
    {
      key: computeKeyedHash(context, 'caller', getCallerNetwork(context.callerAddress)),
      windows: CALLER_RATE_WINDOWS,
    },
  ]);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  try {
    await sendCode(context.getSignInCodeSettings(), { target, code, language });
  } catch (error) {
    // A mail server's refusal quotes the recipient, and logs outlive account deletion.
    logError(`Failed to send a sign-in code: ${String(error).replaceAll(target, '<target>')}`);
    await releaseRequest();
    throw new ApiError('code-delivery-failed', 'The mail server or SMS route did not accept the message.');
  }

  const expiresAtMs = context.getNowMs() + CODE_LIFETIME_MIN * millisecondsInMinute;
  await codeReference.set({
    codeHash: computeKeyedHash(context, 'code', target, code),
    expiresAtMs,
    failedAttemptCount: 0,
    deleteAt: new Date(expiresAtMs),
  });
  return {};
};
