import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useAccountState } from '@/hooks/account/useAccountState';
import { useUnsyncedCount } from '@/hooks/account/useUnsyncedCount';
import { retryUploads } from '@/lib/db/recordStore';

export function SyncStatusRow(): ReactElement {
  const { t } = useTranslation();
  const unsyncedCount = useUnsyncedCount();
  const runStatus = useAccountState((state) => (state.isSyncing ? 'running' : state.syncFailure));
  const status = runStatus ?? (unsyncedCount > 0 ? 'incomplete' : 'done');
  return (
    <ListRow
      icon={status === 'done' ? 'cloud-done' : 'cloud-upload'}
      title={t('settings.sync.action')}
      subtitle={t(`settings.sync.${status}`)}
      value={unsyncedCount > 0 ? t('settings.sync.waiting', { value: unsyncedCount }) : undefined}
      onPress={() => void retryUploads()}
    />
  );
}
