import type { Firestore } from 'firebase-admin/firestore';

import { queryUserTeams } from './teamDocuments';

/** Returns at most `MAX_TEAMS_PER_USER` ids, at one read each. */
export async function readTeamIds(firestore: Firestore, userId: string): Promise<string[]> {
  const snapshot = await queryUserTeams(firestore, userId).select().get();
  return snapshot.docs.map((document) => document.id);
}
