import type { Firestore } from 'firebase-admin/firestore';

import type { PublicPlayer } from '@/core/competition/publicPlayer';

import { readPublicPlayers } from '../competition/readPublicPlayers';

export async function readSortedPlayers(firestore: Firestore, userIds: string[]): Promise<PublicPlayer[]> {
  const players = await readPublicPlayers(firestore, userIds);
  return [...players.values()].sort((first, second) => first.nickname.localeCompare(second.nickname));
}
