import type { PlayerRecord } from '@/core/competition/leaderboard';
import { formatRecordId } from '@/core/competition/pk';
import type { UserDocument } from '@/core/schemas/profile';

import { toPublicPlayer } from '../competition/readPublicPlayers';
import type { BoardEntry } from './boardEntries';

/** Returns null when `users` lacks the entry's owner. */
export function toPlayerRecord(entry: BoardEntry, users: Map<string, UserDocument>): PlayerRecord | null {
  const user = users.get(entry.userId);
  if (!user) return null;
  return { player: toPublicPlayer(entry.userId, user), value: entry.value, targetId: formatRecordId(entry) };
}
