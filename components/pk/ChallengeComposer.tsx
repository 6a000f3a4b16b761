import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { OfflineState } from '@/components/ui/OfflineState';
import { QueryState } from '@/components/ui/QueryState';
import { isRecordSession } from '@/core/competition/leaderboard';
import type { SessionRecord } from '@/core/schemas/session';
import { useAccountState } from '@/hooks/account/useAccountState';
import { useRecord } from '@/hooks/data/useRecords';
import { useServerQuery } from '@/hooks/data/useServerQuery';
import { formatRankedActivity } from '@/lib/competition/formatRankedActivity';
import { retryUploads } from '@/lib/db/recordStore';

import { ChallengeOptions } from './ChallengeOptions';

/** Waits until the server has the session, then offers its challenge. */
export function ChallengeComposer({ record }: { record: SessionRecord }): ReactElement {
  const { t } = useTranslation();
  const syncState = useRecord('session', record.id).data?.syncState;
  const syncFailure = useAccountState((state) => state.syncFailure);
  const isEligible = isRecordSession(record);
  const query = useServerQuery(
    'openChallenge',
    { sessionId: record.id },
    { isEnabled: isEligible && syncState === 'synced' },
  );

  if (!isEligible) {
    const activity = formatRankedActivity(record.activity);
    return (
      <EmptyState
        icon="flash-off"
        title={t('pk.ineligibleTitle')}
        message={t('leaderboard.noRecordMessage', { activity })}
      />
    );
  }
  if (syncState === 'synced') {
    return (
      <QueryState query={query}>
        {(challenge) => <ChallengeOptions record={record} {...challenge} />}
      </QueryState>
    );
  }
  const retrySync = (): void => void retryUploads();
  if (syncFailure === 'offline') return <OfflineState onRetry={retrySync} />;
  if (syncFailure === 'error' || syncState === 'rejected') return <ErrorState onRetry={retrySync} />;
  return <LoadingState />;
}
