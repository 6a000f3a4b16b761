import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerRow } from '@/components/compete/PlayerRow';
import { PlayerSection } from '@/components/compete/PlayerSection';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { assignRanks } from '@/core/competition/assignRanks';
import { computeSum } from '@/core/math/scalar';
import type { TeamDetails } from '@/core/teams/team';
import type { TeamTask } from '@/core/teams/teamTask';
import { useOpenActivity } from '@/hooks/activity/useOpenActivity';
import { useServerMutation } from '@/hooks/data/useServerMutation';
import { formatDateTime, formatNumber } from '@/lib/format';
import { confirmTeamAction } from '@/lib/teams/confirmTeamAction';
import { getActivityTitle, getTaskTitle } from '@/lib/teams/describeTask';

import { TaskSummary } from './TaskSummary';

interface TaskSheetProps {
  team: TeamDetails;
  task: TeamTask;
  isOwner: boolean;
  onClose(): void;
}

export function TaskSheet({ team, task, isOwner, onClose }: TaskSheetProps): ReactElement {
  const { t } = useTranslation();
  const openActivity = useOpenActivity();
  const deletion = useServerMutation('deleteTeamTask', { feature: 'teams', isErrorInline: true });
  const rankedMembers = assignRanks(team.members, (member) => task.contributions[member.userId]);
  const formerMemberTotal = task.progress - computeSum(Object.values(task.contributions));

  function startActivity(): void {
    onClose();
    openActivity(task.activity);
  }

  async function deleteTask(): Promise<void> {
    if (await confirmTeamAction('deleteTask')) deletion.mutate({ teamId: team.id, taskId: task.id });
  }

  return (
    <Sheet
      isVisible
      title={getTaskTitle(task)}
      onClose={onClose}
      footer={
        task.state === 'open' && (
          <Button
            label={t('teams.tasks.play', { activity: getActivityTitle(task.activity) })}
            onPress={startActivity}
          />
        )
      }
    >
      <TaskSummary task={task} />
      <Text variant="caption">
        {t('teams.tasks.period', {
          start: formatDateTime(task.startMs),
          end: formatDateTime(task.endMs - 1),
        })}
      </Text>
      <PlayerSection title={t('teams.tasks.contributions')}>
        {rankedMembers.map((member) => (
          <PlayerRow
            key={member.userId}
            player={member}
            rank={task.progress > 0 ? member.rank : undefined}
            value={task.contributions[member.userId]}
            testID="contribution-row"
          />
        ))}
        {formerMemberTotal > 0 && (
          <Text variant="caption">
            {t('teams.tasks.formerMembers', { value: formatNumber(formerMemberTotal) })}
          </Text>
        )}
      </PlayerSection>
      {deletion.errorMessage ? <Notice tone="error" message={deletion.errorMessage} /> : null}
      {isOwner && (
        <Button
          label={t('teams.actions.deleteTask.label')}
          variant="danger"
          size="small"
          isLoading={deletion.isPending}
          onPress={() => void deleteTask()}
        />
      )}
    </Sheet>
  );
}
