import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FitnessTestReport } from '@/components/fitnessTest/FitnessTestReport';
import { SyncStateLabel } from '@/components/history/SyncStateLabel';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useFitnessTests } from '@/hooks/fitnessTest/useFitnessTests';
import { deleteRecord } from '@/lib/db/recordStore';
import { formatRelativeDate, formatTime } from '@/lib/format';
import { confirmDeletion } from '@/lib/ui/confirmDeletion';
import { showToast } from '@/lib/ui/toast';
import type { ScreenProps } from '@/types/navigation';

export function FitnessTestReportScreen({ route }: ScreenProps<{ testId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { testId } = route.params;
  const query = useFitnessTests();
  const entry = query.data?.find(({ test }) => test.id === testId);
  const deletion = useMutation({
    async mutationFn() {
      const isConfirmed = await confirmDeletion(
        t('fitnessTest.report.deleteTitle'),
        t('fitnessTest.report.deleteMessage'),
      );
      if (!isConfirmed) return;
      await deleteRecord('fitnessTest', testId);
      navigation.goBack();
    },
    onError: () => showToast(t('common.saveFailed'), 'error'),
  });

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
        <IconButton
          icon="trash-outline"
          label={t('fitnessTest.report.delete')}
          onPress={() => deletion.mutate()}
        />
      }
    >
      <FitnessTestReport {...entry} />
      <Row justify="center">
        <SyncStateLabel syncState={entry.test.syncState} />
      </Row>
    </Screen>
  );
}
