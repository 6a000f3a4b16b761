import { z } from 'zod';

import { recordIdSchema } from './recordId';

export const partyProgressSchema = z.object({
  /** The stage's id. */
  id: recordIdSchema,
  stars: z.int().min(0).max(3),
});

export type PartyProgress = z.infer<typeof partyProgressSchema>;
