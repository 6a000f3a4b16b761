import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoomOptionFields } from '@/components/arena/RoomOptionFields';
import { TeamPicker } from '@/components/arena/TeamPicker';
import { LockedState } from '@/components/membership/LockedState';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ARENA_RULES_VERSION, type RoomOptions } from '@/core/arena/room';
import { useServerMutation } from '@/hooks/data/useServerMutation';
import { useServerQuery } from '@/hooks/data/useServerQuery';
import { useMembership } from '@/hooks/membership/useMembership';
import { useProfile } from '@/hooks/profile/useProfile';

const DEFAULT_OPTIONS: Omit<RoomOptions, 'visibility'> = {
  activity: 'rope',
  durationSec: 60,
  maxPlayers: 8,
  teamId: null,
  rulesVersion: ARENA_RULES_VERSION,
};

export function CreateRoomScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMember = useMembership().isActive;
  const { isHidden } = useProfile();
  const [requestId] = useState(() => randomUUID());
  const [options, setOptions] = useState<RoomOptions>({
    ...DEFAULT_OPTIONS,
    visibility: isHidden ? 'private' : 'public',
  });
  const changeOptions = (changes: Partial<RoomOptions>): void => setOptions({ ...options, ...changes });
  const isTeamOnly = options.visibility === 'team';
  const teamsQuery = useServerQuery('listMyTeams', {}, { isEnabled: isTeamOnly });
  const teamId = isTeamOnly ? (options.teamId ?? teamsQuery.data?.teams.at(0)?.id ?? null) : null;
  const { mutate, isPending } = useServerMutation('createArenaRoom', {
    feature: 'arena',
    onSuccess: (room) => {
      if (navigation.isFocused()) navigation.dispatch(StackActions.replace('ArenaRoom', room));
    },
  });
  if (!isMember) {
    return (
      <Screen title={t('arena.create.title')}>
        <LockedState />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('arena.create.title')}
      footer={
        <Button
          label={t('arena.create.submit')}
          disabled={isTeamOnly && teamId === null}
          isLoading={isPending}
          onPress={() => mutate({ ...options, teamId, requestId })}
        />
      }
    >
      <RoomOptionFields options={options} onChange={changeOptions} />
      {isTeamOnly && (
        <QueryState query={teamsQuery}>
          {({ teams }) => (
            <TeamPicker teams={teams} teamId={teamId} onChange={(id) => changeOptions({ teamId: id })} />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
