import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerSection } from '@/components/compete/PlayerSection';
import { MatchRow } from '@/components/pk/MatchRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { StatCard } from '@/components/ui/StatCard';
import { hasKnownActivity } from '@/core/competition/hasKnownActivity';
import { PK_OUTCOMES } from '@/core/competition/pk';
import { useServerQuery } from '@/hooks/data/useServerQuery';
import { formatNumber } from '@/lib/format';

export function PkHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useServerQuery('getPkHistory', {});

  return (
    <Screen title={t('pk.history')}>
      <QueryState query={query}>
        {({ totals, matches }) => (
          <>
            <Row gap="sm">
              {PK_OUTCOMES.map((outcome) => (
                <StatCard
                  key={outcome}
                  label={t(`pk.outcomes.${outcome}`)}
                  value={formatNumber(totals[outcome])}
                  testID={`total-${outcome}`}
                />
              ))}
            </Row>
            {matches.length === 0 ? (
              <EmptyState
                icon="flash"
                title={t('pk.emptyHistoryTitle')}
                message={t('pk.emptyHistoryMessage')}
              />
            ) : (
              <PlayerSection title={t('pk.latestMatches')}>
                {matches.filter(hasKnownActivity).map((match) => (
                  <MatchRow key={match.id} match={match} />
                ))}
              </PlayerSection>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
