import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
  Timestamp,
} from 'firebase-admin/firestore';

import type { TeamSettings } from '@/core/teams/team';
import type { TeamTask } from '@/core/teams/teamTask';

export interface Team extends TeamSettings {
  id: string;
  code: string;
  ownerId: string;
  /** In order of joining. */
  memberIds: string[];
  /** Users whom the owner removed. They can return only with the current code. */
  removedIds: string[];
  createdAtMs: number;
}

/** `writeTeam` derives the added fields, which serve the directory's queries. */
export interface StoredTeam extends Team {
  memberCount: number;
  searchTerms: string[];
}

export interface StoredTask extends Omit<TeamTask, 'state' | 'contributions'> {
  teamId: string;
  /** Counts by user id, also of former members. */
  contributions: Partial<Record<string, number>>;
  /** The keys of `contributions`, for the query of account deletion. */
  contributorIds: string[];
  deleteAt: Timestamp;
}

/** A user's latest check-in with one team. It outlives the membership, so rejoining allows no second one. */
export interface StoredCheckIn {
  teamId: string;
  userId: string;
  /** The user's local date. */
  date: string;
  sessionId: string;
  checkedInAtMs: number;
  /** The end of `date` in the user's time zone. */
  dayEndMs: number;
  streakDays: number;
  deleteAt: Timestamp;
}

export function getTeams(firestore: Firestore): CollectionReference<StoredTeam> {
  return firestore.collection('teams') as CollectionReference<StoredTeam>;
}

export function queryUserTeams(firestore: Firestore, userId: string): Query<StoredTeam> {
  return getTeams(firestore).where('memberIds', 'array-contains', userId);
}

export function getTasks(firestore: Firestore): CollectionReference<StoredTask> {
  return firestore.collection('teamTasks') as CollectionReference<StoredTask>;
}

/** In descending order of `endMs`. `teamIds` must not be empty. */
export function queryTeamTasks(firestore: Firestore, teamIds: string[]): Query<StoredTask> {
  return getTasks(firestore).where('teamId', 'in', teamIds).orderBy('endMs', 'desc');
}

export function getCheckIns(firestore: Firestore): CollectionReference<StoredCheckIn> {
  return firestore.collection('teamCheckIns') as CollectionReference<StoredCheckIn>;
}

export function getCheckInReference(
  firestore: Firestore,
  teamId: string,
  userId: string,
): DocumentReference<StoredCheckIn> {
  return getCheckIns(firestore).doc(`${teamId}:${userId}`);
}
