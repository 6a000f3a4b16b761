import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { TeamDetails } from '@/core/teams/team';
import { useServerMutation } from '@/hooks/data/useServerMutation';
import { useTeamNavigation } from '@/hooks/teams/useTeamNavigation';
import { confirmTeamAction } from '@/lib/teams/confirmTeamAction';

export function TeamExitActions({ team, isOwner }: { team: TeamDetails; isOwner: boolean }): ReactElement {
  const { t } = useTranslation();
  const options = { feature: 'teams', onSuccess: useTeamNavigation().openTeamList };
  const leaveMutation = useServerMutation('leaveTeam', options);
  const disbandMutation = useServerMutation('disbandTeam', options);
  const successor = team.members.find((member) => member.userId !== team.ownerId);

  async function leaveTeam(): Promise<void> {
    const confirmation = isOwner
      ? confirmTeamAction('leaveAsOwner', successor?.nickname)
      : confirmTeamAction('leave', team.name);
    if (await confirmation) leaveMutation.mutate({ teamId: team.id });
  }

  async function disbandTeam(): Promise<void> {
    if (await confirmTeamAction('disband', team.name)) disbandMutation.mutate({ teamId: team.id });
  }

  return (
    <>
      {successor && (
        <Button
          label={t('teams.actions.leave.label')}
          variant="secondary"
          isLoading={leaveMutation.isPending}
          onPress={() => void leaveTeam()}
        />
      )}
      {isOwner && (
        <Button
          label={t('teams.actions.disband.label')}
          variant="danger"
          isLoading={disbandMutation.isPending}
          onPress={() => void disbandTeam()}
        />
      )}
    </>
  );
}
