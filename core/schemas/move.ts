import { z } from 'zod';

import { contentIdSchema } from '@/core/content/contentId';
import { createLocalizedTextSchema } from '@/core/content/localizedText';
import { EXERCISE_NAMES } from '@/core/fitness/exercises';

export const FITNESS_CATEGORIES = ['hiit', 'core', 'fat-burn', 'stretch'] as const;
/** A move's id is part of a key in a session's `statistics`, which is at most 40 characters long. */
const MAX_MOVE_ID_LENGTH = 32;

export const fitnessCategorySchema = z.enum(FITNESS_CATEGORIES);
export const moveIdSchema = contentIdSchema.max(MAX_MOVE_ID_LENGTH);

export const moveSchema = z.object({
  id: moveIdSchema,
  name: createLocalizedTextSchema(32),
  instructions: createLocalizedTextSchema(400),
  /** Null for Rest, which the builder offers in every category. */
  category: fitnessCategorySchema.nullable(),
  /** Selects the demonstration, the starting position and the detector. */
  exercise: z.enum(EXERCISE_NAMES),
  met: z.number().min(1).max(15),
  premium: z.boolean(),
});

export type FitnessCategory = z.infer<typeof fitnessCategorySchema>;
export type Move = z.infer<typeof moveSchema>;
