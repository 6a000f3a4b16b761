import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerSection } from '@/components/compete/PlayerSection';
import { ActivityArtwork } from '@/components/history/ActivityArtwork';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import { hasKnownActivity } from '@/core/competition/hasKnownActivity';
import type { TeamDetails } from '@/core/teams/team';
import { formatDate } from '@/lib/format';
import { getTaskTitle } from '@/lib/teams/describeTask';

import { TaskSheet } from './TaskSheet';
import { TaskSummary } from './TaskSummary';

const COLLAPSED_CLOSED_TASK_COUNT = 2;

export function TaskList({ team, isOwner }: { team: TeamDetails; isOwner: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const tasks = team.tasks.filter(hasKnownActivity);
  const selectedTask = tasks.find((task) => task.id === selectedId);
  const openTasks = tasks.filter((task) => task.state === 'open').reverse();
  const closedTasks = tasks.filter((task) => task.state !== 'open');
  const visibleTasks = [
    ...openTasks,
    ...closedTasks.slice(0, isExpanded ? undefined : COLLAPSED_CLOSED_TASK_COUNT),
  ];
  const createAction = {
    label: t('teams.tasks.create'),
    onPress: () => navigation.navigate('CreateTeamTask', { teamId: team.id }),
  };

  return (
    <PlayerSection title={t('teams.tasks.title')} action={isOwner ? createAction : undefined}>
      {tasks.length === 0 && (
        <Card>
          <Text color="textSecondary">
            {t(isOwner ? 'teams.tasks.emptyOwner' : 'teams.tasks.emptyMember')}
          </Text>
        </Card>
      )}
      {visibleTasks.map((task) => (
        <Card key={task.id} onPress={() => setSelectedId(task.id)} testID="task-card">
          <Row>
            <ActivityArtwork activityId={task.activity} size={40} />
            <View style={styles.titles}>
              <Text variant="label">{getTaskTitle(task)}</Text>
              <Text variant="caption">{t('teams.tasks.due', { date: formatDate(task.endMs - 1) })}</Text>
            </View>
            <Icon name="chevron-forward" size={18} color={COLORS.textPlaceholder} />
          </Row>
          <TaskSummary task={task} />
        </Card>
      ))}
      {visibleTasks.length < tasks.length && (
        <Button label={t('common.seeAll')} variant="plain" size="small" onPress={() => setIsExpanded(true)} />
      )}
      {selectedTask && (
        <TaskSheet team={team} task={selectedTask} isOwner={isOwner} onClose={() => setSelectedId(null)} />
      )}
    </PlayerSection>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
