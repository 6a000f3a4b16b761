import { ApiError } from '@/core/api/errors';

import type { Handler } from '../context';
import { runOwnerTransaction, writeTeam } from './teamTransaction';

export const transferTeam: Handler<'transferTeam'> = async (context, { teamId, memberId }) => {
  await runOwnerTransaction(context, teamId, (teamContext, team) => {
    if (!team.memberIds.includes(memberId)) {
      throw new ApiError('not-found', `User ${memberId} is not a member of team ${teamId}.`);
    }
    writeTeam(teamContext, { ...team, ownerId: memberId });
  });
  return {};
};
