import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { MAX_TEAM_MEMBER_COUNT } from '@/core/teams/team';

import { TeamEmblem } from './TeamEmblem';

export function TeamRow({ team, ...rowProps }) {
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
