import { millisecondsInDay } from 'date-fns/constants';
import type { Firestore } from 'firebase-admin/firestore';

import { saveOperatorGrant } from '@/functions/membership/saveOperatorGrant';

const DEFAULT_DURATION_MS = 365 * millisecondsInDay;

/** Replaces the user's grant, so an `expiresAtMs` in the past ends it. */
export async function grantMembership(
  firestore: Firestore,
  userId: string,
  expiresAtMs = Date.now() + DEFAULT_DURATION_MS,
): Promise<void> {
  const expiresAt = new Date(expiresAtMs).toISOString();
  await saveOperatorGrant(firestore, userId, { active: true, period: 'year', expiresAt }, Date.now());
}
