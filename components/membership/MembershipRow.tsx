import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { TINTS } from '@/constants/theme';
import { useMembership } from '@/hooks/membership/useMembership';

export function MembershipRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isActive } = useMembership();

  return (
    <ListRow
      icon="diamond"
      tint={TINTS.yellow}
      title={t('account.membership')}
      value={t(isActive ? 'membership.premium' : 'membership.free')}
      onPress={() => navigation.navigate('Membership')}
    />
  );
}
