import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentScrollView } from '@/components/compete/SegmentScrollView';
import { ShortCodeCard } from '@/components/compete/ShortCodeCard';
import { CheckInCard } from '@/components/teams/CheckInCard';
import { MemberList } from '@/components/teams/MemberList';
import { TaskList } from '@/components/teams/TaskList';
import { TeamExitActions } from '@/components/teams/TeamExitActions';
import { TeamSettingsSheet } from '@/components/teams/TeamSettingsSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import type { ApiErrorCode } from '@/core/api/errors';
import { MAX_TEAM_MEMBER_COUNT, TEAM_CODE_FORMAT } from '@/core/teams/team';
import { useAuthUser } from '@/hooks/auth/useAuthUser';
import { useServerQuery } from '@/hooks/data/useServerQuery';
import { useTeamNavigation } from '@/hooks/teams/useTeamNavigation';
import type { ScreenProps } from '@/types/navigation';

const REFRESH_INTERVAL_MS = 30_000;
const REFUSAL_CODES: ApiErrorCode[] = ['not-found', 'forbidden', 'invalid-input'];

export function TeamScreen({ route }: ScreenProps<{ teamId: string }>): ReactElement {
  const { t } = useTranslation();
  const { teamId } = route.params;
  const { openTeamList } = useTeamNavigation();
  const userId = useAuthUser()?.uid;
  const [isEditing, setIsEditing] = useState(false);
  const query = useServerQuery('getTeam', { teamId }, { refetchIntervalMs: REFRESH_INTERVAL_MS });
  const { data, error } = query;
  const isOwner = data !== undefined && data.ownerId === userId;

  if (error && REFUSAL_CODES.includes(error.code)) {
    return (
      <Screen title={t('teams.team')}>
        <EmptyState
          icon="people"
          title={t('teams.unavailableTitle')}
          message={t('teams.unavailableMessage')}
          action={{ label: t('teams.openList'), onPress: openTeamList }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={data?.name ?? t('teams.team')}
      subtitle={
        data && t('teams.memberCount', { value: data.members.length, maximum: MAX_TEAM_MEMBER_COUNT })
      }
      headerRight={
        isOwner && (
          <IconButton icon="pencil" label={t('teams.settings.title')} onPress={() => setIsEditing(true)} />
        )
      }
      isScrollable={false}
    >
      <QueryState query={query}>
        {(team) => (
          <SegmentScrollView key={team.id}>
            <CheckInCard team={team} />
            <TaskList team={team} isOwner={isOwner} />
            <MemberList team={team} isOwner={isOwner} />
            <ShortCodeCard
              label={t('teams.code')}
              code={team.code}
              format={TEAM_CODE_FORMAT}
              invitation={t('teams.invitation.share', { name: team.name })}
            />
            <TeamExitActions team={team} isOwner={isOwner} />
          </SegmentScrollView>
        )}
      </QueryState>
      {isEditing && data && <TeamSettingsSheet team={data} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
