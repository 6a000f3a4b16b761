import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionDetails } from '@/components/history/SessionDetails';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import { useRecord } from '@/hooks/data/useRecords';
import { deleteRecord } from '@/lib/db/recordStore';
import { formatRelativeDate, formatTime } from '@/lib/format';
import { confirmDeletion } from '@/lib/ui/confirmDeletion';
import { showToast } from '@/lib/ui/toast';
import type { ScreenProps } from '@/types/navigation';

export function SessionDetailScreen({ route }: ScreenProps<{ sessionId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sessionId } = route.params;
  const query = useRecord('session', sessionId);
  const session = query.data;
  const deletion = useMutation({
    mutationFn: () => deleteRecord('session', sessionId),
    onSuccess() {
      showToast(t('history.delete.done'));
      navigation.goBack();
    },
    onError: () => showToast(t('common.saveFailed'), 'error'),
  });

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmDeletion(t('history.delete.title'), t('history.delete.message'));
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen
      title={
        session ? t(`${ACTIVITY_DEFINITIONS[session.activity].textKey}.title`) : t('history.detailTitle')
      }
      subtitle={
        session ? `${formatRelativeDate(session.localDate)} · ${formatTime(session.startedAt)}` : undefined
      }
      headerRight={
        session && (
          <IconButton
            icon="trash-outline"
            label={t('history.delete.action')}
            onPress={() => void requestDeletion()}
          />
        )
      }
    >
      <QueryState query={query}>
        {(record) =>
          record ? (
            <SessionDetails session={record} />
          ) : (
            <EmptyState
              icon="time-outline"
              title={t('history.missingTitle')}
              message={t('history.missingMessage')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
