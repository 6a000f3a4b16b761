import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase-admin/app';
import { afterAll, beforeAll, expect } from 'vitest';

import type { EndpointInput, EndpointName, EndpointOutput } from '@/core/api/endpoints';
import { omitUndefinedFields } from '@/core/api/omitUndefinedFields';
import type { UserDocument } from '@/core/schemas/profile';
import { createEmulatorApp } from '@/dev/createEmulatorApp';
import { createDevDependencies } from '@/dev/functions/devDependencies';
import { createServerContext, type ServerContext } from '@/functions/context';
import type { ServerDependencies } from '@/functions/dependencies';
import { handleCall } from '@/functions/handleCall';
import { getUserReference } from '@/functions/userDocuments';

import { createTestProfile } from './createTestProfile';
import { findMissingIndexes } from './findMissingIndexes';
import { findUserTraces } from './findUserTraces';
import { getEmulatorProjectUrl } from './getEmulatorProjectUrl';
import { purgeAccounts } from './purgeAccounts';

const TEARDOWN_TIMEOUT_MS = 240_000;

export interface TestUser {
  userId: string;
  email: string;
  nickname: string;
  call<Name extends EndpointName>(name: Name, input: EndpointInput<Name>): Promise<EndpointOutput<Name>>;
}

export interface TestServer {
  context: ServerContext;
  /** The time that handlers read. It stands still until a test assigns to `nowMs`. */
  clock: { nowMs: number };
  /** Runs the shared checks and the handler in this process, so concurrent calls really race. */
  call<Name extends EndpointName>(
    name: Name,
    input: EndpointInput<Name>,
    caller?: { userId?: string; callerAddress?: string },
  ): Promise<EndpointOutput<Name>>;
  /** Creates an Auth user and a profile with a unique nickname. */
  createUser(profile?: Partial<UserDocument>): Promise<TestUser>;
}

/**
 * Call at the top level of a test file or `describe` block. Each server has an emulator project of
 * its own. After the last test it deletes every user and scans the whole database, and it fails if a
 * trace of one remains or if a query needed an index that firestore.indexes.json lacks.
 */
export function createTestServer(overrides: Partial<ServerDependencies> = {}): TestServer {
  const projectId = `demo-test-${randomUUID().slice(0, 13)}`;
  const app = createEmulatorApp(projectId);
  const clock = { nowMs: Date.now() };
  const context = {
    ...createServerContext(app, { ...createDevDependencies(), ...overrides }),
    getNowMs: () => clock.nowMs,
  };

  const users: TestUser[] = [];

  // An emulator that `npm run dev` started copies its saved data into every new project.
  beforeAll(async () => {
    const url = `${getEmulatorProjectUrl(projectId)}/databases/(default)/documents`;
    expect((await fetch(url, { method: 'DELETE' })).status).toBe(200);
  });

  afterAll(async () => {
    await purgeAccounts(context, users);
    const userTraces = await findUserTraces(context.firestore, users);
    await deleteApp(app);
    expect(userTraces, 'documents that CLEANUP_STEPS left after account deletion').toEqual([]);
    expect(await findMissingIndexes(projectId), 'indexes missing from firestore.indexes.json').toEqual([]);
  }, TEARDOWN_TIMEOUT_MS);

  const call: TestServer['call'] = async (name, input, { userId, callerAddress = randomUUID() } = {}) => {
    const output = await handleCall(context, name, {
      input: omitUndefinedFields(input),
      userId,
      callerAddress,
    });
    return output as EndpointOutput<typeof name>;
  };

  async function createUser(profile: Partial<UserDocument> = {}): Promise<TestUser> {
    const email = `${randomUUID()}@example.com`;
    const { nickname = `Player ${email.slice(0, 8)}` } = profile;
    const { uid: userId } = await context.auth.createUser({ email, emailVerified: true });
    await getUserReference(context.firestore, userId).set(createTestProfile({ ...profile, nickname }));
    const user: TestUser = { userId, email, nickname, call: (name, input) => call(name, input, { userId }) };
    users.push(user);
    return user;
  }

  return { context, clock, call, createUser };
}
