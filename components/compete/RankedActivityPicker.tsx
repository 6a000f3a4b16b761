import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionPicker } from '@/components/ui/OptionPicker';
import { RANKED_ACTIVITY_IDS } from '@/core/competition/leaderboard';
import { useBoardFilter } from '@/hooks/compete/useBoardFilter';
import { formatRankedActivity } from '@/lib/competition/formatRankedActivity';

export function RankedActivityPicker(): ReactElement {
  const { t } = useTranslation();
  const selectedActivity = useBoardFilter((filter) => filter.activity);

  return (
    <OptionPicker
      label={t('leaderboard.activity')}
      options={RANKED_ACTIVITY_IDS.map((value) => ({ value, label: formatRankedActivity(value) }))}
      value={selectedActivity}
      onChange={(activity) => useBoardFilter.setState({ activity })}
    />
  );
}
