import { FieldValue } from 'firebase-admin/firestore';

import { drainQuery } from '../competition/drainQuery';
import type { UserContext } from '../context';
import { leaveTeam } from './leaveTeam';
import { readTeamIds } from './readTeamIds';
import { getCheckIns, getTasks, getTeams } from './teamDocuments';

/** Transfers ownership of the user's teams. Tasks keep their totals, without the user's id. */
export async function removeTeamData(context: UserContext): Promise<void> {
  const { firestore, userId } = context;
  for (const teamId of await readTeamIds(firestore, userId)) await leaveTeam(context, { teamId });

  await Promise.all([
    drainQuery(getTeams(firestore).where('removedIds', 'array-contains', userId), (batch, reference) =>
      batch.update(reference, { removedIds: FieldValue.arrayRemove(userId) }),
    ),
    drainQuery(getTasks(firestore).where('contributorIds', 'array-contains', userId), (batch, reference) =>
      batch.update(reference, {
        contributorIds: FieldValue.arrayRemove(userId),
        [`contributions.${userId}`]: FieldValue.delete(),
      }),
    ),
    drainQuery(getCheckIns(firestore).where('userId', '==', userId), (batch, reference) =>
      batch.delete(reference),
    ),
  ]);
}
