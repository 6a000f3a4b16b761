import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import type { SessionRecord } from '@/core/schemas/session';
import { storeSampleSessions } from '@/dev/seed/storeSampleSessions';

import type { TestServer, TestUser } from './createInProcessServer';

export function uploadSessions(
  server: TestServer,
  { userId }: TestUser,
  ...overrides: Partial<SessionRecord>[]
): Promise<SessionRecord[]> {
  return storeSampleSessions({ ...server.context, userId }, overrides);
}

export async function deleteSessions(
  server: TestServer,
  user: TestUser,
  ...sessions: SessionRecord[]
): Promise<void> {
  const { results } = await user.call('uploadChanges', {
    ownerId: user.userId,
    deviceId: randomUUID(),
    sentAt: new Date(server.clock.nowMs).toISOString(),
    changes: sessions.map(({ id }) => ({ type: 'session', id, revision: 1, data: null })),
  });
  assert.deepEqual(
    results,
    sessions.map(() => ({ status: 'applied' })),
  );
}

export async function createFriendship(sender: TestUser, recipient: TestUser): Promise<void> {
  const { code } = await recipient.call('getFriends', {});
  await sender.call('requestFriend', { code });
  await recipient.call('updateFriend', { userId: sender.userId, action: 'accept' });
}
