import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionPicker } from '@/components/ui/OptionPicker';
import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import { ACTIVITY_IDS, type ActivityId } from '@/core/activities/ids';
import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { readLifetimeTotals } from '@/lib/db/totalQueries';

interface ActivityFilterProps {
  /** Undefined selects all activities. */
  value: ActivityId | undefined;
  onChange(value: ActivityId | undefined): void;
}

/** Offers the activities that have a session. */
export function ActivityFilter({ value, onChange }: ActivityFilterProps): ReactElement {
  const { t } = useTranslation();
  const totals = useLocalQuery(['lifetimeTotals'], readLifetimeTotals).data ?? [];
  const activityIds = ACTIVITY_IDS.filter(
    (id) => id === value || totals.some(({ activity }) => activity === id),
  );
  return (
    <OptionPicker<ActivityId | 'all'>
      label={t('health.activity')}
      options={[
        { value: 'all', label: t('health.allActivities') },
        ...activityIds.map((id) => ({ value: id, label: t(`${ACTIVITY_DEFINITIONS[id].textKey}.title`) })),
      ]}
      value={value ?? 'all'}
      onChange={(selection) => onChange(selection === 'all' ? undefined : selection)}
    />
  );
}
