import type { Handler } from '../context';
import { getCheckInReference, queryUserTeams } from './teamDocuments';

export const listMyTeams: Handler<'listMyTeams'> = async ({ firestore, userId, getNowMs }) => {
  const snapshot = await queryUserTeams(firestore, userId).get();
  const teams = await Promise.all(
    snapshot.docs.map(async (document) => {
      const checkIn = (await getCheckInReference(firestore, document.id, userId).get()).data();
      return { ...document.data(), hasCheckedIn: checkIn !== undefined && getNowMs() < checkIn.dayEndMs };
    }),
  );
  return { teams: teams.sort((first, second) => first.name.localeCompare(second.name)) };
};
