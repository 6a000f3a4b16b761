import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { Pill } from '@/components/ui/Pill';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { MAX_TEAM_MEMBER_COUNT, type TeamSummary } from '@/core/teams/team';
import { useServerMutation } from '@/hooks/data/useServerMutation';
import { useServerQuery } from '@/hooks/data/useServerQuery';

import { TeamRow } from './TeamRow';

interface TeamDirectoryProps {
  /** Empty for the teams that have room. */
  searchText: string;
  /** Called after a join, and for a team that the user is already in. */
  onOpenTeam(teamId: string): void;
}

export function TeamDirectory({ searchText, onOpenTeam }: TeamDirectoryProps): ReactElement {
  const { t } = useTranslation();
  const query = useServerQuery('searchTeams', { text: searchText });
  const { mutate, isPending, variables } = useServerMutation('joinTeam', {
    feature: 'teams',
    onSuccess: ({ teamId }) => onOpenTeam(teamId),
  });
  const joiningTeamId = isPending && 'teamId' in variables ? variables.teamId : null;
  const textKey = searchText ? 'teams.find.results' : 'teams.find.open';

  function renderJoinControl({ id, memberCount }: TeamSummary): ReactElement {
    if (memberCount >= MAX_TEAM_MEMBER_COUNT) return <Pill size="small" label={t('teams.find.full')} />;
    return (
      <Button
        label={t('teams.join')}
        variant="secondary"
        size="small"
        disabled={isPending}
        isLoading={id === joiningTeamId}
        onPress={() => mutate({ teamId: id })}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t(`${textKey}.title`)} />
      <QueryState query={query}>
        {({ teams }) =>
          teams.length === 0 ? (
            <EmptyState title={t(`${textKey}.emptyTitle`)} message={t(`${textKey}.emptyMessage`)} />
          ) : (
            <ListGroup>
              {teams.map((team) => (
                <TeamRow
                  key={team.id}
                  team={team}
                  testID="directory-row"
                  onPress={team.isMember ? () => onOpenTeam(team.id) : undefined}
                  trailing={
                    team.isMember ? (
                      <Pill size="small" tone="info" label={t('teams.find.joined')} />
                    ) : (
                      renderJoinControl(team)
                    )
                  }
                />
              ))}
            </ListGroup>
          )
        }
      </QueryState>
      <Text variant="caption">{t('teams.privacy')}</Text>
    </>
  );
}
