import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Pill, type PillTone } from '@/components/ui/Pill';
import { COLORS, TINTS } from '@/constants/theme';
import { isPending, type PlanDay, type PlanDayStatus } from '@/core/fitness/planSchedule';
import type { Plan } from '@/core/schemas/plan';
import { useContent } from '@/hooks/data/useContent';
import { usePlanDayStart } from '@/hooks/fitness/usePlanDayStart';
import { useWorkoutEstimate } from '@/hooks/fitness/useWorkoutEstimate';
import { useToday } from '@/hooks/time/useToday';
import { localizeText } from '@/lib/content/localizeText';
import { formatRoundedDuration } from '@/lib/fitness/formatWorkout';
import { formatDate } from '@/lib/format';

const APPEARANCES: Record<PlanDayStatus, { icon: IconName; tint: string; tone?: PillTone }> = {
  rest: { icon: 'moon', tint: TINTS.violet },
  upcoming: { icon: 'barbell', tint: COLORS.text },
  due: { icon: 'play', tint: COLORS.accent, tone: 'accent' },
  missed: { icon: 'refresh', tint: COLORS.warning, tone: 'warning' },
  completed: { icon: 'checkmark', tint: COLORS.success, tone: 'success' },
};

/** A due or missed day starts its workout; any other workout day opens its routine. */
export function PlanDayRow({ plan, day }: { plan: Plan; day: PlanDay }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startDay = usePlanDayStart(plan);
  const routine = useContent('routines').find(({ id }) => id === day.routineId);
  const { durationSec } = useWorkoutEstimate(routine);
  const { icon, tint, tone } = APPEARANCES[day.status];
  const isToday = useToday() === day.date;
  const details = [
    t('plans.day', { number: day.dayNumber }),
    isToday && !tone ? t('common.today') : formatDate(day.date, 'weekdayAndDate'),
    routine && !tone && formatRoundedDuration(durationSec),
  ];

  return (
    <ListRow
      testID={`plan-day-${day.dayNumber}`}
      icon={icon}
      tint={tint}
      title={routine ? localizeText(routine.name) : t('plans.restDay')}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={tone && <Pill size="small" tone={tone} label={t(`plans.statuses.${day.status}`)} />}
      onPress={
        routine &&
        (() => (isPending(day) ? startDay(day) : navigation.navigate('Routine', { routineId: routine.id })))
      }
    />
  );
}
