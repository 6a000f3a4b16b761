import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  createProfileFormSchemas,
  formatProfileForm,
  type BodySize,
  type ProfileFormValues,
} from '@/core/input/profileForm';
import { isMinor, type ProfileDetails } from '@/core/schemas/profile';
import type { UnitSystem } from '@/core/units/units';
import { usePreferences } from '@/hooks/settings/usePreferences';
import { updatePreferences } from '@/lib/preferences';
import { showToast } from '@/lib/ui/toast';

export interface ProfileForm {
  control: Control<ProfileFormValues, unknown, ProfileDetails>;
  isDirty: boolean;
  isSubmitting: boolean;
  /** Follows the birth year as it is typed. */
  isMinor: boolean;
  /** Changes the unit setting and converts what has been typed. */
  switchUnits(unitSystem: UnitSystem): void;
  /** Calls `saveDetails` when every field is valid, and reports its failure. */
  submitForm(saveDetails: (details: ProfileDetails) => Promise<void>): void;
}

export function useProfileForm(initialDetails: Partial<ProfileDetails>): ProfileForm {
  const { t } = useTranslation();
  const unitSystem = usePreferences().units;
  const [bodySize, setBodySize] = useState<BodySize>(initialDetails);
  const currentYear = new Date().getFullYear();
  const schemas = createProfileFormSchemas({ unitSystem, bodySize, currentYear }, t);
  const { control, formState, getValues, setValue, clearErrors, handleSubmit } = useForm({
    resolver: zodResolver(schemas.form),
    defaultValues: formatProfileForm(initialDetails, unitSystem),
  });
  const birthYear = schemas.birthYear.safeParse(useWatch({ control, name: 'birthYear' })).data;
  const isMinorBirthYear = birthYear !== undefined && isMinor(birthYear, currentYear);

  function switchUnits(nextUnitSystem: UnitSystem): void {
    const heightCm = schemas.height.safeParse(getValues('height')).data;
    const weightKg = schemas.weight.safeParse(getValues('weight')).data;
    const { height, weight } = formatProfileForm({ heightCm, weightKg }, nextUnitSystem);
    if (heightCm !== undefined) setValue('height', height);
    if (weightKg !== undefined) setValue('weight', weight);
    clearErrors(['height', 'weight']);
    setBodySize({ heightCm, weightKg });
    updatePreferences({ units: nextUnitSystem });
  }

  const submitForm: ProfileForm['submitForm'] = (saveDetails) => {
    const submitDetails = handleSubmit((details) =>
      saveDetails({ ...details, schoolGrade: isMinorBirthYear ? details.schoolGrade : undefined }),
    );
    submitDetails().catch(() => showToast(t('common.saveFailed'), 'error'));
  };

  return {
    control,
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    isMinor: isMinorBirthYear,
    switchUnits,
    submitForm,
  };
}
