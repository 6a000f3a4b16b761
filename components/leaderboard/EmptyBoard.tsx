import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { LeaderboardScope } from '@/core/competition/leaderboard';

export function EmptyBoard({ scope }: { scope: LeaderboardScope }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="podium"
      title={t('leaderboard.emptyTitle')}
      message={t(`leaderboard.emptyMessages.${scope}`)}
      action={
        scope === 'friends'
          ? { label: t('friends.addFriends'), onPress: () => navigation.navigate('Friends') }
          : undefined
      }
    />
  );
}
