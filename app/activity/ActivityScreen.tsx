import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityFlow } from '@/components/activity/ActivityFlow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ACTIVITY_IDS, type ActivityId } from '@/core/activities/ids';
import type { ScreenProps } from '@/types/navigation';

/** These need a stage, a routine or a pedometer, which their own screens supply. */
const SEPARATELY_ROUTED_IDS: readonly ActivityId[] = ['party', 'workout', 'fitness-test', 'outdoor-run'];

export function ActivityScreen({ route }: ScreenProps<{ activityId: ActivityId }>): ReactElement {
  const { t } = useTranslation();
  const { activityId } = route.params;
  if (ACTIVITY_IDS.includes(activityId) && !SEPARATELY_ROUTED_IDS.includes(activityId)) {
    return <ActivityFlow activityId={activityId} />;
  }
  return (
    <Screen title={t('common.appName')}>
      <EmptyState icon="help" title={t('activity.unknown.title')} message={t('activity.unknown.message')} />
    </Screen>
  );
}
