import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TeamSettingsFields } from '@/components/teams/TeamSettingsFields';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { createTeamSettingsSchema } from '@/core/teams/team';
import { useServerMutation } from '@/hooks/data/useServerMutation';
import { useProfile } from '@/hooks/profile/useProfile';
import { useTeamNavigation } from '@/hooks/teams/useTeamNavigation';
import { useUnsavedChangesGuard } from '@/hooks/ui/useUnsavedChangesGuard';

export function CreateTeamScreen(): ReactElement {
  const { t } = useTranslation();
  const { popToTeam } = useTeamNavigation();
  const { isHidden } = useProfile();
  const [requestId] = useState(() => randomUUID());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createTeamSettingsSchema(t)),
    defaultValues: { name: '', isListed: !isHidden },
  });
  const disableGuard = useUnsavedChangesGuard(formState.isDirty);
  const { mutate, isPending, errorMessage } = useServerMutation('createTeam', {
    feature: 'teams',
    isErrorInline: true,
    onSuccess: ({ teamId }) => {
      disableGuard();
      popToTeam(teamId);
    },
  });
  const submitForm = (): void => void handleSubmit((settings) => mutate({ requestId, settings }))();

  return (
    <Screen
      title={t('teams.createTitle')}
      footer={<Button label={t('teams.create')} isLoading={isPending} onPress={submitForm} />}
    >
      <TeamSettingsFields control={control} errorMessage={errorMessage} onSubmit={submitForm} />
      <Text variant="caption">{t('teams.privacy')}</Text>
    </Screen>
  );
}
