import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/ui/Grid';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { includesTier } from '@/core/events/medalTiers';
import { MEDAL_TIERS, type MedalTier, type OfficialEvent } from '@/core/schemas/event';
import { formatNumber } from '@/lib/format';

import { MedalCard } from './MedalCard';

export function MedalTiers({
  event,
  wonTier,
}: {
  event: OfficialEvent;
  wonTier: MedalTier | undefined;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <Grid columnCount={MEDAL_TIERS.length}>
      {MEDAL_TIERS.map((tier) => (
        <MedalCard key={tier} tier={tier} isWon={includesTier(wonTier, tier)}>
          <Text variant="heading">{formatNumber(event.tiers[tier])}</Text>
          {includesTier(wonTier, tier) && (
            <Pill label={t('events.won')} icon="checkmark" tone="success" size="small" />
          )}
        </MedalCard>
      ))}
    </Grid>
  );
}
