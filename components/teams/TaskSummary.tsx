import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import type { TeamTask } from '@/core/teams/teamTask';
import { useNowMs } from '@/hooks/time/useNowMs';
import { formatEventTime } from '@/lib/events/formatEventTime';
import { formatNumber } from '@/lib/format';
import { formatCountUnit } from '@/lib/session/formatUnit';
import { getTaskTitle } from '@/lib/teams/describeTask';

const STATE_STYLES = {
  open: { tone: 'gold', color: COLORS.highlight },
  done: { tone: 'success', color: COLORS.success },
  expired: { tone: 'neutral', color: COLORS.textPlaceholder },
} as const;

export function TaskSummary({ task }: { task: TeamTask }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const { state, progress, targetCount, endMs } = task;
  const { tone, color } = STATE_STYLES[state];
  // A task is never upcoming, even to a device whose clock is behind.
  const stateLabel =
    state === 'open' ? formatEventTime({ startMs: 0, endMs }, nowMs) : t(`teams.tasks.${state}`);

  return (
    <>
      <Row gap="sm">
        <Text variant="number" style={styles.count} testID="task-progress">
          {formatNumber(progress)}
          <Text variant="labelSmall" color="textSecondary" style={styles.target}>
            {` / ${formatNumber(targetCount)} ${formatCountUnit(task.activity, targetCount)}`}
          </Text>
        </Text>
        <Pill size="small" tone={tone} icon={state === 'done' ? 'checkmark' : undefined} label={stateLabel} />
      </Row>
      <ProgressBar label={getTaskTitle(task)} progress={progress / targetCount} color={color} />
    </>
  );
}

const styles = StyleSheet.create({ count: { flex: 1 }, target: { letterSpacing: 0 } });
