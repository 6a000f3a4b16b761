import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { openMemoryDatabase } from '@/dev/database/openMemoryDatabase';
import { getUserReference } from '@/functions/userDocuments';
import type { SyncOptions } from '@/lib/sync/syncAccount';

import type { TestServer, TestUser } from './createInProcessServer';

/** Returns the options of `syncAccount` for a new device of `user`, whose clock is `clockSkewMs` ahead. */
export async function createTestDevice(
  server: TestServer,
  user: TestUser,
  clockSkewMs = 0,
): Promise<SyncOptions> {
  const ownerId = user.userId;
  const userReference = getUserReference(server.context.firestore, ownerId);
  return {
    database: await openMemoryDatabase(ownerId),
    deviceId: randomUUID(),
    transport: {
      async uploadChanges(deviceId, changes) {
        const sentAt = new Date(server.clock.nowMs + clockSkewMs).toISOString();
        return (await user.call('uploadChanges', { ownerId, deviceId, sentAt, changes })).results;
      },
      downloadChanges: (cursor) => user.call('downloadChanges', { ownerId, cursor }),
      async uploadProfile(fields) {
        const entries = Object.entries(fields).map(([field, value]) => [field, value ?? FieldValue.delete()]);
        await userReference.set(Object.fromEntries(entries), { merge: true });
      },
    },
  };
}
