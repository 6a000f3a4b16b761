import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecentRuns } from '@/components/running/RecentRuns';
import { RunModeCard } from '@/components/running/RunModeCard';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TINTS } from '@/constants/theme';
import { useProfile } from '@/hooks/profile/useProfile';
import { useUnit } from '@/hooks/settings/useUnit';

export function RunningScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const height = useUnit('length').formatValue(useProfile().heightCm);
  return (
    <Screen title={t('running.title')} subtitle={t('running.subtitle')}>
      <RunModeCard
        activityId="run-in-place"
        tint={TINTS.orange}
        onPress={() => navigation.navigate('Activity', { activityId: 'run-in-place' })}
      />
      <RunModeCard
        activityId="outdoor-run"
        tint={TINTS.green}
        onPress={() => navigation.navigate('OutdoorRun')}
      />
      <RecentRuns />
      <Text variant="caption" align="center">
        {t('running.distanceNote', { height })}
      </Text>
    </Screen>
  );
}
