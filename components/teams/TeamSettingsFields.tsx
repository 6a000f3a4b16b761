import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TEAM_NAME_LENGTH_RANGE, type TeamSettings } from '@/core/teams/team';

interface TeamSettingsFieldsProps {
  control: Control<TeamSettings>;
  errorMessage: string | undefined;
  onSubmit(): void;
}

export function TeamSettingsFields({
  control,
  errorMessage,
  onSubmit,
}: TeamSettingsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { value: isListed, onChange } = useController({ control, name: 'isListed' }).field;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('teams.settings.name')}
        hint={t('teams.settings.nameHint', { ...TEAM_NAME_LENGTH_RANGE })}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={() => onSubmit()}
      />
      <ListGroup>
        <SwitchRow
          icon="globe-outline"
          title={t('teams.settings.listed')}
          subtitle={t(isListed ? 'teams.settings.listedHint' : 'teams.settings.unlistedHint')}
          value={isListed}
          onChange={onChange}
        />
      </ListGroup>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
    </>
  );
}
