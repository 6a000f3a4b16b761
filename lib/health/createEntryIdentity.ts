import { randomUUID } from 'expo-crypto';

import { getLocalDate } from '@/core/time/localDate';

/** Returns the fields that a new meal or weight entry of this moment starts with. */
export function createEntryIdentity(): { id: string; date: string; createdAt: string } {
  const now = new Date();
  return { id: randomUUID(), date: getLocalDate(now), createdAt: now.toISOString() };
}
