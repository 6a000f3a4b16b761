import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DayPager } from '@/components/health/DayPager';
import { EntrySheet } from '@/components/health/EntrySheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { createWeightFormSchema } from '@/core/input/healthForms';
import type { WeightEntry } from '@/core/schemas/weight';
import { toDisplayValue } from '@/core/units/units';
import { useProfile } from '@/hooks/profile/useProfile';
import { useUnit } from '@/hooks/settings/useUnit';
import { createEntryIdentity } from '@/lib/health/createEntryIdentity';
import { deleteWeight, saveWeight } from '@/lib/health/weightStore';

interface WeightSheetProps {
  /** Undefined adds an entry. */
  entry?: WeightEntry;
  onClose(): void;
}

export function WeightSheet({ entry, onClose }: WeightSheetProps): ReactElement {
  const { t } = useTranslation();
  const { weightKg } = useProfile();
  const { unit, label: unitLabel } = useUnit('weight');
  const [initialEntry] = useState(() => entry ?? { ...createEntryIdentity(), weightKg });
  const form = useForm({
    resolver: zodResolver(createWeightFormSchema(unit, initialEntry.weightKg, t)),
    defaultValues: { date: initialEntry.date, weight: String(toDisplayValue(initialEntry.weightKg, unit)) },
  });

  return (
    <EntrySheet
      title={t(entry ? 'health.weight.edit' : 'health.weight.add')}
      form={form}
      onSave={(values) => saveWeight({ ...initialEntry, ...values })}
      onDelete={entry && (() => deleteWeight(entry.id))}
      onClose={onClose}
    >
      {(submitForm) => (
        <>
          <Controller
            control={form.control}
            name="date"
            render={({ field }) => <DayPager date={field.value} onChange={field.onChange} />}
          />
          <FormTextField
            control={form.control}
            name="weight"
            label={t('profile.weight')}
            suffix={unitLabel}
            hint={t('health.weight.hint')}
            inputMode="decimal"
            selectTextOnFocus
            onSubmitEditing={submitForm}
          />
        </>
      )}
    </EntrySheet>
  );
}
