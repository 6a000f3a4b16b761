import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FriendInvitation } from '@/components/friends/FriendInvitation';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { FRIEND_CODE_FORMAT } from '@/core/competition/friends';
import { parseShortCode } from '@/core/competition/shortCode';
import { useServerQuery } from '@/hooks/data/useServerQuery';
import type { ScreenProps } from '@/types/navigation';

/** The destination of a friend link. Opening it sends no request. */
export function AddFriendScreen({ route }: ScreenProps<{ code: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const code = parseShortCode(route.params.code, FRIEND_CODE_FORMAT);
  const query = useServerQuery('getFriendCodeOwner', { code: code ?? '' }, { isEnabled: code !== null });
  const isRateLimited = query.error?.code === 'rate-limited';

  return (
    <Screen title={t('friends.addLabel')}>
      {code === null || query.error?.code === 'not-found' || isRateLimited ? (
        <EmptyState
          icon="link"
          title={t('friends.invalidLinkTitle')}
          message={t(isRateLimited ? 'compete.errors.rate-limited' : 'friends.errors.not-found')}
          action={{
            label: t('friends.openList'),
            onPress: () => navigation.dispatch(StackActions.replace('Friends')),
          }}
        />
      ) : (
        <QueryState query={query}>{(owner) => <FriendInvitation code={code} {...owner} />}</QueryState>
      )}
    </Screen>
  );
}
