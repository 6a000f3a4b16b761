import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import type { Participant } from '@/core/arena/room';

const DIGIT_WIDTH = 22;

interface LiveRankingProps {
  rows: readonly Participant[];
  userId: string;
  isOffline: boolean;
}

/** The ranking over the game, in type that is legible from 3 m. Offline, only the own count is current. */
export function LiveRanking({ rows, userId, isOffline }: LiveRankingProps): ReactElement {
  const { t } = useTranslation();
  const rankWidth = DIGIT_WIDTH * String(rows.at(-1)?.rank ?? 1).length;

  return (
    <View role="group" aria-label={t('arena.liveRanking')} style={styles.panel}>
      {isOffline && (
        <Text variant="title" color="warning" align="center" numberOfLines={1} style={styles.text}>
          {t('arena.presence.offline')}
        </Text>
      )}
      {rows.map(({ player, rank, total, isConnected, isFinal }, index) => {
        const isOwn = player?.userId === userId;
        const color = isOwn || isConnected || isFinal ? 'text' : 'textSecondary';
        if (isOffline && !isOwn) return null;
        return (
          <Row key={index} accessible style={[styles.row, isOwn && styles.ownRow]} testID="live-row">
            <Text
              variant="title"
              color={rank === 1 && !isOwn ? 'highlight' : color}
              style={[styles.text, { minWidth: rankWidth }]}
            >
              {isOffline ? '–' : rank}
            </Text>
            <Text variant="title" color={color} numberOfLines={1} style={[styles.text, styles.name]}>
              {isOwn ? t('compete.you') : player?.nickname}
            </Text>
            <Text variant="title" color={color} style={styles.text}>
              {total}
            </Text>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: COLORS.scrim, borderRadius: RADII.control, padding: SPACING.xs },
  row: { borderRadius: RADII.small, paddingHorizontal: SPACING.sm },
  ownRow: { backgroundColor: COLORS.accentStrong },
  text: { fontSize: 32, fontVariant: ['tabular-nums'], lineHeight: 38 },
  name: { flex: 1 },
});
