import { GrpcStatus } from 'firebase-admin/firestore';

import { ApiError } from '@/core/api/errors';
import { MAX_TEAM_MEMBER_COUNT } from '@/core/teams/team';

import { runUserTransaction } from '../competition/runUserTransaction';
import type { Handler, UserContext } from '../context';
import { readFriendList } from '../friends/friendLists';
import { readTeamByCode } from './teamCodes';
import { getTeams } from './teamDocuments';
import { reserveMembership } from './teamTransaction';

/**
 * Rejects with `FAILED_PRECONDITION` when the team changed after its read. With read locks instead, the
 * transactions of a class that joins at once would abort each other.
 */
async function addMember(context: UserContext, teamId: string, code: string | null): Promise<void> {
  const { firestore, userId } = context;
  const snapshot = await getTeams(firestore).doc(teamId).get();
  const team = snapshot.data();
  if (team?.memberIds.includes(userId)) return;
  const isOpen = team !== undefined && (code === null ? team.isListed : team.code === code);
  // A block by the owner is indistinguishable from an unknown team.
  if (!isOpen || (await readFriendList(context, team.ownerId)).blocked.includes(userId)) {
    throw new ApiError('not-found', `Team ${teamId} does not exist, is unlisted or has another code.`);
  }
  if (code === null && team.removedIds.includes(userId)) {
    throw new ApiError('removed-from-team', `The caller needs the code to rejoin team ${teamId}.`);
  }
  if (team.memberCount >= MAX_TEAM_MEMBER_COUNT) {
    throw new ApiError('team-full', `Team ${teamId} has ${team.memberCount} members.`);
  }

  const changes = {
    memberIds: [...team.memberIds, userId],
    memberCount: team.memberCount + 1,
    removedIds: team.removedIds.filter((removedId) => removedId !== userId),
  };
  await runUserTransaction(context, async (teamContext) => {
    await reserveMembership(teamContext);
    teamContext.transaction.update(snapshot.ref, changes, { lastUpdateTime: snapshot.updateTime });
  });
}

export const joinTeam: Handler<'joinTeam'> = async (context, input) => {
  const { id: teamId, code } =
    'code' in input ? await readTeamByCode(context, input.code) : { id: input.teamId, code: null };

  // A join conflicts at most once per member who is admitted before it.
  for (let conflictCount = 0; ; conflictCount++) {
    try {
      await addMember(context, teamId, code);
      return { teamId };
    } catch (error) {
      const isConflict = (error as { code?: unknown }).code === GrpcStatus.FAILED_PRECONDITION;
      if (!isConflict || conflictCount >= MAX_TEAM_MEMBER_COUNT) throw error;
    }
  }
};
