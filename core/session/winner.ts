import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { SessionRecord } from '@/core/schemas/session';

/** A race to a count target is decided by count, and any other contest by the activity's ranking field. */
export function getContestField(record: SessionRecord): 'count' | 'score' {
  return record.mode === 'count' ? 'count' : ACTIVITY_DEFINITIONS[record.activity].rankingField;
}

/** Returns the index of the player who won a competitive session, or null for a draw. */
export function getWinnerIndex(record: SessionRecord): number | null {
  if ('winnerIndex' in record.statistics) return record.statistics.winnerIndex;
  const [hostValue, guestValue] = record.playerResults.map((result) => result[getContestField(record)]);
  if (hostValue === guestValue) return null;
  return hostValue > guestValue ? 0 : 1;
}
