import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionDetails } from '@/components/history/SessionDetails';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useRecordDeletion } from '@/hooks/data/useRecordDeletion';
import { useRecord } from '@/hooks/data/useRecords';
import { useSessionTitle } from '@/hooks/history/useSessionTitle';
import { formatRelativeDate, formatTime } from '@/lib/format';
import type { ScreenProps } from '@/types/navigation';

export function SessionDetailScreen({ route }: ScreenProps<{ sessionId: string }>): ReactElement {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const query = useRecord('session', sessionId);
  const session = query.data;
  const title = useSessionTitle(session);
  const requestDeletion = useRecordDeletion('session', sessionId, 'history.delete');

  return (
    <Screen
      title={title}
      subtitle={
        session ? `${formatRelativeDate(session.localDate)} · ${formatTime(session.startedAt)}` : undefined
      }
      headerRight={
        session && (
          <IconButton icon="trash-outline" label={t('history.delete.action')} onPress={requestDeletion} />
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
