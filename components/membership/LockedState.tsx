import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { usePremiumGate } from '@/hooks/membership/usePremiumGate';

/** Replaces the body of a premium screen that a link opened, or that was open at the expiry. */
export function LockedState(): ReactElement {
  const { t } = useTranslation();
  const runGatedAction = usePremiumGate();

  return (
    <EmptyState
      icon="lock-closed"
      title={t('membership.locked.title')}
      message={t('membership.locked.message')}
      // Returning to this screen is the whole action.
      action={{ label: t('membership.locked.action'), onPress: () => runGatedAction(() => undefined) }}
    />
  );
}
