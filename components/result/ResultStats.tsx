import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RunFigures } from '@/components/running/RunFigures';
import { Grid } from '@/components/ui/Grid';
import { StatCard } from '@/components/ui/StatCard';
import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { SessionRecord } from '@/core/schemas/session';
import { formatClock } from '@/core/session/formatClock';
import { formatNumber } from '@/lib/format';
import { formatMeasurement } from '@/lib/session/formatSession';

function hasScore(record: SessionRecord): boolean {
  return ACTIVITY_DEFINITIONS[record.activity].maxScorePerSec > 0;
}

function getRatePerMin(record: SessionRecord): number {
  return (60 * record.count) / record.players / Math.max(1, record.durationSec);
}

/** Returns the formatted figures by id; a figure that does not apply to the activity is false. */
function getFigures(record: SessionRecord, t: TFunction): Record<string, string | false> {
  const { rankingField } = ACTIVITY_DEFINITIONS[record.activity];
  const { statistics, measurement } = record;
  const hasCombo = record.maxCombo > 0 || record.missCount > 0;
  return {
    match:
      'wins' in statistics &&
      !('rank' in statistics) &&
      record.playerMode === 'solo' &&
      record.isCompleted &&
      t(statistics.wins > 0 ? 'activity.result.won' : 'activity.result.lost'),
    rank: 'rank' in statistics && `#${statistics.rank}`,
    measurement: measurement !== undefined && formatMeasurement(measurement),
    level: 'level' in statistics && formatNumber(statistics.level),
    time: formatClock(record.durationSec),
    calories: formatNumber(record.calories, 1),
    combo: hasCombo && formatNumber(record.maxCombo),
    count: rankingField === 'score' && formatNumber(record.count),
    score: rankingField === 'count' && hasScore(record) && formatNumber(record.score),
    rate: rankingField === 'count' && hasScore(record) && formatNumber(getRatePerMin(record)),
    misses: hasCombo && formatNumber(record.missCount),
  };
}

export function ResultStats({ record }: { record: SessionRecord }): ReactElement {
  const { t } = useTranslation();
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
      <Grid columnCount={hasScore(record) ? 3 : 2}>
        {Object.entries(getFigures(record, t)).map(
          ([id, value]) =>
            value !== false && (
              <StatCard key={id} label={getLabel(id)} value={value} testID={`result-${id}`} />
            ),
        )}
      </Grid>
    </>
  );
}
