import { MAX_TEAM_MEMBER_COUNT } from '@/core/teams/team';

import type { Handler } from '../context';
import { getExactTerm, getSearchKey } from './searchTerms';
import { getTeams } from './teamDocuments';

export const DIRECTORY_PAGE_SIZE = 20;

export const searchTeams: Handler<'searchTeams'> = async ({ firestore, userId }, { text }) => {
  const teams = getTeams(firestore);
  const key = getSearchKey(text);
  // Whole names have their own query, so that larger teams with longer names cannot displace them.
  const queries =
    text.trim() === ''
      ? [teams.where('isListed', '==', true).where('memberCount', '<', MAX_TEAM_MEMBER_COUNT)]
      : [getExactTerm(key), key].map((term) => teams.where('searchTerms', 'array-contains', term));
  const pages = await Promise.all(
    queries.map((query) => query.orderBy('memberCount', 'desc').limit(DIRECTORY_PAGE_SIZE).get()),
  );
  const matches = new Map(
    pages.flatMap((page) => page.docs).map((document) => [document.id, document.data()]),
  );
  return {
    teams: [...matches.values()].map((team) => ({ ...team, isMember: team.memberIds.includes(userId) })),
  };
};
