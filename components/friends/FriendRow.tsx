import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerRow } from '@/components/compete/PlayerRow';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import type { FriendAction, Relation } from '@/core/competition/friends';
import type { PublicPlayer } from '@/core/competition/publicPlayer';
import { useFriendAction } from '@/hooks/compete/useFriendAction';

interface FriendRowProps {
  player: PublicPlayer;
  relation: Relation;
  onOpenOptions(): void;
}

export function FriendRow({ player, relation, onOpenOptions }: FriendRowProps): ReactElement {
  const { t } = useTranslation();
  const { runAction, isPending } = useFriendAction(player);
  const { nickname, level } = player;
  const bindAction = (action: FriendAction): { disabled: boolean; onPress(): void } => ({
    disabled: isPending,
    onPress: () => runAction(action),
  });

  const optionsButton = (
    <IconButton
      icon="ellipsis-horizontal"
      variant="plain"
      label={t('friends.optionsFor', { nickname })}
      onPress={onOpenOptions}
    />
  );
  const controls: Record<Relation, ReactElement> = {
    incoming: (
      <Row gap="xs">
        <IconButton
          icon="checkmark"
          variant="primary"
          label={t('friends.acceptFrom', { nickname })}
          {...bindAction('accept')}
        />
        <IconButton icon="close" label={t('friends.declineFrom', { nickname })} {...bindAction('remove')} />
        {optionsButton}
      </Row>
    ),
    friends: optionsButton,
    outgoing: (
      <Button label={t('friends.withdraw')} variant="secondary" size="small" {...bindAction('remove')} />
    ),
    blocked: (
      <Button
        label={t('friends.actions.unblock')}
        variant="secondary"
        size="small"
        {...bindAction('unblock')}
      />
    ),
  };

  return (
    <PlayerRow
      player={player}
      subtitle={t('common.level', { level })}
      trailing={controls[relation]}
      testID={`${relation}-row`}
    />
  );
}
