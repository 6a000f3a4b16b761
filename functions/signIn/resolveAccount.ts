import { randomUUID } from 'node:crypto';

import type { Auth, UserRecord } from 'firebase-admin/auth';

import { ApiError } from '@/core/api/errors';
import { isEmailTarget } from '@/core/auth/emailAddress';

import { ignoreMissingUser } from '../account/ignoreMissingUser';
import type { ServerContext } from '../context';

/**
 * Anyone can register an address that is not theirs. Once its owner has proved it, every earlier
 * credential ends. The address is marked verified last, so that an interrupted run is repeated.
 */
async function revokeUnverifiedCredentials(auth: Auth, { uid, providerData }: UserRecord): Promise<void> {
  await auth.updateUser(uid, {
    // The prefix satisfies any password policy of the project.
    password: `Aa1!${randomUUID()}`,
    providersToUnlink: providerData.map(({ providerId }) => providerId).filter((id) => id !== 'password'),
  });
  await auth.revokeRefreshTokens(uid);
  await auth.updateUser(uid, { emailVerified: true });
}

/** Returns the user id for a `target` that the caller has proved to own, creating the account if needed. */
export async function resolveAccount({ auth }: ServerContext, target: string): Promise<string> {
  const isEmail = isEmailTarget(target);
  const user = await ignoreMissingUser(
    isEmail ? auth.getUserByEmail(target) : auth.getUserByPhoneNumber(target),
  );
  if (!user)
    return (await auth.createUser(isEmail ? { email: target, emailVerified: true } : { phoneNumber: target }))
      .uid;
  if (user.disabled) throw new ApiError('forbidden', 'The operator has disabled this account.');
  if (isEmail && !user.emailVerified) await revokeUnverifiedCredentials(auth, user);
  return user.uid;
}
