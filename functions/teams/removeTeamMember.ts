import { ApiError } from '@/core/api/errors';

import type { Handler } from '../context';
import { generateTeamCode } from './teamCodes';
import { runOwnerTransaction, writeTeam } from './teamTransaction';

const MAX_REMOVED_ID_COUNT = 200;

/** Also replaces the team's code, which the removed member knows. */
export const removeTeamMember: Handler<'removeTeamMember'> = async (context, { teamId, memberId }) => {
  await runOwnerTransaction(context, teamId, async (teamContext, team) => {
    if (memberId === team.ownerId) throw new ApiError('invalid-input', 'memberId must not be the owner.');
    if (!team.memberIds.includes(memberId)) return;
    writeTeam(teamContext, {
      ...team,
      code: await generateTeamCode(teamContext),
      memberIds: team.memberIds.filter((userId) => userId !== memberId),
      removedIds: [...team.removedIds, memberId].slice(-MAX_REMOVED_ID_COUNT),
    });
  });
  return {};
};
