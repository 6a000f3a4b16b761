import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemResults } from '@/components/fitnessTest/ItemResults';
import { OverallGrade } from '@/components/fitnessTest/OverallGrade';
import { SyncStateLabel } from '@/components/history/SyncStateLabel';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useRecordDeletion } from '@/hooks/data/useRecordDeletion';
import { useFitnessTests } from '@/hooks/fitnessTest/useFitnessTests';
import { formatRelativeDate, formatTime } from '@/lib/format';
import type { ScreenProps } from '@/types/navigation';

export function FitnessTestReportScreen({ route }: ScreenProps<{ testId: string }>): ReactElement {
  const { t } = useTranslation();
  const { testId } = route.params;
  const query = useFitnessTests();
  const entry = query.data?.find(({ test }) => test.id === testId);
  const requestDeletion = useRecordDeletion('fitnessTest', testId, 'fitnessTest.delete');

  if (!entry) {
    return (
      <Screen title={t('fitnessTest.title')}>
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="clipboard"
              title={t('fitnessTest.report.missingTitle')}
              message={t('fitnessTest.report.missingMessage')}
            />
          )}
        </QueryState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('fitnessTest.title')}
      subtitle={`${formatRelativeDate(entry.test.localDate)} · ${formatTime(entry.test.takenAt)}`}
      headerRight={
        <IconButton icon="trash-outline" label={t('fitnessTest.delete.action')} onPress={requestDeletion} />
      }
    >
      <OverallGrade test={entry.test} />
      <ItemResults test={entry.test} />
      <Row justify="center">
        <SyncStateLabel syncState={entry.test.syncState} />
      </Row>
    </Screen>
  );
}
