import { createHash } from 'node:crypto';

import { readDocument } from '../competition/readDocument';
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
    const previous = await readDocument(teamContext, getTeams(firestore).doc(teamId));
    if (previous) {
      if (previous.ownerId === userId) writeTeam(teamContext, { ...previous, ...settings });
      return;
    }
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
