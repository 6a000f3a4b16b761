import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityFlow } from '@/components/activity/ActivityFlow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ACTIVITY_IDS, type ActivityId } from '@/core/activities/ids';
import { SEPARATE_ROUTE_NAMES } from '@/hooks/activity/useOpenActivity';
import type { ScreenProps } from '@/types/navigation';

export function ActivityScreen({ route }: ScreenProps<{ activityId: ActivityId }>): ReactElement {
  const { t } = useTranslation();
  const { activityId } = route.params;
  if (ACTIVITY_IDS.includes(activityId) && !SEPARATE_ROUTE_NAMES[activityId]) {
    return <ActivityFlow activityId={activityId} />;
  }
  return (
    <Screen title={t('common.appName')}>
      <EmptyState icon="help" title={t('activity.unknown.title')} message={t('activity.unknown.message')} />
    </Screen>
  );
}
