import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { MOVE_DURATION_RANGE_SEC } from '@/core/schemas/routine';
import { formatMoveDuration } from '@/lib/fitness/formatWorkout';

const COMMON_DURATIONS_SEC = [15, 30, 45, 60, 120, 300];
const STEP_SEC = 5;

interface DurationPickerProps {
  durationSec: number;
  onChange(durationSec: number): void;
}

export function DurationPicker({ durationSec, onChange }: DurationPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row justify="space-between">
        <Text variant="label">{t('fitness.move.duration')}</Text>
        <Stepper
          label={t('fitness.move.duration')}
          value={durationSec}
          step={STEP_SEC}
          formatValue={formatMoveDuration}
          onChange={onChange}
          {...MOVE_DURATION_RANGE_SEC}
        />
      </Row>
      <SegmentedControl
        label={t('fitness.builder.commonDurations')}
        options={COMMON_DURATIONS_SEC.map((value) => ({ value, label: formatMoveDuration(value) }))}
        value={durationSec}
        onChange={onChange}
      />
    </>
  );
}
