import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { ApiError } from '@/core/api/errors';

/**
 * An ID token stays valid for up to an hour after its account is deleted or its credential is revoked, so
 * functions and rules check `accountMarkers/{userId}`. Most accounts have none.
 */
export interface AccountMarker {
  /** Sign-ins up to and including this second are refused. */
  revokedAtSec?: number;
  /** When deletion was requested. While it is set, every token is refused. */
  deletedAtMs?: number;
  /** Set with `deletedAtMs`. The purge job skips the account until this time. */
  nextPurgeAtMs?: number;
}

export function getAccountMarkers(firestore: Firestore): CollectionReference<AccountMarker> {
  return firestore.collection('accountMarkers') as CollectionReference<AccountMarker>;
}

async function readAccountMarker(firestore: Firestore, userId: string): Promise<AccountMarker> {
  return (await getAccountMarkers(firestore).doc(userId).get()).data() ?? {};
}

export async function isDeletionPending(firestore: Firestore, userId: string): Promise<boolean> {
  return (await readAccountMarker(firestore, userId)).deletedAtMs !== undefined;
}

/** Mirrors `isOwner` in firestore.rules. */
export async function requireUnrevokedToken(
  firestore: Firestore,
  userId: string,
  authTimeSec: number,
): Promise<void> {
  const { deletedAtMs, revokedAtSec } = await readAccountMarker(firestore, userId);
  if (deletedAtMs !== undefined)
    throw new ApiError('account-deleted', 'The account of this ID token is deleted.');
  if (revokedAtSec !== undefined && authTimeSec <= revokedAtSec) {
    throw new ApiError(
      'token-revoked',
      `auth_time ${authTimeSec} is not after the revocation at ${revokedAtSec}.`,
    );
  }
}
