import { createHash } from 'node:crypto';

import { runUserTransaction } from '../competition/runUserTransaction';
import type { Handler } from '../context';
import { generateTeamCode } from './teamCodes';
import { getTeams } from './teamDocuments';
import { reserveMembership, writeTeam } from './teamTransaction';

const TEAM_ID_LENGTH = 24;

export const createTeam: Handler<'createTeam'> = async (context, { requestId, settings }) => {
  const { firestore, userId, getNowMs } = context;
  // Hashing keeps a caller from choosing the id of a disbanded team.
  const teamId = createHash('sha256').update(`${userId}/${requestId}`).digest('hex').slice(0, TEAM_ID_LENGTH);

  await runUserTransaction(context, async (teamContext) => {
    if ((await teamContext.transaction.get(getTeams(firestore).doc(teamId))).exists) return;
    const code = await generateTeamCode(teamContext);
    await reserveMembership(teamContext);
    writeTeam(teamContext, {
      ...settings,
      id: teamId,
      code,
      ownerId: userId,
      memberIds: [userId],
      removedIds: [],
      createdAtMs: getNowMs(),
    });
  });
  return { teamId };
};
