import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvatarThumbnail } from '@/components/avatar/AvatarThumbnail';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { PublicPlayer } from '@/core/competition/publicPlayer';

export function PlayerSummary({
  player,
  headline,
}: {
  player: PublicPlayer;
  headline?: string;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.summary}>
      <AvatarThumbnail avatar={player.avatar} size={96} />
      {headline ? (
        <Text variant="number" align="center">
          {headline}
        </Text>
      ) : null}
      <Text variant="labelSmall" color="textSecondary">
        {t('common.level', { level: player.level })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center', gap: SPACING.xs } });
