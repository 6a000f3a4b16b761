import { ApiError } from '@/core/api/errors';

import type { RoomSummary } from './room';

/** Returns why a release with `rulesVersion` cannot join `room`, or null when it can. */
export function getEntryRefusal(
  room: Omit<RoomSummary, 'hostNickname'>,
  rulesVersion: number,
): ApiError | null {
  if (room.state === 'expired') return new ApiError('room-expired', `Room ${room.code} has expired.`);
  if (room.state !== 'waiting') return new ApiError('match-started', `Room ${room.code} is ${room.state}.`);
  if (room.playerCount >= room.maxPlayers) {
    return new ApiError('room-full', `Room ${room.code} has its maximum of ${room.maxPlayers} players.`);
  }
  return getRulesRefusal(room, rulesVersion);
}

export function getRulesRefusal(
  room: Pick<RoomSummary, 'rulesVersion'>,
  rulesVersion: number,
): ApiError | null {
  if (rulesVersion === room.rulesVersion) return null;
  return new ApiError(
    'rules-mismatch',
    `rulesVersion is ${rulesVersion}; the room has ${room.rulesVersion}.`,
  );
}
