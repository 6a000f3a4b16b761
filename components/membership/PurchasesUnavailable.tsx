import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import { useAuthUser } from '@/hooks/auth/useAuthUser';
import { copyText } from '@/lib/sharing/copyText';

import { MembershipOffer } from './MembershipOffer';

/** Without a store adapter, the operator grants memberships by account id. */
export function PurchasesUnavailable(): ReactElement {
  const { t } = useTranslation();
  const accountId = useAuthUser()?.uid ?? '';

  return (
    <MembershipOffer>
      <Card tint={COLORS.gold}>
        <Text variant="heading">{t('membership.unavailable.title')}</Text>
        <Text color="textSecondary">{t('membership.unavailable.message')}</Text>
        <Text variant="overline">{t('membership.unavailable.accountId')}</Text>
        <Text selectable>{accountId}</Text>
        <Button
          label={t('membership.unavailable.copy')}
          icon="copy-outline"
          variant="secondary"
          onPress={() => void copyText(accountId)}
        />
      </Card>
    </MembershipOffer>
  );
}
