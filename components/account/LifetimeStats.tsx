import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { StatCard } from '@/components/ui/StatCard';
import { computeSum } from '@/core/math/scalar';
import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { readLifetimeTotals, type Totals } from '@/lib/db/totalQueries';
import { formatNumber } from '@/lib/format';

function sumField(totals: Totals[], field: keyof Totals): number {
  return computeSum(totals.map((total) => total[field]));
}

export function LifetimeStats(): ReactElement {
  const { t } = useTranslation();

  return (
    <QueryState query={useLocalQuery(['lifetimeTotals'], readLifetimeTotals)}>
      {(totals) => (
        <Row gap="sm">
          <StatCard label={t('account.sessions')} value={formatNumber(sumField(totals, 'sessionCount'))} />
          <StatCard
            label={t('account.minutes')}
            value={formatNumber(Math.floor(sumField(totals, 'durationSec') / 60))}
          />
          <StatCard label={t('account.calories')} value={formatNumber(sumField(totals, 'calories'))} />
        </Row>
      )}
    </QueryState>
  );
}
