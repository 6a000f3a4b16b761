import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Room } from '@/core/arena/room';
import { useServerMutation } from '@/hooks/data/useServerMutation';
import { requestConfirmation } from '@/lib/ui/confirmation';

/** Removes the player from the room when they close the lobby. The host confirms first. */
export function useLobbyExit(room: Room, isHost: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaveMutation = useServerMutation('leaveArenaRoom', { feature: 'arena' });
  usePreventRemove(room.state === 'waiting', async ({ data }) => {
    const confirmation = {
      title: t('arena.leave.title'),
      message: t(room.participants.length > 1 ? 'arena.leave.handOver' : 'arena.leave.close'),
      confirmLabel: t('arena.leave.confirm'),
      isDestructive: true,
    };
    if (isHost && !(await requestConfirmation(confirmation))) return;
    leaveMutation.mutate({ code: room.code });
    navigation.dispatch(data.action);
  });
}
