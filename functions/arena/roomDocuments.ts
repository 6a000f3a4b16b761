import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';

import { ApiError } from '@/core/api/errors';
import type { Progress } from '@/core/arena/progress';
import type { Room, RoomOptions } from '@/core/arena/room';
import { isCountingClosed } from '@/core/arena/timing';

import { type DocumentReader, readDocument } from '../competition/readDocument';

export interface StoredResult {
  /** Null once the account is deleted. */
  userId: string | null;
  total: number;
  rank: number;
}

export interface StoredRoom extends RoomOptions {
  /** Also the document's id. */
  code: string;
  /** Of the `createArenaRoom` call. */
  requestId?: string;
  seed: number;
  /** In order of joining; the first is the host. */
  playerIds: string[];
  /** The list that offers the room while it can be joined: `PUBLIC_LIST_ID` or a team's id. */
  listId: string | null;
  createdAtMs: number;
  /** When the lobby expires, or when the match's timer ends. */
  closesAtMs: number;
  /** The end of the countdown. */
  startAtMs: number | null;
  /** Set once, by `finishRoom`. */
  results: StoredResult[] | null;
  rematchCode: string | null;
  /** Read by Firestore's TTL policy. */
  deleteAt: Date;
}

/** One per player until the room is finished; the document's id is the user id. */
export interface StoredStatus {
  progress: Progress;
  isFramed: boolean;
  seenAtMs: number;
  deleteAt: Date;
}

export const PUBLIC_LIST_ID = '*';

export function getRooms(firestore: Firestore): CollectionReference<StoredRoom> {
  return firestore.collection('arenaRooms') as CollectionReference<StoredRoom>;
}

export function getStatuses(firestore: Firestore, code: string): CollectionReference<StoredStatus> {
  return getRooms(firestore).doc(code).collection('arenaPlayers') as CollectionReference<StoredStatus>;
}

/** Narrows `query` to the rooms that have not closed, latest closing time first. */
export function queryOpenRooms(query: Query<StoredRoom>, nowMs: number): Query<StoredRoom> {
  return query.where('closesAtMs', '>', nowMs).orderBy('closesAtMs', 'desc');
}

export function readRoom(reader: DocumentReader, code: string): Promise<StoredRoom | undefined> {
  return readDocument(reader, getRooms(reader.firestore).doc(code));
}

export function createMissingRoomError(code: string): ApiError {
  return new ApiError('not-found', `The caller has no access to a room with code ${code}.`);
}

/** To a user who is not one of its players, a room is indistinguishable from an unknown code. */
export async function readOwnRoom(
  reader: DocumentReader & { userId: string },
  code: string,
): Promise<StoredRoom> {
  const room = await readRoom(reader, code);
  if (!room?.playerIds.includes(reader.userId)) throw createMissingRoomError(code);
  return room;
}

export function getMatchTimeMs({ startAtMs }: StoredRoom, nowMs: number): number | null {
  return startAtMs === null ? null : nowMs - startAtMs;
}

/** Follows from the clock alone, so a room finishes or expires without any player or job. */
export function getRoomState(room: StoredRoom, nowMs: number): Room['state'] {
  const matchTimeMs = getMatchTimeMs(room, nowMs);
  if (matchTimeMs === null) return nowMs < room.closesAtMs ? 'waiting' : 'expired';
  return room.results || isCountingClosed(room.durationSec, matchTimeMs) ? 'finished' : 'running';
}
