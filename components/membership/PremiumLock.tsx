import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { useMembership } from '@/hooks/membership/useMembership';

/** The badge of a premium row or tile. Members see nothing. */
export function PremiumLock(): ReactElement | null {
  const { t } = useTranslation();
  const { isActive } = useMembership();
  return isActive ? null : (
    <Pill label={t('membership.premium')} icon="lock-closed" tone="gold" size="small" />
  );
}
