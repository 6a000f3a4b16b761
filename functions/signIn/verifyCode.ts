import { timingSafeEqual } from 'node:crypto';

import { ApiError } from '@/core/api/errors';
import { MAX_CODE_ATTEMPT_COUNT } from '@/core/auth/signInCode';

import type { Handler, ServerContext } from '../context';
import { resolveAccount } from './resolveAccount';
import { computeKeyedHash, getCodeReference } from './storedCodes';

/** Returns whether `code` was correct. One transaction counts the attempt, so concurrent guesses gain nothing. */
function consumeCode(context: ServerContext, target: string, code: string): Promise<boolean> {
  const reference = getCodeReference(context, target);
  const codeHash = Buffer.from(computeKeyedHash(context, 'code', target, code));

  return context.firestore.runTransaction(async (transaction) => {
    const storedCode = (await transaction.get(reference)).data();
    if (!storedCode || context.getNowMs() >= storedCode.expiresAtMs) {
      throw new ApiError('code-expired', 'target has no unexpired, unused code.');
    }
    if (storedCode.failedAttemptCount >= MAX_CODE_ATTEMPT_COUNT) {
      throw new ApiError(
        'code-attempts-exhausted',
        `The code had ${MAX_CODE_ATTEMPT_COUNT} failed attempts.`,
      );
    }
    const isCorrect = timingSafeEqual(codeHash, Buffer.from(storedCode.codeHash));
    if (isCorrect) transaction.delete(reference);
    else transaction.update(reference, { failedAttemptCount: storedCode.failedAttemptCount + 1 });
    return isCorrect;
  });
}

export const verifyCode: Handler<'verifyCode'> = async (context, { target, code }) => {
  if (!(await consumeCode(context, target, code))) throw new ApiError('code-incorrect', 'code is incorrect.');
  return { customToken: await context.auth.createCustomToken(await resolveAccount(context, target)) };
};
