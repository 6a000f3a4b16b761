import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { ApiError } from '@/core/api/errors';

import type { ServerContext } from '../context';
import { ignoreMissingUser } from './ignoreMissingUser';

/**
 * An ID token stays valid for up to an hour after its account is deleted or its credential is revoked, so
 * functions and rules check `accountMarkers/{userId}`.
 */
export interface AccountMarker {
  /** Sign-ins up to and including this second are refused. */
  revokedAtSec?: number;
  /** The `auth_time` of the latest sign-in that has called a function. */
  latestAuthTimeSec?: number;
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

/**
 * Firebase Auth revokes an account's sign-ins without calling the server: at a password reset, and when
 * Google or Apple proves an unverified address. The first call of each new sign-in therefore copies the time.
 */
async function recordSignIn(
  { auth, firestore }: ServerContext,
  userId: string,
  authTimeSec: number,
  { revokedAtSec = 0 }: AccountMarker,
): Promise<AccountMarker> {
  const user = await ignoreMissingUser(auth.getUser(userId));
  if (!user) throw new ApiError('account-deleted', 'The user of this ID token does not exist.');
  const validSinceSec = new Date(user.tokensValidAfterTime ?? 0).getTime() / 1000;
  // One sign-up reads the clock for each of the two times, and must not revoke itself across a second's end.
  const firstValidSec = Math.min(validSinceSec, authTimeSec);
  const changes = { latestAuthTimeSec: authTimeSec, revokedAtSec: Math.max(revokedAtSec, firstValidSec - 1) };
  await getAccountMarkers(firestore).doc(userId).set(changes, { merge: true });
  return changes;
}

/** Mirrors `isOwner` in firestore.rules. */
export async function requireUnrevokedToken(
  context: ServerContext,
  userId: string,
  authTimeSec: number,
): Promise<void> {
  const marker = await readAccountMarker(context.firestore, userId);
  if (marker.deletedAtMs !== undefined)
    throw new ApiError('account-deleted', 'The account of this ID token is deleted.');
  const isNewSignIn = authTimeSec > (marker.latestAuthTimeSec ?? 0);
  const { revokedAtSec } = isNewSignIn ? await recordSignIn(context, userId, authTimeSec, marker) : marker;
  if (revokedAtSec !== undefined && authTimeSec <= revokedAtSec) {
    throw new ApiError(
      'token-revoked',
      `auth_time ${authTimeSec} is not after the revocation at ${revokedAtSec}.`,
    );
  }
}
