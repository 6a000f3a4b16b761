import type { App } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import type { EndpointName, EndpointOutput, Endpoints, ParsedEndpointInput } from '@/core/api/endpoints';

import type { ServerDependencies } from './dependencies';

export interface ServerContext extends ServerDependencies {
  firestore: Firestore;
  auth: Auth;
  /** Milliseconds since the Unix epoch. Handlers read no other clock. */
  getNowMs(): number;
}

interface PublicContext extends ServerContext {
  /** The caller's IP address. */
  callerAddress: string;
}

export interface UserContext extends ServerContext {
  /** Taken from the verified ID token of an account that is not deleted. */
  userId: string;
}

export type Handler<Name extends EndpointName> = (
  context: Endpoints[Name] extends { isPublic: true } ? PublicContext : UserContext,
  input: ParsedEndpointInput<Name>,
) => Promise<EndpointOutput<Name>>;

/** Call once per `app`: Firestore accepts its settings only before first use. */
export function createServerContext(app: App, dependencies: ServerDependencies): ServerContext {
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  return { ...dependencies, firestore, auth: getAuth(app), getNowMs: Date.now };
}
