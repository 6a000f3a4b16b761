import { ApiError } from '@/core/api/errors';
import type { RoomOptions } from '@/core/arena/room';

import { reserveUserRequest, UNKNOWN_CODE_WINDOW } from '../competition/reserveUserRequest';
import type { UserContext } from '../context';
import { readFriendList } from '../friends/friendLists';
import { readTeamIds } from '../teams/readTeamIds';
import { createMissingRoomError, readRoom, type StoredRoom } from './roomDocuments';

export async function requireTeamAccess(context: UserContext, { teamId }: RoomOptions): Promise<void> {
  if (teamId === null || (await readTeamIds(context.firestore, context.userId)).includes(teamId)) return;
  throw new ApiError('team-room', "The caller is not a member of the room's team.");
}

/** Reads a room that the caller has joined or would be admitted to. Unknown codes are rate-limited. */
export async function readVisibleRoom(context: UserContext, code: string): Promise<StoredRoom> {
  const room = await readRoom(context, code);
  if (room?.playerIds.includes(context.userId)) return room;

  const releaseRequest = await reserveUserRequest(context, 'arenaCode', UNKNOWN_CODE_WINDOW);
  // A block by the host is indistinguishable from an unknown code.
  if (!room || (await readFriendList(context, room.playerIds[0])).blocked.includes(context.userId)) {
    throw createMissingRoomError(code);
  }
  await releaseRequest();
  await requireTeamAccess(context, room);
  return room;
}
