import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EntrySheet } from '@/components/health/EntrySheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { createMealFormSchema } from '@/core/input/healthForms';
import type { MealEntry } from '@/core/schemas/meal';
import { deleteRecord, saveRecord } from '@/lib/db/recordStore';
import { createEntryIdentity } from '@/lib/health/createEntryIdentity';

import { RecentMeals } from './RecentMeals';

interface MealSheetProps {
  date: string;
  /** Undefined adds a meal to `date`. */
  meal: MealEntry | undefined;
  onClose(): void;
}

export function MealSheet({ date, meal, onClose }: MealSheetProps): ReactElement {
  const { t } = useTranslation();
  // One id per sheet, so that a repeated submission stores one meal.
  const [identity] = useState(() => meal ?? { ...createEntryIdentity(), date });
  const form = useForm({
    resolver: zodResolver(createMealFormSchema(t)),
    defaultValues: { name: meal?.name ?? '', kcal: String(meal?.kcal ?? '') },
  });

  function copyMeal({ name, kcal }: MealEntry): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('name', name, options);
    form.setValue('kcal', String(kcal), options);
  }

  return (
    <EntrySheet
      title={t(meal ? 'health.diet.editMeal' : 'health.diet.addMeal')}
      form={form}
      onSave={(values) => saveRecord('meal', { ...identity, ...values })}
      onDelete={meal && (() => deleteRecord('meal', meal.id))}
      onClose={onClose}
    >
      {(submitForm) => (
        <>
          <FormTextField
            control={form.control}
            name="name"
            label={t('health.diet.name')}
            placeholder={t('health.diet.namePlaceholder')}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('kcal')}
          />
          <FormTextField
            control={form.control}
            name="kcal"
            label={t('health.metrics.calories')}
            suffix={t('health.metricUnits.calories')}
            inputMode="numeric"
            onSubmitEditing={submitForm}
          />
          {!meal && <RecentMeals onSelect={copyMeal} />}
        </>
      )}
    </EntrySheet>
  );
}
