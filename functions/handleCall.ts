import { z } from 'zod';

import { DEFAULT_MAX_INPUT_BYTES, type EndpointDefinition } from '@/core/api/endpointDefinition';
import { type EndpointName, ENDPOINTS } from '@/core/api/endpoints';
import { ApiError } from '@/core/api/errors';
import { omitUndefinedFields } from '@/core/api/omitUndefinedFields';

import { requireUnrevokedToken } from './account/accountMarkers';
import type { ServerContext } from './context';
import { HANDLERS } from './handlers';

const MAX_ERROR_MESSAGE_LENGTH = 500;

export interface Call {
  input: unknown;
  /** From the verified ID token; undefined when the caller is signed out. */
  userId: string | undefined;
  /** The token's `auth_time`: the time of its sign-in, which a refresh keeps. */
  authTimeSec?: number;
  callerAddress: string;
}

type UntypedHandler = (context: ServerContext & Omit<Call, 'input'>, input: unknown) => Promise<unknown>;

function parseInput(endpoint: EndpointDefinition, input: unknown): unknown {
  const { maxInputBytes = DEFAULT_MAX_INPUT_BYTES } = endpoint;
  const inputBytes = Buffer.byteLength(JSON.stringify(input ?? null));
  if (inputBytes > maxInputBytes) {
    throw new ApiError(
      'input-too-large',
      `The input has ${inputBytes} bytes; the limit is ${maxInputBytes}.`,
    );
  }
  const result = endpoint.input.safeParse(input);
  if (!result.success) {
    throw new ApiError('invalid-input', z.prettifyError(result.error).slice(0, MAX_ERROR_MESSAGE_LENGTH));
  }
  return result.data;
}

/** Runs the checks that all endpoints share, then the handler of `name`. */
export async function handleCall(
  context: ServerContext,
  name: EndpointName,
  { input, userId, authTimeSec = 0, callerAddress }: Call,
): Promise<unknown> {
  const endpoint: EndpointDefinition = ENDPOINTS[name];
  if (!endpoint.isPublic) {
    if (!userId) throw new ApiError('unauthenticated', `${name} requires a Firebase ID token.`);
    await requireUnrevokedToken(context, userId, authTimeSec);
  }
  const handler = HANDLERS[name] as UntypedHandler;
  const output = await handler({ ...context, userId, callerAddress }, parseInput(endpoint, input));
  return omitUndefinedFields(endpoint.output.parse(output));
}
