import {
  type CollectionReference,
  FieldPath,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import { type Relation, RELATIONS } from '@/core/competition/friends';

import { type DocumentReader, readDocument } from '../competition/readDocument';

/** The ids of other users by their relation to the list's owner. An id is in at most one array. */
export interface FriendList extends Record<Relation, string[]> {
  code?: string;
}

export function getFriendLists(firestore: Firestore): CollectionReference<FriendList> {
  return firestore.collection('friendLists') as CollectionReference<FriendList>;
}

function createEmptyList(): FriendList {
  return { incoming: [], friends: [], outgoing: [], blocked: [] };
}

export async function readFriendList(reader: DocumentReader, userId: string): Promise<FriendList> {
  const list = await readDocument(reader, getFriendLists(reader.firestore).doc(userId));
  return list ?? createEmptyList();
}

/** Locks all lists in one request and in order of id, so that two users who act on each other do not deadlock in a read. */
export async function lockFriendLists(
  firestore: Firestore,
  transaction: Transaction,
  userIds: string[],
): Promise<FriendList[]> {
  const sortedIds = [...userIds].sort();
  const snapshots = await transaction.getAll(...sortedIds.map((id) => getFriendLists(firestore).doc(id)));
  return userIds.map((id) => snapshots[sortedIds.indexOf(id)].data() ?? createEmptyList());
}

/** Returns those of `otherIds` who block `userId`, at one read per result. Firestore allows 30 `otherIds`. */
export async function readBlockerIds(
  firestore: Firestore,
  userId: string,
  otherIds: string[],
): Promise<string[]> {
  if (otherIds.length === 0) return [];
  const { docs } = await getFriendLists(firestore)
    .where('blocked', 'array-contains', userId)
    .where(FieldPath.documentId(), 'in', [...new Set(otherIds)])
    .select()
    .get();
  return docs.map((list) => list.id);
}

export function getRelation(list: FriendList, otherId: string): Relation | null {
  return RELATIONS.find((relation) => list[relation].includes(otherId)) ?? null;
}
