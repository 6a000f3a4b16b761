import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RunFigures } from '@/components/running/RunFigures';
import { Grid } from '@/components/ui/Grid';
import { StatCard } from '@/components/ui/StatCard';
import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import { hasComparableResult } from '@/core/history/sessionSummary';
import type { SessionRecord } from '@/core/schemas/session';
import { formatClock } from '@/core/session/formatClock';
import type { UnitSystem } from '@/core/units/units';
import { usePreferences } from '@/hooks/settings/usePreferences';
import { formatNumber } from '@/lib/format';
import { isTimeTrial } from '@/lib/session/describeResult';
import { formatMeasurement } from '@/lib/session/formatSession';

function hasScore(record: SessionRecord): boolean {
  return (
    ACTIVITY_DEFINITIONS[record.activity].maxScorePerSec > 0 &&
    (record.score > 0 || hasComparableResult(record))
  );
}

function getRatePerMin(record: SessionRecord): number {
  return (60 * record.count) / record.players / Math.max(1, record.durationSec);
}

/** Returns the formatted figures by id; a figure that does not apply to the activity is false. */
function getFigures(
  record: SessionRecord,
  unitSystem: UnitSystem,
  t: TFunction,
): Record<string, string | false> {
  const { rankingField } = ACTIVITY_DEFINITIONS[record.activity];
  const { statistics, measurement } = record;
  const hasCombo = record.maxCombo > 0 || record.missCount > 0;
  const measurementText = measurement !== undefined && formatMeasurement(measurement, unitSystem);
  return {
    match:
      'wins' in statistics &&
      !('rank' in statistics) &&
      record.playerMode === 'solo' &&
      record.isCompleted &&
      t(statistics.wins > 0 ? 'activity.result.won' : 'activity.result.lost'),
    matchPoints: 'pointsWon' in statistics && `${statistics.pointsWon} : ${statistics.pointsLost}`,
    rank: 'rank' in statistics && `#${statistics.rank}`,
    measurement: !isTimeTrial(record) && measurementText,
    level: 'level' in statistics && formatNumber(statistics.level),
    time: (isTimeTrial(record) && measurementText) || formatClock(record.durationSec),
    calories: formatNumber(record.calories, 1),
    combo: hasCombo && formatNumber(record.maxCombo),
    count: rankingField === 'score' && formatNumber(record.count),
    score: rankingField === 'count' && hasScore(record) && formatNumber(record.score),
    rate:
      rankingField === 'count' &&
      hasScore(record) &&
      hasComparableResult(record) &&
      formatNumber(getRatePerMin(record)),
    misses: hasCombo && formatNumber(record.missCount),
  };
}

export function ResultStats({ record }: { record: SessionRecord }): ReactElement {
  const { t } = useTranslation();
  const { units } = usePreferences();
  const getLabel = (id: string): string =>
    t(
      id === 'count'
        ? `${ACTIVITY_DEFINITIONS[record.activity].textKey}.countLabel`
        : `activity.figures.${id}`,
    );
  return (
    <>
      {'distanceM' in record.statistics && (
        <RunFigures distanceM={record.statistics.distanceM} cadencePerMin={getRatePerMin(record)} />
      )}
      <Grid columnCount={hasScore(record) ? 3 : 2} fillsLastRow>
        {Object.entries(getFigures(record, units, t)).map(
          ([id, value]) =>
            value !== false && (
              <StatCard key={id} label={getLabel(id)} value={value} testID={`result-${id}`} />
            ),
        )}
      </Grid>
    </>
  );
}
