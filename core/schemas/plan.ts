import { z } from 'zod';

import { contentIdSchema } from '@/core/content/contentId';
import { createLocalizedTextSchema } from '@/core/content/localizedText';

import { fitnessCategorySchema, moveIdSchema } from './move';

export const MAX_PLAN_DAY_COUNT = 91;

export const planSchema = z
  .object({
    id: contentIdSchema,
    name: createLocalizedTextSchema(40),
    description: createLocalizedTextSchema(240),
    category: fitnessCategorySchema,
    level: z.enum(['beginner', 'intermediate', 'advanced']),
    /** The move whose picture represents the plan. */
    coverMoveId: moveIdSchema,
    premium: z.boolean(),
    days: z.int().min(1).max(MAX_PLAN_DAY_COUNT),
    /** One entry per day, where null is a rest day. A list shorter than `days` repeats. */
    routineIds: z.array(contentIdSchema.nullable()).min(1),
  })
  .refine(({ days, routineIds }) => routineIds.length <= days, {
    path: ['routineIds'],
    message: 'Expected at most one entry per day',
  })
  .refine(({ routineIds }) => routineIds.some((id) => id !== null), {
    path: ['routineIds'],
    message: 'Expected at least one routine',
  });

export type Plan = z.infer<typeof planSchema>;
