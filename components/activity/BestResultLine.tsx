import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { getPlayerCount } from '@/core/session/stage';
import type { SessionSettings } from '@/core/session/types';
import { useBestResult } from '@/hooks/history/useBestResult';
import { formatNumber } from '@/lib/format';
import { formatMeasurement } from '@/lib/session/formatSession';

/** The personal record for `settings`. Two rivals play against each other instead. */
export function BestResultLine({ settings }: { settings: SessionSettings }): ReactElement | null {
  const { t } = useTranslation();
  const { activityId, mode, target, variant, playerMode } = settings;
  const category = { activity: activityId, mode, target, variant, players: getPlayerCount(playerMode) };
  const recordValue = useBestResult(category).data?.recordValue;
  if (!recordValue || playerMode === 'competitive') return null;
  const value =
    mode === 'count'
      ? formatMeasurement({ value: -recordValue, unit: 'seconds' })
      : formatNumber(recordValue);
  return (
    <Text variant="labelSmall" color="highlight" align="center">
      {t('activity.setup.bestToBeat', { value })}
    </Text>
  );
}
