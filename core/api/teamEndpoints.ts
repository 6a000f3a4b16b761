import { z } from 'zod';

import { createShortCodeSchema } from '@/core/competition/shortCode';
import { contentIdSchema } from '@/core/content/contentId';
import {
  createTeamSettingsSchema,
  MAX_SEARCH_TEXT_LENGTH,
  TEAM_CODE_FORMAT,
  teamDetailsSchema,
  teamSummarySchema,
} from '@/core/teams/team';
import { taskGoalSchema } from '@/core/teams/teamTask';

import { documentIdSchema, emptySchema, type EndpointTable } from './endpointDefinition';

const teamKeySchema = z.object({ teamId: documentIdSchema });
const memberKeySchema = teamKeySchema.extend({ memberId: documentIdSchema });
const codeInputSchema = z.object({ code: createShortCodeSchema(TEAM_CODE_FORMAT) });
const settingsSchema = createTeamSettingsSchema(
  (_key, { minimum, maximum }) => `Expected ${minimum} to ${maximum} characters`,
);
/** An idempotency key: a repeated request applies its values to what the first one created. */
const requestIdSchema = z.uuid();

export const TEAM_ENDPOINTS = {
  listMyTeams: {
    input: emptySchema,
    output: z.object({ teams: z.array(teamSummarySchema.extend({ hasCheckedIn: z.boolean() })) }),
  },
  /** Finds listed teams by any part of their name. A blank `text` returns those that have room. */
  searchTeams: {
    input: z.object({ text: z.string().max(MAX_SEARCH_TEXT_LENGTH) }),
    output: z.object({ teams: z.array(teamSummarySchema.extend({ isMember: z.boolean() })) }),
  },
  getTeamInvitation: { input: codeInputSchema, output: teamSummarySchema.extend({ isMember: z.boolean() }) },
  createTeam: {
    input: z.object({ requestId: requestIdSchema, settings: settingsSchema }),
    output: teamKeySchema,
  },
  joinTeam: { input: z.union([codeInputSchema, teamKeySchema]), output: teamKeySchema },

  // For members.
  getTeam: { input: teamKeySchema, output: teamDetailsSchema },
  leaveTeam: { input: teamKeySchema, output: emptySchema },
  /** The server derives the date from its own clock and the device's IANA `timeZone`. */
  checkInToTeam: {
    input: teamKeySchema.extend({ timeZone: z.string().min(1).max(64) }),
    output: z.object({ date: z.iso.date(), streakDays: z.int() }),
  },

  // For the owner.
  updateTeam: { input: teamKeySchema.extend({ settings: settingsSchema }), output: emptySchema },
  removeTeamMember: { input: memberKeySchema, output: emptySchema },
  transferTeam: { input: memberKeySchema, output: emptySchema },
  disbandTeam: { input: teamKeySchema, output: emptySchema },
  createTeamTask: {
    input: teamKeySchema.extend({
      requestId: requestIdSchema,
      goal: z.union([z.object({ templateId: contentIdSchema }), taskGoalSchema]),
    }),
    output: z.object({ taskId: documentIdSchema }),
  },
  deleteTeamTask: { input: teamKeySchema.extend({ taskId: documentIdSchema }), output: emptySchema },
} satisfies EndpointTable;
