import { createHash } from 'node:crypto';

import { error as logError } from 'firebase-functions/logger';

import { ApiError } from '@/core/api/errors';

import type { Handler } from '../context';
import { type RateWindow, reserveRequest } from '../rateLimits';
import { requireOwner } from '../sync/requireOwner';
import { saveSubscription } from './subscriptions';

/** Each submission spends the operator's quota at the store. */
const SUBMISSION_WINDOWS: RateWindow[] = [{ maxCount: 30, durationSec: 600 }];

export const submitReceipt: Handler<'submitReceipt'> = async (context, { ownerId, receipt }) => {
  const { firestore, receiptVerifier, userId } = context;
  requireOwner(context, ownerId);
  if (receiptVerifier === null)
    throw new ApiError('billing-unavailable', 'No ReceiptVerifier is configured.');
  const key = createHash('sha256').update(`submitReceipt/${userId}`).digest('hex');
  await reserveRequest(context, [{ key, windows: SUBMISSION_WINDOWS }]);

  const checkedAtMs = context.getNowMs();
  const verified = await receiptVerifier.verifyReceipt(receipt).catch((cause: unknown) => {
    logError('ReceiptVerifier.verifyReceipt failed', cause);
    throw new ApiError('billing-unavailable', 'The store did not answer.', { cause });
  });
  if (verified === null) throw new ApiError('receipt-invalid', 'The store did not issue receipt.');
  return { entitlement: await saveSubscription(firestore, { ...verified, userId, receipt, checkedAtMs }) };
};
