import { useTranslation } from 'react-i18next';

import type { FriendAction } from '@/core/competition/friends';
import type { PublicPlayer } from '@/core/competition/publicPlayer';
import { useServerMutation } from '@/hooks/data/useServerMutation';
import { requestConfirmation } from '@/lib/ui/confirmation';

interface FriendActionControls {
  isPending: boolean;
  runAction(action: FriendAction): void;
  confirmAction(action: 'remove' | 'block'): Promise<void>;
  errorMessage: string | undefined;
}

export function useFriendAction(
  { userId, nickname }: PublicPlayer,
  options: { isErrorInline?: boolean; onSuccess?(): void } = {},
): FriendActionControls {
  const { t } = useTranslation();
  const { mutate, isPending, errorMessage } = useServerMutation('updateFriend', {
    feature: 'friends',
    ...options,
  });

  return {
    isPending,
    errorMessage,
    runAction: (action) => mutate({ userId, action }),
    async confirmAction(action) {
      const isConfirmed = await requestConfirmation({
        title: t(`friends.confirmations.${action}.title`, { nickname }),
        message: t(`friends.confirmations.${action}.message`),
        confirmLabel: t(`friends.actions.${action}`),
        isDestructive: true,
      });
      if (isConfirmed) mutate({ userId, action });
    },
  };
}
