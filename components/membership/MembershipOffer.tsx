import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Entitlement } from '@/core/membership/entitlement';
import { useMembership } from '@/hooks/membership/useMembership';
import { formatDate } from '@/lib/format';

import { BenefitTable } from './BenefitTable';
import { MembershipHero } from './MembershipHero';

function getLapseReason({ active, willRenew }: Entitlement): 'revoked' | 'overdue' | 'expired' {
  if (!active) return 'revoked';
  return willRenew ? 'overdue' : 'expired';
}

/** Why the previous membership ended, how to get one (`children`), and what it adds. */
export function MembershipOffer({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { entitlement } = useMembership();

  return (
    <>
      <MembershipHero badge={t('membership.productName')} tone="gold" title={t('membership.headline')} />
      {entitlement && (
        <Notice
          message={t(`membership.lapse.${getLapseReason(entitlement)}`, {
            date: formatDate(entitlement.expiresAt, 'long'),
          })}
        />
      )}
      {children}
      <BenefitTable />
    </>
  );
}
