import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { PublicPlayer } from '@/core/competition/publicPlayer';
import { useAuthUser } from '@/hooks/auth/useAuthUser';
import { useFriendAction } from '@/hooks/compete/useFriendAction';

import { PlayerSummary } from './PlayerSummary';

interface PlayerSheetProps {
  player: PublicPlayer;
  headline?: string;
  canRemove?: boolean;
  onClose(): void;
  /** Actions above Remove and Block. */
  children?: ReactNode;
}

export function PlayerSheet({
  player,
  headline,
  canRemove = false,
  onClose,
  children,
}: PlayerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { confirmAction, isPending, errorMessage } = useFriendAction(player, {
    isErrorInline: true,
    onSuccess: onClose,
  });
  const isOwn = player.userId === useAuthUser()?.uid;

  return (
    <Sheet isVisible title={player.nickname} onClose={onClose}>
      <PlayerSummary player={player} headline={headline} />
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {children}
      {canRemove && (
        <Button
          label={t('friends.actions.remove')}
          variant="secondary"
          disabled={isPending}
          onPress={() => void confirmAction('remove')}
        />
      )}
      {!isOwn && (
        <Button
          label={t('friends.actions.block')}
          variant="plain"
          size="small"
          icon="ban"
          disabled={isPending}
          onPress={() => void confirmAction('block')}
        />
      )}
    </Sheet>
  );
}
