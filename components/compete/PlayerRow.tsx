import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvatarThumbnail } from '@/components/avatar/AvatarThumbnail';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { COLORS, type ColorName, RADII, SPACING } from '@/constants/theme';
import type { PublicPlayer } from '@/core/competition/publicPlayer';
import { useAuthUser } from '@/hooks/auth/useAuthUser';
import { formatNumber } from '@/lib/format';

const PODIUM_COLORS: ColorName[] = ['highlight', 'text', 'warning'];

interface PlayerRowProps {
  player: PublicPlayer;
  rank?: number;
  value?: number;
  subtitle?: string;
  /** It must not hold a control when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
  testID?: string;
}

/** The signed-in user's own row is outlined and reads "You". */
export function PlayerRow({
  player,
  rank,
  value,
  subtitle,
  trailing,
  onPress,
  testID = 'player-row',
}: PlayerRowProps): ReactElement {
  const { t } = useTranslation();
  const isOwn = player.userId === useAuthUser()?.uid;

  return (
    <Card
      tint={isOwn ? COLORS.accent : undefined}
      onPress={onPress}
      style={[styles.row, isOwn && styles.own]}
      testID={testID}
    >
      {rank !== undefined && (
        <Text
          variant="label"
          color={PODIUM_COLORS[rank - 1] ?? 'textSecondary'}
          align="center"
          style={styles.rank}
          testID="player-rank"
        >
          {formatNumber(rank)}
        </Text>
      )}
      <AvatarThumbnail avatar={player.avatar} size={36} />
      <View style={styles.name}>
        <Text variant="label" numberOfLines={2}>
          {isOwn ? t('compete.you') : player.nickname}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {value !== undefined && (
        <Text variant="heading" testID="player-value">
          {formatNumber(value)}
        </Text>
      )}
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: RADII.control,
    flexDirection: 'row',
    gap: 10,
    minHeight: 58,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  own: { borderColor: COLORS.accent },
  rank: { minWidth: 24 },
  name: { flex: 1 },
});
