import { readDocument } from '../competition/readDocument';
import { runUserTransaction } from '../competition/runUserTransaction';
import type { Handler } from '../context';
import { deleteTeamRecords } from './disbandTeam';
import { getTeams } from './teamDocuments';
import { writeTeam } from './teamTransaction';

/** Idempotent. An owner's team passes to its longest-standing member, and an empty team is disbanded. */
export const leaveTeam: Handler<'leaveTeam'> = async (context, { teamId }) => {
  const { firestore, userId } = context;
  const reference = getTeams(firestore).doc(teamId);

  const isDisbanded = await runUserTransaction(context, async (teamContext) => {
    const team = await readDocument(teamContext, reference);
    if (!team?.memberIds.includes(userId)) return false;
    const memberIds = team.memberIds.filter((memberId) => memberId !== userId);
    if (memberIds.length === 0) {
      teamContext.transaction.delete(reference);
      return true;
    }
    writeTeam(teamContext, {
      ...team,
      memberIds,
      ownerId: team.ownerId === userId ? memberIds[0] : team.ownerId,
    });
    return false;
  });
  if (isDisbanded) await deleteTeamRecords(firestore, teamId);
  return {};
};
