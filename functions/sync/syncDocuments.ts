import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { SessionRecord } from '@/core/schemas/session';
import type { UnrankedReason } from '@/core/session/ranking';
import { RECORD_TYPES, type RecordOf, type RecordType } from '@/core/sync/recordTypes';

import { getUserReference } from '../userDocuments';

/** A session after the server has corrected `startedAt` and decided its eligibility. */
export interface ServerSession extends SessionRecord {
  receivedAt: string;
  /** Null for a ranked session. */
  unrankedReason: UnrankedReason | null;
}

export type ServerRecord<Type extends RecordType> = Type extends 'session' ? ServerSession : RecordOf<Type>;

/** The latest change of one record. It outlives a deleted record, as its tombstone. */
export interface ChangeLogEntry {
  type: RecordType;
  id: string;
  sequence: number;
  isDeleted: boolean;
  jsonLength: number;
  /** The highest revision applied, by device id. */
  revisions: Partial<Record<string, number>>;
}

export interface UserSyncState {
  /** The last sequence number assigned. */
  sequence: number;
  totalDurationSec: number;
  achievementCount: number;
}

/** Holds live records only; tombstones are in the change log. */
export function getRecordCollection<Type extends RecordType>(
  firestore: Firestore,
  userId: string,
  type: Type,
): CollectionReference<ServerRecord<Type>> {
  const collection = getUserReference(firestore, userId).collection(RECORD_TYPES[type].collection);
  return collection as CollectionReference<ServerRecord<Type>>;
}

export function getChangeLog(firestore: Firestore, userId: string): CollectionReference<ChangeLogEntry> {
  return getUserReference(firestore, userId).collection('changes') as CollectionReference<ChangeLogEntry>;
}

export function getSyncStateReference(
  firestore: Firestore,
  userId: string,
): DocumentReference<UserSyncState> {
  return getUserReference(firestore, userId)
    .collection('sync')
    .doc('state') as DocumentReference<UserSyncState>;
}
