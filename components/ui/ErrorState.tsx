import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function ErrorState({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.errorTitle')}
      message={t('common.errorMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
      testID="error-state"
    />
  );
}
