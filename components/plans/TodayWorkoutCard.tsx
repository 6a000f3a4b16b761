import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, LAYOUT, TINTS } from '@/constants/theme';
import { findPendingDay } from '@/core/fitness/planSchedule';
import { useContent } from '@/hooks/data/useContent';
import { type EnrolledPlan, useCurrentPlan } from '@/hooks/fitness/useCurrentPlan';
import { usePlanDayStart } from '@/hooks/fitness/usePlanDayStart';
import { useWorkoutEstimate } from '@/hooks/fitness/useWorkoutEstimate';
import { useToday } from '@/hooks/time/useToday';
import { localizeText } from '@/lib/content/localizeText';
import { formatEstimate } from '@/lib/fitness/formatWorkout';
import { formatRelativeDate } from '@/lib/format';

import { PlanProgressBar } from './PlanProgressBar';

function ActivePlanCard({ enrolledPlan }: { enrolledPlan: EnrolledPlan }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { plan, schedule } = enrolledPlan;
  const startDay = usePlanDayStart(plan);
  const pendingDay = findPendingDay(schedule);
  const day = pendingDay ?? schedule.find(({ status }) => status === 'upcoming');
  const routine = useContent('routines').find(({ id }) => id === day?.routineId);
  const estimate = useWorkoutEstimate(routine);
  if (!day || !routine) return null;

  const name = localizeText(routine.name);
  const isDone = schedule.some(({ date, status }) => date === today && status === 'completed');
  const [overline, title, summary] = pendingDay
    ? [
        `${t(`plans.today.${day.status}`)} · ${t('plans.day', { number: day.dayNumber })}`,
        name,
        formatEstimate(estimate),
      ]
    : [
        t('plans.current'),
        t(isDone ? 'plans.today.done' : 'plans.restDay'),
        t('plans.today.next', { name, date: formatRelativeDate(day.date) }),
      ];

  return (
    <Card tint={TINTS.violet} testID="today-workout">
      <Row>
        <Touchable style={styles.summary} onPress={() => navigation.navigate('Plan', { planId: plan.id })}>
          <Text variant="overline">{overline}</Text>
          <Text variant="heading">{title}</Text>
          <Text variant="caption">{summary}</Text>
        </Touchable>
        {pendingDay ? (
          <IconButton
            icon="play"
            variant="primary"
            label={t(`plans.start.${day.status}`, { number: day.dayNumber })}
            style={styles.startButton}
            onPress={() => startDay(day)}
          />
        ) : (
          <Icon
            name={isDone ? 'checkmark-circle' : 'moon'}
            size={36}
            color={isDone ? COLORS.success : TINTS.violet}
          />
        )}
      </Row>
      <PlanProgressBar enrolledPlan={enrolledPlan} />
    </Card>
  );
}

/** Today's workout, else the earliest missed one, else the next. It renders nothing without an active plan. */
export function TodayWorkoutCard(): ReactElement | null {
  const current = useCurrentPlan();
  return current?.state === 'active' ? <ActivePlanCard enrolledPlan={current} /> : null;
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 2 },
  startButton: { height: LAYOUT.buttonHeight, width: LAYOUT.buttonHeight },
});
