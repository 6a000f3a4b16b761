import { exists, t } from 'i18next';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { ResultCategory } from '@/core/history/sessionSummary';
import type { Measurement } from '@/core/schemas/session';
import { formatNumber } from '@/lib/format';

/** Returns a short description such as "60 s" or "Hard"; it is empty for a course without variants. */
export function formatMode({ activity, mode, target, variant }: Omit<ResultCategory, 'players'>): string {
  if (mode === 'timed') return t('common.seconds', { value: target });
  if (mode === 'count') return `× ${formatNumber(target)}`;
  if (mode === 'free') return t('activity.modes.free');
  const variantKey = `${ACTIVITY_DEFINITIONS[activity].textKey}.variants.${variant}`;
  return variant !== '' && exists(variantKey) ? t(variantKey) : '';
}

export function formatMeasurement({ value, unit }: Measurement): string {
  return t(`activity.measurement.${unit}`, { value: formatNumber(value, 2), count: value });
}
