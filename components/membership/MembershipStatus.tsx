import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TINTS } from '@/constants/theme';
import { type Entitlement, OPERATOR_SOURCE } from '@/core/membership/entitlement';
import { formatDate } from '@/lib/format';
import { openStoreUrl } from '@/lib/membership/openStoreUrl';

import { BenefitTable } from './BenefitTable';
import { MembershipHero } from './MembershipHero';

interface MembershipStatusProps {
  entitlement: Entitlement;
  managementUrl: string | undefined;
}

export function MembershipStatus({ entitlement, managementUrl }: MembershipStatusProps): ReactElement {
  const { t } = useTranslation();
  const { period, expiresAt, willRenew, source } = entitlement;
  const isGranted = source === OPERATOR_SOURCE;

  return (
    <>
      <MembershipHero
        badge={t('membership.status.badge')}
        tone="success"
        title={t('membership.status.headline')}
      />
      <ListGroup>
        <ListRow
          testID="membership-period"
          icon="diamond"
          tint={TINTS.yellow}
          title={t('membership.period')}
          subtitle={isGranted ? t('membership.status.granted') : undefined}
          value={t(`membership.periods.${period}`)}
        />
        <ListRow
          testID="membership-expiry"
          icon={willRenew ? 'refresh' : 'calendar'}
          tint={TINTS.blue}
          title={t(willRenew ? 'membership.status.renewsOn' : 'membership.status.endsOn')}
          value={formatDate(expiresAt, 'long')}
        />
        {managementUrl !== undefined && !isGranted && (
          <ListRow
            icon="card"
            title={t('membership.status.manage')}
            onPress={() => openStoreUrl(managementUrl)}
          />
        )}
      </ListGroup>
      <BenefitTable />
      <Text variant="caption">{t(willRenew ? 'membership.terms' : 'membership.status.noRenewal')}</Text>
    </>
  );
}
