import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ARENA_RULES_VERSION, type Room } from '@/core/arena/room';
import { useServerMutation } from '@/hooks/data/useServerMutation';
import { useMembership } from '@/hooks/membership/useMembership';

interface RematchAction {
  label: string;
  isRequested: boolean;
  onPress(): void;
}

/** A request waits for the final ranks and, without a membership, for a member to open the rematch. */
export function useRematch({ code, state, hasRematch }: Room): RematchAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMember = useMembership().isActive;
  const [isRequested, setIsRequested] = useState(false);
  const { mutate } = useServerMutation('joinArenaRematch', { feature: 'arena' });
  const isDue = isRequested && state === 'finished' && (isMember || hasRematch);
  useEffect(() => {
    if (!isDue) return;
    mutate(
      { code, rulesVersion: ARENA_RULES_VERSION },
      {
        onSuccess: (rematch) => navigation.dispatch(StackActions.replace('ArenaRoom', rematch)),
        onError: () => setIsRequested(false),
      },
    );
  }, [isDue, code, mutate, navigation]);
  function getStep(): string {
    if (!isRequested) return hasRematch ? 'join' : 'request';
    return isMember || hasRematch ? 'joining' : 'waiting';
  }
  return { label: t(`arena.rematch.${getStep()}`), isRequested, onPress: () => setIsRequested(true) };
}
