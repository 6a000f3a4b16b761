import type { Participant, Room } from '@/core/arena/room';
import { PRESENCE_TIMEOUT_MS } from '@/core/arena/timing';
import { assignRanks } from '@/core/competition/assignRanks';
import type { PublicPlayer } from '@/core/competition/publicPlayer';

import { readPublicPlayers } from '../competition/readPublicPlayers';
import type { ServerContext } from '../context';
import { finishRoom } from './finishRoom';
import {
  getMatchTimeMs,
  getRoomState,
  getStatuses,
  type StoredRoom,
  type StoredStatus,
} from './roomDocuments';

/** Both maps are keyed by user id. */
export interface RoomSnapshot {
  room: StoredRoom;
  statuses: Map<string, StoredStatus>;
  players: Map<string, PublicPlayer>;
}

/** Finishes the room when its ranks can no longer change. */
async function readStandings(
  { firestore, getNowMs }: ServerContext,
  room: StoredRoom,
): Promise<Omit<RoomSnapshot, 'players'>> {
  const nowMs = getNowMs();
  if (getRoomState(room, nowMs) !== 'finished') {
    const { docs } = await getStatuses(firestore, room.code).get();
    const hasTimerEnded = (getMatchTimeMs(room, nowMs) ?? 0) >= room.durationSec * 1000;
    if (!hasTimerEnded || docs.some((status) => !status.data().progress.isFinal)) {
      return { room, statuses: new Map(docs.map((status) => [status.id, status.data()])) };
    }
  }
  const results = room.results ?? (await finishRoom(firestore, room.code));
  return { room: { ...room, results }, statuses: new Map() };
}

/** Reads only the profiles that `knownPlayers` lacks. */
export async function readRoomSnapshot(
  context: ServerContext,
  room: StoredRoom,
  knownPlayers: RoomSnapshot['players'] = new Map(),
): Promise<RoomSnapshot> {
  const unknownIds = room.playerIds.filter((userId) => !knownPlayers.has(userId));
  const [standings, players] = await Promise.all([
    readStandings(context, room),
    readPublicPlayers(context.firestore, unknownIds),
  ]);
  return { ...standings, players: new Map([...knownPlayers, ...players]) };
}

function getParticipants({ room, statuses, players }: RoomSnapshot, nowMs: number): Participant[] {
  const standings =
    room.results ??
    assignRanks(
      room.playerIds.map((userId) => ({ userId, total: statuses.get(userId)?.progress.total ?? 0 })),
      ({ total }) => total,
    );
  return standings.map(({ userId, total, rank }) => {
    const status = statuses.get(userId ?? '');
    return {
      player: players.get(userId ?? '') ?? null,
      total,
      rank,
      isConnected: status !== undefined && nowMs - status.seenAtMs < PRESENCE_TIMEOUT_MS,
      isFramed: status?.isFramed ?? false,
      isFinal: status?.progress.isFinal ?? room.results !== null,
    };
  });
}

export function toRoomView(snapshot: RoomSnapshot, nowMs: number): Room {
  const { room } = snapshot;
  const state = getRoomState(room, nowMs);
  return {
    ...room,
    // A snapshot that was read before counting closed may lack a final count.
    state: state === 'finished' && !room.results ? 'running' : state,
    hostId: room.playerIds[0],
    matchTimeMs: getMatchTimeMs(room, nowMs),
    participants: getParticipants(snapshot, nowMs),
    hasRematch: room.rematchCode !== null,
  };
}
