import { z } from 'zod';

import { DEFAULT_MAX_INPUT_BYTES, type EndpointDefinition } from '@/core/api/endpointDefinition';
import { type EndpointName, ENDPOINTS } from '@/core/api/endpoints';
import { ApiError } from '@/core/api/errors';
import { omitUndefinedFields } from '@/core/api/omitUndefinedFields';

import { isDeletionPending } from './account/deletionMarkers';
import type { ServerContext } from './context';
import { HANDLERS } from './handlers';

const MAX_ERROR_MESSAGE_LENGTH = 500;

export interface Call {
  input: unknown;
  /** From the verified ID token; undefined when the caller is signed out. */
  userId: string | undefined;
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
  { input, userId, callerAddress }: Call,
): Promise<unknown> {
  const endpoint: EndpointDefinition = ENDPOINTS[name];
  if (!endpoint.isPublic) {
    if (!userId) throw new ApiError('unauthenticated', `${name} requires a Firebase ID token.`);
    // An ID token stays valid for up to an hour after its account is deleted.
    if (await isDeletionPending(context.firestore, userId)) {
      throw new ApiError('account-deleted', 'The account of this ID token is deleted.');
    }
  }
  const handler = HANDLERS[name] as UntypedHandler;
  const output = await handler({ ...context, userId, callerAddress }, parseInput(endpoint, input));
  return omitUndefinedFields(endpoint.output.parse(output));
}
