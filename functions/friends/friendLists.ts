import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { type Relation, RELATIONS } from '@/core/competition/friends';

import { type DocumentReader, readDocument } from '../competition/readDocument';

/** The ids of other users by their relation to the list's owner. An id is in at most one array. */
export interface FriendList extends Record<Relation, string[]> {
  code?: string;
}

export function getFriendLists(firestore: Firestore): CollectionReference<FriendList> {
  return firestore.collection('friendLists') as CollectionReference<FriendList>;
}

export async function readFriendList(reader: DocumentReader, userId: string): Promise<FriendList> {
  const list = await readDocument(reader, getFriendLists(reader.firestore).doc(userId));
  return list ?? { incoming: [], friends: [], outgoing: [], blocked: [] };
}

export function getRelation(list: FriendList, otherId: string): Relation | null {
  return RELATIONS.find((relation) => list[relation].includes(otherId)) ?? null;
}
