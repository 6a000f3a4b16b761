import { z } from 'zod';

import { recordIdSchema } from './recordId';

export const unlockedAchievementSchema = z.object({
  /** The achievement's code. */
  id: recordIdSchema,
  unlockedAt: z.iso.datetime(),
});

export type UnlockedAchievement = z.infer<typeof unlockedAchievementSchema>;
