import { z } from 'zod';

import { weightKgSchema } from './profile';

export const weightEntrySchema = z.object({
  id: z.uuid(),
  date: z.iso.date(),
  weightKg: weightKgSchema,
  createdAt: z.iso.datetime(),
});

export type WeightEntry = z.infer<typeof weightEntrySchema>;
