import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { StatCard } from '@/components/ui/StatCard';
import { toDisplayValue } from '@/core/units/units';
import { useUnit } from '@/hooks/settings/useUnit';
import { formatNumber } from '@/lib/format';

export function RunFigures({
  distanceM,
  cadencePerMin,
}: {
  distanceM: number;
  cadencePerMin: number;
}): ReactElement {
  const { t } = useTranslation();
  const { unit, label } = useUnit('distance');
  return (
    <Row>
      <StatCard
        label={t('running.distance')}
        value={toDisplayValue(distanceM, unit).toFixed(unit.decimalCount)}
        unit={label}
        testID="run-distance"
      />
      <StatCard
        label={t('running.cadence')}
        value={formatNumber(cadencePerMin)}
        unit={t('running.stepsPerMin')}
        testID="run-cadence"
      />
    </Row>
  );
}
