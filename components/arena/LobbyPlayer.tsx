import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvatarThumbnail } from '@/components/avatar/AvatarThumbnail';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII } from '@/constants/theme';
import type { Participant } from '@/core/arena/room';
import type { PublicPlayer } from '@/core/competition/publicPlayer';
import { useAppearance } from '@/hooks/activity/useAppearance';

const PRESENCE_COLORS = { framed: 'success', unframed: 'warning', offline: 'textSecondary' } as const;

interface LobbyPlayerProps extends Pick<Participant, 'isConnected' | 'isFramed'> {
  player: PublicPlayer;
  isOwn: boolean;
}

export function LobbyPlayer({ player, isOwn, isConnected, isFramed }: LobbyPlayerProps): ReactElement {
  const { t } = useTranslation();
  const { hasCrown } = useAppearance();
  const framing = isFramed ? 'framed' : 'unframed';
  const presence = isConnected ? framing : 'offline';
  const color = PRESENCE_COLORS[presence];

  return (
    <Row accessible gap="sm" testID="lobby-player">
      <View style={[styles.ring, { borderColor: COLORS[color] }]}>
        <AvatarThumbnail avatar={player.avatar} size={36} hasCrown={isOwn && hasCrown} />
      </View>
      <View style={styles.name}>
        <Text variant="label" numberOfLines={1}>
          {isOwn ? t('compete.you') : player.nickname}
        </Text>
        <Text variant="labelSmall" color={color}>
          {t(`arena.presence.${presence}`)}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: RADII.pill, borderWidth: 3, padding: 1 },
  name: { flex: 1 },
});
