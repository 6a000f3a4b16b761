import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradeBadge } from '@/components/fitnessTest/GradeBadge';
import { GradingSettings } from '@/components/fitnessTest/GradingSettings';
import { TestItemList } from '@/components/fitnessTest/TestItemList';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useRecords } from '@/hooks/data/useRecords';
import { formatRelativeDate } from '@/lib/format';

export function FitnessTestScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latestTest = useRecords('fitnessTest', { isNewestFirst: true, limit: 1 }).data?.at(0);

  return (
    <Screen
      title={t('fitnessTest.title')}
      subtitle={t('fitnessTest.subtitle')}
      footer={
        <Button
          label={t('fitnessTest.intro.start')}
          onPress={() => navigation.navigate('FitnessTestSession')}
        />
      }
    >
      {latestTest && (
        <ListGroup>
          <ListRow
            leading={<GradeBadge grade={latestTest.overallGrade} size={36} />}
            title={t('fitnessTest.history.title')}
            subtitle={t('fitnessTest.intro.latest', { date: formatRelativeDate(latestTest.localDate) })}
            onPress={() => navigation.navigate('FitnessTestHistory')}
          />
        </ListGroup>
      )}
      <TestItemList />
      <Notice message={t('fitnessTest.intro.preparation')} />
      <SectionHeader title={t('fitnessTest.intro.grading')} />
      <GradingSettings />
    </Screen>
  );
}
