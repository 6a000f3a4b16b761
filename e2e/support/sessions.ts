import type { SessionRecord } from '@/core/schemas/session';
import { createEmulatorApp } from '@/dev/createEmulatorApp';
import { DEV_PROJECT_ID } from '@/dev/firebaseSettings';
import { createDevDependencies } from '@/dev/functions/devDependencies';
import { getAdminFirestore } from '@/dev/getAdminFirestore';
import { storeSampleSessions } from '@/dev/seed/storeSampleSessions';
import { createServerContext, type ServerContext } from '@/functions/context';
import { getRecordCollection } from '@/functions/sync/syncDocuments';

import type { TestAccount } from './accounts';

let serverContext: ServerContext | undefined;

/** Gives `account` sessions on the server, as if another of its devices had just synced them. */
export function addSyncedSessions(
  account: TestAccount,
  ...overrides: Partial<SessionRecord>[]
): Promise<SessionRecord[]> {
  serverContext ??= createServerContext(createEmulatorApp(DEV_PROJECT_ID), createDevDependencies());
  return storeSampleSessions({ ...serverContext, userId: account.uid }, overrides);
}

export async function countServerSessions({ uid }: TestAccount): Promise<number> {
  return (await getRecordCollection(getAdminFirestore(), uid, 'session').get()).size;
}
