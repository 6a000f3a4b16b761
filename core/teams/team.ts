import { z } from 'zod';

import { publicPlayerSchema } from '@/core/competition/publicPlayer';
import type { ShortCodeFormat } from '@/core/competition/shortCode';
import { createNameField, type Translate } from '@/core/input/fieldSchemas';

import { teamTaskSchema } from './teamTask';

export const TEAM_NAME_LENGTH_RANGE = { minimum: 2, maximum: 16 } as const;
export const MAX_TEAM_MEMBER_COUNT = 30;
/** At most 30, the limit of the Firestore `in` filters that take a user's team ids. */
export const MAX_TEAMS_PER_USER = 10;
export const MAX_SEARCH_TEXT_LENGTH = 64;
export const TEAM_CODE_FORMAT: ShortCodeFormat = { length: 8, linkPath: 'teams/join' };

export interface TeamSettings {
  name: string;
  /** A listed team appears in the directory, and anyone can join it without its code. */
  isListed: boolean;
}

export function createTeamSettingsSchema(translate: Translate): z.ZodType<TeamSettings, TeamSettings> {
  return z.object({ name: createNameField(TEAM_NAME_LENGTH_RANGE, translate), isListed: z.boolean() });
}

/** All that an outsider learns of a team. */
export const teamSummarySchema = z.object({ id: z.string(), name: z.string(), memberCount: z.int() });

const teamMemberSchema = publicPlayerSchema.extend({
  /** Consecutive days of check-ins, including the member's current local day; 0 before that check-in. */
  streakDays: z.int(),
});

export const teamDetailsSchema = z.object({
  id: z.string(),
  name: z.string(),
  isListed: z.boolean(),
  code: z.string(),
  ownerId: z.string(),
  /** In order of joining. */
  members: z.array(teamMemberSchema),
  /** In descending order of `endMs`. */
  tasks: z.array(teamTaskSchema),
});

export type TeamSummary = z.infer<typeof teamSummarySchema>;
export type TeamMember = z.infer<typeof teamMemberSchema>;
export type TeamDetails = z.infer<typeof teamDetailsSchema>;
