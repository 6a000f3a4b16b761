import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FitnessTestHistory } from '@/components/fitnessTest/FitnessTestHistory';
import { Screen } from '@/components/ui/Screen';

export function FitnessTestHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('fitnessTest.history.title')}>
      <FitnessTestHistory />
    </Screen>
  );
}
