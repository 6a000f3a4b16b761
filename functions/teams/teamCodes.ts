import type { Firestore, Query } from 'firebase-admin/firestore';

import { ApiError } from '@/core/api/errors';
import { TEAM_CODE_FORMAT } from '@/core/teams/team';

import { generateShortCode } from '../competition/generateShortCode';
import { reserveUserRequest, UNKNOWN_CODE_WINDOW } from '../competition/reserveUserRequest';
import type { TransactionContext } from '../competition/runUserTransaction';
import type { UserContext } from '../context';
import { getTeams, type StoredTeam } from './teamDocuments';

function queryByCode(firestore: Firestore, code: string): Query<StoredTeam> {
  return getTeams(firestore).where('code', '==', code).limit(1);
}

export function generateTeamCode({ firestore, transaction }: TransactionContext): Promise<string> {
  return generateShortCode(
    TEAM_CODE_FORMAT,
    async (code) => !(await transaction.get(queryByCode(firestore, code))).empty,
  );
}

/** Only unknown codes count against the caller's rate limit. */
export async function readTeamByCode(context: UserContext, code: string): Promise<StoredTeam> {
  const releaseRequest = await reserveUserRequest(context, 'teamCode', UNKNOWN_CODE_WINDOW);
  const team = (await queryByCode(context.firestore, code).get()).docs.at(0)?.data();
  if (!team) throw new ApiError('not-found', `No team has code ${code}.`);
  await releaseRequest();
  return team;
}
