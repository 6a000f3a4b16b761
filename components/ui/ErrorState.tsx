import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry?(): void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title ?? t('common.errorTitle')}
      message={message ?? t('common.errorMessage')}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      testID="error-state"
    />
  );
}
