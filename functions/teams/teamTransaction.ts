import { ApiError } from '@/core/api/errors';
import { MAX_TEAMS_PER_USER } from '@/core/teams/team';

import { runUserTransaction, type TransactionContext } from '../competition/runUserTransaction';
import type { UserContext } from '../context';
import { getUserReference } from '../userDocuments';
import { readTeamIds } from './readTeamIds';
import { requireTeamMember } from './requireTeamMember';
import { getSearchTerms } from './searchTerms';
import { getTeams, type Team } from './teamDocuments';

/** Runs `operation` in the transaction that verifies that the caller owns the team. */
export function runOwnerTransaction(
  context: UserContext,
  teamId: string,
  operation: (teamContext: TransactionContext, team: Team) => unknown,
): Promise<void> {
  return runUserTransaction(context, async (teamContext) => {
    const team = await requireTeamMember(teamContext, teamId);
    if (team.ownerId !== context.userId) {
      throw new ApiError('forbidden', `The caller does not own team ${teamId}.`);
    }
    await operation(teamContext, team);
  });
}

export function writeTeam({ firestore, transaction }: TransactionContext, team: Team): void {
  transaction.set(getTeams(firestore).doc(team.id), {
    ...team,
    memberCount: team.memberIds.length,
    searchTerms: team.isListed ? getSearchTerms(team.name) : [],
  });
}

/**
 * Throws unless the caller has a profile and fewer than `MAX_TEAMS_PER_USER` teams. It must follow the
 * transaction's other reads, because it writes the document on which one user's joins serialise.
 */
export async function reserveMembership({
  firestore,
  transaction,
  userId,
  getNowMs,
}: TransactionContext): Promise<void> {
  const userReference = getUserReference(firestore, userId);
  const [profile, lock] = await transaction.getAll(
    userReference,
    userReference.collection('locks').doc('teams'),
  );
  if (!profile.exists) throw new ApiError('forbidden', 'A team member must have a profile.');
  const teamCount = (await readTeamIds(firestore, userId)).length;
  if (teamCount >= MAX_TEAMS_PER_USER) {
    throw new ApiError('too-many-teams', `The caller is a member of ${teamCount} teams.`);
  }
  transaction.set(lock.ref, { lockedAtMs: getNowMs() });
}
