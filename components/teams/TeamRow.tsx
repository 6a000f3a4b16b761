import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { MAX_TEAM_MEMBER_COUNT, type TeamSummary } from '@/core/teams/team';

import { TeamEmblem } from './TeamEmblem';

interface TeamRowProps extends Pick<ListRowProps, 'trailing' | 'onPress' | 'testID'> {
  team: TeamSummary;
}

export function TeamRow({ team, ...rowProps }: TeamRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={team.name}
      subtitle={t('teams.memberCount', { value: team.memberCount, maximum: MAX_TEAM_MEMBER_COUNT })}
      leading={<TeamEmblem teamId={team.id} size={44} />}
      {...rowProps}
    />
  );
}
