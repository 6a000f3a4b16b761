import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TaskTemplateList } from '@/components/teams/TaskTemplateList';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { Screen } from '@/components/ui/Screen';
import { ACTIVITY_IDS } from '@/core/activities/ids';
import { createNumberField } from '@/core/input/fieldSchemas';
import { TASK_DURATION_RANGE_DAYS, TASK_TARGET_RANGE, taskGoalSchema } from '@/core/teams/teamTask';
import { useServerMutation } from '@/hooks/data/useServerMutation';
import { useTeamNavigation } from '@/hooks/teams/useTeamNavigation';
import { useUnsavedChangesGuard } from '@/hooks/ui/useUnsavedChangesGuard';
import { formatCountUnit } from '@/lib/session/formatUnit';
import { getActivityTitle } from '@/lib/teams/describeTask';
import type { ScreenProps } from '@/types/navigation';

export function CreateTeamTaskScreen({ route }: ScreenProps<{ teamId: string }>): ReactElement {
  const { t } = useTranslation();
  const { teamId } = route.params;
  const { popToTeam } = useTeamNavigation();
  const [requestId] = useState(() => randomUUID());
  const schema = taskGoalSchema.extend({
    targetCount: createNumberField(TASK_TARGET_RANGE, t),
    durationDays: createNumberField(TASK_DURATION_RANGE_DAYS, t),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { activity: 'rope' as const, targetCount: '1000', durationDays: '7' },
  });
  const { value: activity, onChange: changeActivity } = useController({ control, name: 'activity' }).field;
  const disableGuard = useUnsavedChangesGuard(formState.isDirty);
  const { mutate, isPending } = useServerMutation('createTeamTask', {
    feature: 'teams',
    onSuccess: () => {
      disableGuard();
      popToTeam(teamId);
    },
  });

  return (
    <Screen title={t('teams.tasks.create')} subtitle={t('teams.tasks.createHint')}>
      <ListGroup>
        <OptionPicker
          variant="row"
          label={t('teams.tasks.activity')}
          options={ACTIVITY_IDS.map((value) => ({ value, label: getActivityTitle(value) }))}
          value={activity}
          onChange={changeActivity}
        />
      </ListGroup>
      <FormTextField
        control={control}
        name="targetCount"
        label={t('teams.tasks.target')}
        suffix={formatCountUnit(activity, TASK_TARGET_RANGE.minimum)}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="durationDays"
        label={t('teams.tasks.duration')}
        suffix={t('teams.tasks.durationUnit')}
        inputMode="numeric"
      />
      <Button
        label={t('teams.tasks.submit')}
        isLoading={isPending}
        onPress={() => void handleSubmit((goal) => mutate({ teamId, requestId, goal }))()}
      />
      <TaskTemplateList
        isDisabled={isPending}
        onSelect={(templateId) => mutate({ teamId, requestId, goal: { templateId } })}
      />
    </Screen>
  );
}
