import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { UNIT_SYSTEMS } from '@/core/units/units';
import type { ProfileForm } from '@/hooks/profile/useProfileForm';
import { usePreferences } from '@/hooks/settings/usePreferences';
import { useUnit } from '@/hooks/settings/useUnit';

import { LabeledControl } from './LabeledControl';

export function BodySizeFields({ form, onSubmit }: { form: ProfileForm; onSubmit(): void }): ReactElement {
  const { t } = useTranslation();
  const { units } = usePreferences();
  const weightUnit = useUnit('weight');
  const fieldProps = {
    control: form.control,
    inputMode: 'decimal',
    onSubmitEditing: onSubmit,
    containerStyle: styles.field,
  } as const;

  return (
    <>
      <LabeledControl label={t('profile.unitSystem')}>
        <SegmentedControl
          label={t('profile.unitSystem')}
          options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`profile.unitSystems.${value}`) }))}
          value={units}
          onChange={form.switchUnits}
        />
      </LabeledControl>
      <Row align="flex-start" style={styles.fields}>
        {units === 'metric' ? (
          <FormTextField
            {...fieldProps}
            name="height.centimeters"
            label={t('profile.height')}
            suffix={t('profile.units.cm')}
          />
        ) : (
          <>
            <FormTextField
              {...fieldProps}
              name="height.feet"
              label={t('profile.heightFeet')}
              suffix={t('profile.units.ft')}
            />
            <FormTextField
              {...fieldProps}
              name="height.inches"
              label={t('profile.heightInches')}
              suffix={t('profile.units.in')}
            />
          </>
        )}
        <FormTextField {...fieldProps} name="weight" label={t('profile.weight')} suffix={weightUnit.label} />
      </Row>
      <Text variant="caption">{t('profile.bodyHint')}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexWrap: 'wrap' },
  field: { flexBasis: '40%', flexGrow: 1 },
});
