import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { GENDERS } from '@/core/schemas/profile';
import type { ProfileForm } from '@/hooks/profile/useProfileForm';

import { BodySizeFields } from './BodySizeFields';
import { LabeledControl } from './LabeledControl';
import { SchoolGradePicker } from './SchoolGradePicker';

export function ProfileFields({ form, onSubmit }: { form: ProfileForm; onSubmit(): void }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const integerFieldProps = { control, inputMode: 'numeric', onSubmitEditing: onSubmit } as const;

  return (
    <>
      <FormTextField
        control={control}
        name="nickname"
        label={t('profile.nickname')}
        hint={t('profile.nicknameHint')}
        autoComplete="nickname"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="gender"
        render={({ field, fieldState }) => (
          <LabeledControl label={t('profile.gender')} error={fieldState.error?.message}>
            <SegmentedControl
              label={t('profile.gender')}
              options={GENDERS.map((value) => ({ value, label: t(`profile.genders.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          </LabeledControl>
        )}
      />
      <FormTextField {...integerFieldProps} name="birthYear" label={t('profile.birthYear')} />
      {form.isMinor && (
        <Controller
          control={control}
          name="schoolGrade"
          render={({ field }) => (
            <ListGroup>
              <SchoolGradePicker value={field.value} onChange={field.onChange} />
            </ListGroup>
          )}
        />
      )}
      <BodySizeFields form={form} onSubmit={onSubmit} />
      <FormTextField
        {...integerFieldProps}
        name="dailyGoalMin"
        label={t('profile.dailyGoal')}
        suffix={t('profile.units.min')}
      />
    </>
  );
}
