import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CrownCard } from '@/components/party/CrownCard';
import { TierSection } from '@/components/party/TierSection';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { hasCrown } from '@/core/activities/party/progress';
import { PARTY_TIERS } from '@/core/activities/party/stages';
import { useRecords } from '@/hooks/data/useRecords';

export function PartyScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRecords('partyProgress');
  return (
    <Screen title={t('party.title')} subtitle={t('party.subtitle')}>
      <QueryState query={query}>
        {(progress) => (
          <>
            <CrownCard isWon={hasCrown(progress)} />
            {PARTY_TIERS.map((_, tierIndex) => (
              <TierSection key={tierIndex} tierIndex={tierIndex} progress={progress} />
            ))}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
