import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase-admin/app';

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
import { getEmulatorProjectUrl } from './getEmulatorProjectUrl';
import { retryAbortedReads } from './retryAbortedReads';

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

interface InProcessServer extends TestServer {
  projectId: string;
  users: TestUser[];
  /** Call it before use: an emulator that `npm run dev` started copies its saved data into every new project. */
  clearDatabase(): Promise<void>;
  close(): Promise<void>;
}

/** Runs the handlers in this process, on an emulator project of their own. */
export function createInProcessServer(overrides: Partial<ServerDependencies> = {}): InProcessServer {
  const projectId = `demo-test-${randomUUID().slice(0, 13)}`;
  const app = createEmulatorApp(projectId);
  const clock = { nowMs: Date.now() };
  const context = {
    ...createServerContext(app, { ...createDevDependencies(), ...overrides }),
    getNowMs: () => clock.nowMs,
  };
  retryAbortedReads(context.firestore);

  const users: TestUser[] = [];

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

  async function clearDatabase(): Promise<void> {
    const url = `${getEmulatorProjectUrl(projectId)}/databases/(default)/documents`;
    const { ok, status } = await fetch(url, { method: 'DELETE' });
    if (!ok) throw new Error(`DELETE ${url} returned status ${status}`);
  }

  return { context, clock, call, createUser, projectId, users, clearDatabase, close: () => deleteApp(app) };
}
