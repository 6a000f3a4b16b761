import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING, TINTS } from '@/constants/theme';
import type { EndpointOutput } from '@/core/api/endpoints';
import { useAuthUser } from '@/hooks/auth/useAuthUser';
import { useServerMutation } from '@/hooks/data/useServerMutation';

import { PlayerSummary } from './PlayerSummary';

export function FriendInvitation({
  code,
  player,
  relation,
}: EndpointOutput<'getFriendCodeOwner'> & { code: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate, isPending } = useServerMutation('requestFriend', { feature: 'friends' });
  const status = player.userId === useAuthUser()?.uid ? 'own' : (relation ?? 'none');

  return (
    <Card tint={TINTS.cyan} style={styles.card}>
      <PlayerSummary player={player} headline={player.nickname} />
      <Text color="textSecondary" align="center" aria-live="polite">
        {t(`friends.status.${status}`, { nickname: player.nickname })}
      </Text>
      {status === 'none' || status === 'incoming' ? (
        <Button
          label={t(status === 'none' ? 'friends.sendRequest' : 'friends.actions.accept')}
          isLoading={isPending}
          onPress={() => mutate({ code })}
        />
      ) : (
        <Button
          label={t('friends.openList')}
          variant="secondary"
          onPress={() => navigation.dispatch(StackActions.replace('Friends'))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg, paddingTop: SPACING.xxl } });
