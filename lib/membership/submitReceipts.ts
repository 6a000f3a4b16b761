import { isApiError } from '@/core/api/errors';
import type { Entitlement } from '@/core/membership/entitlement';
import { hasActiveMembership } from '@/core/membership/hasActiveMembership';
import { callEndpoint } from '@/lib/api/callEndpoint';
import type { AccountDatabase } from '@/lib/db/accountDatabase';

import { updateMembership } from './storedMembership';

export type SubmissionOutcome = 'active' | 'inactive' | 'receiptInvalid' | 'receiptInUse';

/** Sends receipts to the server and stores its answer. It rejects only when a later attempt may succeed. */
export async function submitReceipts(
  database: AccountDatabase,
  receipts: string[],
): Promise<SubmissionOutcome> {
  let entitlement: Entitlement | null = null;
  let refusal: SubmissionOutcome | undefined;
  for (const receipt of receipts) {
    try {
      ({ entitlement } = await callEndpoint('submitReceipt', { ownerId: database.userId, receipt }));
    } catch (error) {
      if (isApiError(error, 'receipt-in-use')) refusal = 'receiptInUse';
      else if (isApiError(error, 'receipt-invalid')) refusal ??= 'receiptInvalid';
      else throw error;
    }
  }
  const outcome = hasActiveMembership(entitlement, Date.now()) ? 'active' : (refusal ?? 'inactive');
  await updateMembership(database, {
    ...(entitlement && { entitlement }),
    // The receipt of a lapsed subscription says nothing about a purchase that awaits approval.
    ...(outcome !== 'inactive' && { isPurchasePending: false }),
  });
  return outcome;
}
