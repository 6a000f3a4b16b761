import { daysInWeek } from 'date-fns/constants';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { PlanDay } from '@/core/fitness/planSchedule';
import type { Plan } from '@/core/schemas/plan';

import { PlanDayRow } from './PlanDayRow';

export function PlanSchedule({
  plan,
  schedule,
}: {
  plan: Plan;
  schedule: readonly PlanDay[];
}): ReactElement[] {
  const { t } = useTranslation();
  return Array.from({ length: Math.ceil(schedule.length / daysInWeek) }, (_, weekIndex) => (
    <Fragment key={weekIndex}>
      <SectionHeader title={t('plans.week', { number: weekIndex + 1 })} />
      <ListGroup>
        {schedule.slice(weekIndex * daysInWeek, (weekIndex + 1) * daysInWeek).map((day) => (
          <PlanDayRow key={day.dayNumber} plan={plan} day={day} />
        ))}
      </ListGroup>
    </Fragment>
  ));
}
