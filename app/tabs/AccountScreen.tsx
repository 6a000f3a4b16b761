import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LifetimeStats } from '@/components/account/LifetimeStats';
import { ProfileHeader } from '@/components/account/ProfileHeader';
import { MembershipRow } from '@/components/membership/MembershipRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { TINTS } from '@/constants/theme';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={t('common.tabs.account')}>
      <ProfileHeader />
      <LifetimeStats />
      <ListGroup>
        <ListRow
          icon="ribbon"
          tint={TINTS.green}
          title={t('account.achievements')}
          onPress={() => navigation.navigate('Achievements')}
        />
        <MembershipRow />
        <ListRow
          icon="people"
          tint={TINTS.cyan}
          title={t('account.friends')}
          onPress={() => navigation.navigate('Friends')}
        />
        <ListRow
          icon="shirt"
          tint={TINTS.pink}
          title={t('account.avatar')}
          onPress={() => navigation.navigate('Avatar')}
        />
        <ListRow
          icon="person"
          tint={TINTS.blue}
          title={t('account.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon="settings-sharp"
          title={t('account.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>
    </Screen>
  );
}
