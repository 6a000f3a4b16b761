import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeTile } from '@/components/home/HomeTile';
import { RUNNING_IDS } from '@/core/activities/ids';
import { useLifetimeSteps } from '@/hooks/running/useLifetimeSteps';
import { formatNumber } from '@/lib/format';

export function RunningTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stepCount = useLifetimeSteps(RUNNING_IDS);
  return (
    <HomeTile
      id="running"
      summary={
        stepCount ? t('running.totalSteps', { value: formatNumber(stepCount), count: stepCount }) : undefined
      }
      onPress={() => navigation.navigate('Running')}
    />
  );
}
