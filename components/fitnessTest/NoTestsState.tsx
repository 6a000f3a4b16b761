import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FITNESS_TEST_TILE_ART } from '@/assets/art/homeTiles';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoTestsState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      art={FITNESS_TEST_TILE_ART}
      title={t('fitnessTest.history.emptyTitle')}
      message={t('fitnessTest.history.emptyMessage')}
      action={{
        label: t('fitnessTest.history.takeTest'),
        onPress: () => navigation.navigate('FitnessTest', undefined, { pop: true }),
      }}
    />
  );
}
