import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function OfflineState({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.needsConnection')}
      message={t('common.needsConnectionMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
