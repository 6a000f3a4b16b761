import { t } from 'i18next';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { SessionRecord } from '@/core/schemas/session';
import { getRankingValue } from '@/core/session/ranking';
import { getWinnerIndex } from '@/core/session/winner';
import type { SessionOutcome } from '@/lib/db/sessionStore';

import { formatRankingUnit } from './formatUnit';

/** The count of such a session is its target, so its time is the result. */
export function isTimeTrial(record: SessionRecord): boolean {
  return record.mode === 'count' && record.isCompleted;
}

/** The total of two rivals is nobody's record. */
export function hasBeatenRecord(record: SessionRecord, outcome: SessionOutcome): boolean {
  return outcome.isNewRecord && outcome.previousBest !== null && record.playerMode !== 'competitive';
}

export function formatWinner(record: SessionRecord): string {
  const winnerIndex = getWinnerIndex(record);
  return t(`activity.winner.${winnerIndex === null ? 'draw' : winnerIndex === 0 ? 'left' : 'right'}`);
}

/** Returns what the voice says on Result. The first result of a category also teaches the control pose. */
export function describeResult(record: SessionRecord, outcome: SessionOutcome): string {
  const { inputSource } = ACTIVITY_DEFINITIONS[record.activity];
  const value = getRankingValue(record);
  const values = { value, unit: formatRankingUnit(record.activity, value), seconds: record.durationSec };
  return [
    hasBeatenRecord(record, outcome) && t('activity.result.spokenRecord'),
    record.playerMode === 'competitive'
      ? formatWinner(record)
      : t(isTimeTrial(record) ? 'activity.result.spokenTime' : 'activity.result.spoken', values),
    inputSource === 'camera' && outcome.previousBest === null && t('activity.result.spokenPoseHint'),
  ]
    .filter(Boolean)
    .join(' ');
}
