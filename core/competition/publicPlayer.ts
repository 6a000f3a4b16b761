import { z } from 'zod';

import { avatarSchema } from '@/core/schemas/profile';

/** All that one user learns of another's profile. */
export const publicPlayerSchema = z.object({
  userId: z.string(),
  nickname: z.string(),
  avatar: avatarSchema,
  level: z.int(),
});

export type PublicPlayer = z.infer<typeof publicPlayerSchema>;
