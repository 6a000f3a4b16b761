import type { Firestore } from 'firebase-admin/firestore';

import { drainQuery } from '../competition/drainQuery';
import type { Handler } from '../context';
import { getCheckIns, getTasks, getTeams } from './teamDocuments';
import { runOwnerTransaction } from './teamTransaction';

/** Follows the deletion of a team. What an interrupted call leaves is unreachable, and expires by TTL. */
export async function deleteTeamRecords(firestore: Firestore, teamId: string): Promise<void> {
  for (const collection of [getTasks(firestore), getCheckIns(firestore)]) {
    await drainQuery(collection.where('teamId', '==', teamId), (batch, reference) => batch.delete(reference));
  }
}

export const disbandTeam: Handler<'disbandTeam'> = async (context, { teamId }) => {
  const { firestore } = context;
  await runOwnerTransaction(context, teamId, ({ transaction }) =>
    transaction.delete(getTeams(firestore).doc(teamId)),
  );
  await deleteTeamRecords(firestore, teamId);
  return {};
};
