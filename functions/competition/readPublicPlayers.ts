import type { Firestore } from 'firebase-admin/firestore';

import type { PublicPlayer } from '@/core/competition/publicPlayer';
import { type UserDocument, userDocumentSchema } from '@/core/schemas/profile';

import { getUserReference } from '../userDocuments';

export function toPublicPlayer(userId: string, { nickname, avatar, level }: UserDocument): PublicPlayer {
  return { userId, nickname, avatar, level };
}

/** Costs one read per distinct id. An id without a profile is absent from the result. */
export async function readUsers(
  firestore: Firestore,
  userIds: readonly string[],
): Promise<Map<string, UserDocument>> {
  const references = [...new Set(userIds)].map((userId) => getUserReference(firestore, userId));
  const snapshots = references.length > 0 ? await firestore.getAll(...references) : [];
  return new Map(
    snapshots
      .filter((snapshot) => snapshot.exists)
      .map((snapshot) => [snapshot.id, userDocumentSchema.parse(snapshot.data())]),
  );
}

/** Shared documents store only user ids, so a new nickname, avatar or level shows everywhere at once. */
export async function readPublicPlayers(
  firestore: Firestore,
  userIds: readonly string[],
): Promise<Map<string, PublicPlayer>> {
  const users = await readUsers(firestore, userIds);
  return new Map([...users].map(([userId, user]) => [userId, toPublicPlayer(userId, user)]));
}
