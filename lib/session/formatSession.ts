import { exists, t } from 'i18next';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { ResultCategory } from '@/core/history/sessionSummary';
import { getCourseUnit } from '@/core/running/courseUnit';
import type { Measurement, SessionRecord } from '@/core/schemas/session';
import { getUnrankedReason, isStandardMode } from '@/core/session/ranking';
import type { UnitSystem } from '@/core/units/units';
import { formatNumber } from '@/lib/format';

/** Returns a short description such as "60 s" or "Hard"; it is empty for a course without variants. */
export function formatMode({ activity, mode, target, variant }: Omit<ResultCategory, 'players'>): string {
  if (mode === 'timed') return t('common.seconds', { value: target });
  if (mode === 'count') return `× ${formatNumber(target)}`;
  if (mode === 'free') return t('activity.modes.free');
  const variantKey = `${ACTIVITY_DEFINITIONS[activity].textKey}.variants.${variant}`;
  return variant !== '' && exists(variantKey) ? t(variantKey) : '';
}

/** Returns why a session is on no leaderboard, or null when it qualifies or its activity has none. */
export function formatUnrankedReason(record: SessionRecord): string | null {
  const { standardMode } = ACTIVITY_DEFINITIONS[record.activity];
  if (!standardMode) return null;
  const reason = getUnrankedReason(record);
  // Every free session ends through the pause menu, so the pause is not what keeps it off the board.
  if (reason && !(reason === 'paused' && record.mode === 'free')) return t(`activity.unranked.${reason}`);
  const mode = formatMode({ ...standardMode, activity: record.activity });
  return mode === '' || isStandardMode(record) ? null : t('activity.unranked.otherMode', { mode });
}

export function formatMeasurement({ value, unit }: Measurement, unitSystem?: UnitSystem): string {
  if (unit !== 'meters')
    return t(`activity.measurement.${unit}`, { value: formatNumber(value, 2), count: value });
  const { symbol, lengthM } = getCourseUnit({ unitSystem });
  return t(`common.distance.${symbol}`, { value: formatNumber(value / lengthM) });
}
