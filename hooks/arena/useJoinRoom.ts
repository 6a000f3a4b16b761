import { useNavigation } from '@react-navigation/native';

import { ARENA_RULES_VERSION } from '@/core/arena/room';
import { useServerMutation } from '@/hooks/data/useServerMutation';

interface JoinRoomAction {
  /** Joins the room, and opens its screen unless the user has navigated away before the reply. */
  joinRoom(code: string, onSuccess?: () => void): void;
  isPending: boolean;
  errorMessage: string | undefined;
}

export function useJoinRoom({ isErrorInline = false } = {}): JoinRoomAction {
  const navigation = useNavigation();
  const { mutate, isPending, errorMessage } = useServerMutation('joinArenaRoom', {
    feature: 'arena',
    isErrorInline,
    onSuccess: ({ code }) => {
      if (navigation.isFocused()) navigation.navigate('ArenaRoom', { code });
    },
  });
  return {
    joinRoom: (code, onSuccess) => mutate({ code, rulesVersion: ARENA_RULES_VERSION }, { onSuccess }),
    isPending,
    errorMessage,
  };
}
