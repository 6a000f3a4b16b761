import { afterAll, beforeAll, expect } from 'vitest';

import type { ServerDependencies } from '@/functions/dependencies';

import { createInProcessServer, type TestServer } from './createInProcessServer';
import { findMissingIndexes } from './findMissingIndexes';
import { findUserTraces } from './findUserTraces';
import { purgeAccounts } from './purgeAccounts';

const TEARDOWN_TIMEOUT_MS = 240_000;

/**
 * Call at the top level of a test file or `describe` block. Each server has an emulator project of
 * its own. After the last test it deletes every user and scans the whole database, and it fails if a
 * trace of one remains or if a query needed an index that firestore.indexes.json lacks.
 */
export function createTestServer(overrides: Partial<ServerDependencies> = {}): TestServer {
  const { projectId, users, clearDatabase, close, ...server } = createInProcessServer(overrides);

  beforeAll(clearDatabase);

  afterAll(async () => {
    await purgeAccounts(server.context, users);
    const userTraces = await findUserTraces(server.context.firestore, users);
    await close();
    expect(userTraces, 'documents that CLEANUP_STEPS left after account deletion').toEqual([]);
    expect(await findMissingIndexes(projectId), 'indexes missing from firestore.indexes.json').toEqual([]);
  }, TEARDOWN_TIMEOUT_MS);

  return server;
}
