import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { createNumberField } from '@/core/input/fieldSchemas';
import { COUNT_TARGET_RANGE } from '@/core/schemas/session';
import { formatNumber } from '@/lib/format';

const COMMON_TARGETS = [50, 100, 200, 500, 1000];

interface CountTargetSheetProps {
  initialTarget: number;
  onSubmit(target: number): void;
  onClose(): void;
}

export function CountTargetSheet({ initialTarget, onSubmit, onClose }: CountTargetSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { target: String(initialTarget) },
    resolver: zodResolver(
      z.object({ target: createNumberField({ ...COUNT_TARGET_RANGE, isInteger: true }, t) }),
    ),
  });
  const submitForm = (): void => void handleSubmit(({ target }) => onSubmit(target))();

  return (
    <Sheet
      isVisible
      title={t('activity.setup.countTitle')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={submitForm} />}
    >
      <ChipRow
        label={t('activity.setup.commonTargets')}
        options={COMMON_TARGETS.map((value) => ({ value, label: formatNumber(value) }))}
        value={initialTarget}
        onChange={onSubmit}
      />
      <FormTextField
        control={control}
        name="target"
        label={t('activity.setup.countTarget')}
        inputMode="numeric"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
