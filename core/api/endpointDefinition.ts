import { z } from 'zod';

export const DEFAULT_MAX_INPUT_BYTES = 4096;

export interface EndpointDefinition {
  input: z.ZodType;
  /** The server parses each reply with this schema, so a field that it omits never reaches a client. */
  output: z.ZodType;
  /** Limit on the input's UTF-8 JSON encoding; `DEFAULT_MAX_INPUT_BYTES` when absent. */
  maxInputBytes?: number;
  /** Accepts calls without an ID token. */
  isPublic?: true;
}

export type EndpointTable = Record<string, EndpointDefinition>;

export const emptySchema = z.object({});

/** An id that is safe as one segment of a Firestore path, which reserves the form `__name__`. */
export const documentIdSchema = z.string().regex(/^(?!__)[\w-]{1,128}$/);
