import { z } from 'zod';

/** Also valid as a record id, a session's `variant` and a URL segment. */
export const contentIdSchema = z
  .string()
  .regex(/^[a-z0-9][a-z0-9-]{0,63}$/, 'Expected 1 to 64 lower-case letters, digits and hyphens');
