import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { UserRecord } from 'firebase-admin/auth';

import { ApiError } from '@/core/api/errors';
import { isEmailTarget } from '@/core/auth/emailAddress';

import { getAccountMarkers } from '../account/accountMarkers';
import { ignoreMissingUser } from '../account/ignoreMissingUser';
import type { ServerContext } from '../context';

/** The owner's own sign-in must fall into a later second than the revocation. */
const AUTH_TIME_RESOLUTION_MS = 1000;

/**
 * Anyone can register an address that is not theirs. Once its owner has proved it, every earlier
 * credential ends. The address is marked verified last, so that an interrupted run is repeated.
 */
async function revokeUnverifiedCredentials(
  { auth, firestore, getNowMs }: ServerContext,
  { uid, providerData }: UserRecord,
): Promise<void> {
  await auth.updateUser(uid, {
    // The prefix satisfies any password policy of the project.
    password: `Aa1!${randomUUID()}`,
    providersToUnlink: providerData.map(({ providerId }) => providerId).filter((id) => id !== 'password'),
  });
  await auth.revokeRefreshTokens(uid);
  const revokedAtSec = Math.floor(getNowMs() / 1000);
  await getAccountMarkers(firestore).doc(uid).set({ revokedAtSec }, { merge: true });
  await setTimeout(AUTH_TIME_RESOLUTION_MS);
  await auth.updateUser(uid, { emailVerified: true });
}

/** Returns the user id for a `target` that the caller has proved to own, creating the account if needed. */
export async function resolveAccount(context: ServerContext, target: string): Promise<string> {
  const { auth } = context;
  const isEmail = isEmailTarget(target);
  const user = await ignoreMissingUser(
    isEmail ? auth.getUserByEmail(target) : auth.getUserByPhoneNumber(target),
  );
  if (!user)
    return (await auth.createUser(isEmail ? { email: target, emailVerified: true } : { phoneNumber: target }))
      .uid;
  if (user.disabled) throw new ApiError('forbidden', 'The operator has disabled this account.');
  if (isEmail && !user.emailVerified) await revokeUnverifiedCredentials(context, user);
  return user.uid;
}
