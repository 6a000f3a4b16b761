import { assignRanks } from '@/core/competition/assignRanks';

import type { Participant, Room } from './room';
import { REMATCH_WINDOW_MS } from './timing';

export function findParticipant({ participants }: Room, userId: string): Participant | undefined {
  return participants.find(({ player }) => player?.userId === userId);
}

/** Whether `userId` can wait in the lobby, or still add to their total. */
export function canPlayInRoom(room: Room, userId: string): boolean {
  if (room.matchTimeMs === null) return room.state === 'waiting';
  return room.matchTimeMs < room.durationSec * 1000 && findParticipant(room, userId)?.isFinal === false;
}

/** Whether the room's devices still poll it, and so can learn of a rematch. */
export function isRematchOffered({ matchTimeMs }: Room): boolean {
  return (matchTimeMs ?? 0) <= REMATCH_WINDOW_MS;
}

/**
 * Returns `rowCount` rows of the live ranking: the leader, those just ahead of `userId`, and `userId`.
 * `ownTotal` is the device's count, which is newer than the server's.
 */
export function selectLiveRows(
  room: Room,
  userId: string,
  ownTotal: number,
  rowCount: number,
): Participant[] {
  const isOwn = ({ player }: Participant): boolean => player?.userId === userId;
  const ranking = assignRanks(
    room.participants.map((row) => (isOwn(row) ? { ...row, total: ownTotal } : row)),
    ({ total }) => total,
  );
  const endIndex = Math.max(rowCount, ranking.findIndex(isOwn) + 1);
  return [...ranking.slice(0, 1), ...ranking.slice(endIndex - rowCount + 1, endIndex)];
}
