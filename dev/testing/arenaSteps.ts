import type { EndpointOutput } from '@/core/api/endpoints';
import type { Progress } from '@/core/arena/progress';
import { ARENA_RULES_VERSION, type RoomOptions } from '@/core/arena/room';
import { MATCH_COUNTDOWN_MS } from '@/core/arena/timing';

import type { TestServer, TestUser } from './createInProcessServer';
import { grantMembership } from './grantMembership';

export const TEST_ROOM_OPTIONS: RoomOptions = {
  activity: 'rope',
  durationSec: 60,
  maxPlayers: 20,
  visibility: 'private',
  teamId: null,
  rulesVersion: ARENA_RULES_VERSION,
};

interface TestRoom {
  code: string;
  host: TestUser;
  guests: TestUser[];
}

export function joinRoom(user: TestUser, code: string): Promise<EndpointOutput<'joinArenaRoom'>> {
  return user.call('joinArenaRoom', { code, rulesVersion: ARENA_RULES_VERSION });
}

export function reportStatus(
  user: TestUser,
  code: string,
  progress?: Progress,
): Promise<EndpointOutput<'reportArenaStatus'>> {
  return user.call('reportArenaStatus', { code, isFramed: true, progress });
}

/** Creates a room whose host is a member and whose guests are not. */
export async function createLobby(
  server: TestServer,
  guestCount = 1,
  options: Partial<RoomOptions> = {},
): Promise<TestRoom> {
  const [host, ...guests] = await Promise.all(
    Array.from({ length: guestCount + 1 }, () => server.createUser()),
  );
  await grantMembership(server.context.firestore, host.userId);
  const { code } = await host.call('createArenaRoom', { ...TEST_ROOM_OPTIONS, ...options });
  for (const guest of guests) await joinRoom(guest, code);
  return { code, host, guests };
}

/** Leaves the server's clock at the end of the countdown. */
export async function startMatch(...parameters: Parameters<typeof createLobby>): Promise<TestRoom> {
  const [server] = parameters;
  const room = await createLobby(...parameters);
  await room.host.call('startArenaMatch', { code: room.code });
  server.clock.nowMs += MATCH_COUNTDOWN_MS;
  return room;
}
