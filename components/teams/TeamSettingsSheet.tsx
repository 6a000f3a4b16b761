import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { createTeamSettingsSchema, type TeamDetails } from '@/core/teams/team';
import { useServerMutation } from '@/hooks/data/useServerMutation';

import { TeamSettingsFields } from './TeamSettingsFields';

export function TeamSettingsSheet({ team, onClose }: { team: TeamDetails; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(createTeamSettingsSchema(t)),
    defaultValues: { name: team.name, isListed: team.isListed },
  });
  const { mutate, isPending, errorMessage } = useServerMutation('updateTeam', {
    feature: 'teams',
    isErrorInline: true,
    onSuccess: onClose,
  });
  const submitForm = (): void => void handleSubmit((settings) => mutate({ teamId: team.id, settings }))();

  return (
    <Sheet
      isVisible
      title={t('teams.settings.title')}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} isLoading={isPending} onPress={submitForm} />}
    >
      <TeamSettingsFields control={control} errorMessage={errorMessage} onSubmit={submitForm} />
    </Sheet>
  );
}
