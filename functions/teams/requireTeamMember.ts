import { ApiError } from '@/core/api/errors';

import { type DocumentReader, readDocument } from '../competition/readDocument';
import { getTeams, type StoredTeam } from './teamDocuments';

/** Throws `not-found` for an unknown team, and `forbidden` unless `context.userId` is a member. */
export async function requireTeamMember(
  context: DocumentReader & { userId: string },
  teamId: string,
): Promise<StoredTeam> {
  const team = await readDocument(context, getTeams(context.firestore).doc(teamId));
  if (!team) throw new ApiError('not-found', `Team ${teamId} does not exist.`);
  if (!team.memberIds.includes(context.userId)) {
    throw new ApiError('forbidden', `The caller is not a member of team ${teamId}.`);
  }
  return team;
}
