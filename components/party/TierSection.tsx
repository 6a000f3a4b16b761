import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Grid } from '@/components/ui/Grid';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { countStars, isTierCrowned, MAX_STAGE_STARS } from '@/core/activities/party/progress';
import { PARTY_TIERS } from '@/core/activities/party/stages';
import type { PartyProgress } from '@/core/schemas/partyProgress';

import { StageCard } from './StageCard';

interface TierSectionProps {
  tierIndex: number;
  progress: readonly PartyProgress[];
}

export function TierSection({ tierIndex, progress }: TierSectionProps): ReactElement {
  const { t } = useTranslation();
  const tier = PARTY_TIERS[tierIndex];
  const starTotals = { stars: countStars(progress, tier), maximum: tier.length * MAX_STAGE_STARS };
  return (
    <>
      <Row style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {t(`party.tiers.${tierIndex + 1}`)}
        </Text>
        {isTierCrowned(progress, tier) ? (
          <Pill tone="gold" icon="checkmark" label={t('party.crown.badge')} />
        ) : (
          <Pill label={t('party.starsOutOf', starTotals)} />
        )}
      </Row>
      <Grid>
        {tier.map((stageId) => (
          <StageCard key={stageId} stageId={stageId} progress={progress} />
        ))}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.sm },
  title: { flex: 1 },
});
