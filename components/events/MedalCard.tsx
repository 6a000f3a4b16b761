import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MEDAL_ART } from '@/assets/art/medals';
import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { COLORS, SPACING, TINTS } from '@/constants/theme';
import type { MedalTier } from '@/core/schemas/event';

const TIER_TINTS = { bronze: TINTS.orange, silver: COLORS.text, gold: TINTS.yellow };

interface MedalCardProps {
  tier: MedalTier;
  isWon: boolean;
  onPress?(): void;
  children: ReactNode;
}

export function MedalCard({ tier, isWon, onPress, children }: MedalCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card
      testID={`medal-${tier}`}
      tint={isWon ? TIER_TINTS[tier] : undefined}
      onPress={onPress}
      style={styles.card}
    >
      <Artwork art={MEDAL_ART[tier]} size={60} style={!isWon && styles.dimmed} />
      <Text variant="overline">{t(`events.tiers.${tier}`)}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  dimmed: { opacity: 0.4 },
});
