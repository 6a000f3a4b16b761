import { error as logError } from 'firebase-functions/logger';

import { isApiError } from '@/core/api/errors';
import { getChangeKey, type ChangeResult, type UploadedChange } from '@/core/api/syncEndpoints';

import type { Handler, UserContext } from '../context';
import { applyChanges } from './applyChanges';
import type { UploadSource } from './planChange';
import { runRecordTransaction } from './recordTransaction';
import { requireOwner } from './requireOwner';

/** Bisects a batch whose transaction fails, so that a record that crashes an effect holds up no other. */
async function applyBatch(
  context: UserContext,
  source: UploadSource,
  changes: UploadedChange[],
): Promise<ChangeResult[]> {
  try {
    return await runRecordTransaction(context, (recordContext) =>
      applyChanges(recordContext, source, changes),
    );
  } catch (error) {
    if (isApiError(error)) throw error;
    if (changes.length === 1) {
      logError(`Failed to store ${getChangeKey(changes[0])}`, error);
      return [{ status: 'failed' }];
    }
    const middleIndex = changes.length >> 1;
    return [
      ...(await applyBatch(context, source, changes.slice(0, middleIndex))),
      ...(await applyBatch(context, source, changes.slice(middleIndex))),
    ];
  }
}

export const uploadChanges: Handler<'uploadChanges'> = async (
  context,
  { ownerId, deviceId, sentAt, changes },
) => {
  requireOwner(context, ownerId);
  const clockOffsetMs = context.getNowMs() - Date.parse(sentAt);
  return { results: await applyBatch(context, { deviceId, clockOffsetMs }, changes) };
};
