import { ApiError } from '@/core/api/errors';
import { MAX_TEAM_MEMBER_COUNT } from '@/core/teams/team';

import { readDocument } from '../competition/readDocument';
import type { Handler } from '../context';
import { readTeamByCode } from './teamCodes';
import { getTeams } from './teamDocuments';
import { requireJoinEligibility, runTeamTransaction, writeTeam } from './teamTransaction';

export const joinTeam: Handler<'joinTeam'> = async (context, input) => {
  const { firestore, userId } = context;
  const hasCode = 'code' in input;
  const teamId = hasCode ? (await readTeamByCode(context, input.code)).id : input.teamId;

  await runTeamTransaction(context, async (teamContext) => {
    const team = await readDocument(teamContext, getTeams(firestore).doc(teamId));
    if (team?.memberIds.includes(userId)) return;
    if (!team || !(hasCode ? team.code === input.code : team.isListed)) {
      throw new ApiError('not-found', `Team ${teamId} does not exist, is unlisted or has another code.`);
    }
    if (!hasCode && team.removedIds.includes(userId)) {
      throw new ApiError('removed-from-team', `The caller needs the code to rejoin team ${teamId}.`);
    }
    if (team.memberCount >= MAX_TEAM_MEMBER_COUNT) {
      throw new ApiError('team-full', `Team ${teamId} has ${team.memberCount} members.`);
    }
    await requireJoinEligibility(teamContext);
    writeTeam(teamContext, {
      ...team,
      memberIds: [...team.memberIds, userId],
      removedIds: team.removedIds.filter((removedId) => removedId !== userId),
    });
  });
  return { teamId };
};
