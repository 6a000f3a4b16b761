import { secondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import type { AchievementProgress } from '@/core/progress/evaluateAchievements';
import { toDisplayValue } from '@/core/units/units';
import { useUnit } from '@/hooks/settings/useUnit';
import { formatNumber } from '@/lib/format';

interface AchievementText {
  title: string;
  description: string;
  /** Such as "12 / 60 min". */
  progressText: string;
}

export function useAchievementText({ id, unit, value, target }: AchievementProgress): AchievementText {
  const { t } = useTranslation();
  const distance = useUnit('distance');

  function formatAmount(amount: number): string {
    if (unit === 'meters') return String(toDisplayValue(amount, distance.unit));
    return formatNumber(unit === 'seconds' ? Math.floor(amount / secondsInMinute) : amount);
  }

  function formatTarget(): string {
    if (unit === 'meters') return distance.formatValue(target);
    if (unit === undefined) return formatAmount(target);
    return t(unit === 'seconds' ? 'common.minutes' : 'common.kilocalories', { value: formatAmount(target) });
  }

  return {
    title: t(`progress.achievements.${id}.title`),
    description: t(`progress.achievements.${id}.description`, { target: formatTarget() }),
    progressText: t('progress.fraction', { value: formatAmount(value), target: formatTarget() }),
  };
}
