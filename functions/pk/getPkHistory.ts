import { PK_HISTORY_LENGTH } from '@/core/competition/pk';

import { readPublicPlayers } from '../competition/readPublicPlayers';
import type { Handler } from '../context';
import { getPkMatches, readPkTotals } from './pkMatches';

export const getPkHistory: Handler<'getPkHistory'> = async ({ firestore, userId }) => {
  const [totals, page] = await Promise.all([
    readPkTotals(firestore, userId),
    getPkMatches(firestore, userId).orderBy('playedAtMs', 'desc').limit(PK_HISTORY_LENGTH).get(),
  ]);
  const storedMatches = page.docs.map((document) => ({ ...document.data(), id: document.id }));
  const players = await readPublicPlayers(
    firestore,
    storedMatches.flatMap((match) => match.rivalId ?? []),
  );
  const matches = storedMatches.map(({ rivalId, ...match }) => ({
    ...match,
    rival: rivalId === null ? null : (players.get(rivalId) ?? null),
  }));
  return { totals, matches };
};
