import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActivityArtwork } from '@/components/history/ActivityArtwork';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING, TINTS } from '@/constants/theme';
import type { RoomSummary } from '@/core/arena/room';
import { useJoinRoom } from '@/hooks/arena/useJoinRoom';
import { describeRoom } from '@/lib/arena/describeRoom';
import { formatRoomTitle } from '@/lib/arena/formatRoomTitle';

export function RoomInvitation({ summary }: { summary: RoomSummary }): ReactElement {
  const { t } = useTranslation();
  const { joinRoom, isPending } = useJoinRoom();

  return (
    <>
      <Card tint={TINTS.red} style={styles.card}>
        <ActivityArtwork activityId={summary.activity} size={96} />
        <Text role="heading" variant="title" align="center">
          {formatRoomTitle(summary)}
        </Text>
        <Text color="textSecondary" align="center">
          {describeRoom(summary)}
        </Text>
      </Card>
      <Button label={t('arena.joinRoom')} isLoading={isPending} onPress={() => joinRoom(summary.code)} />
      <Text variant="caption" align="center">
        {t('arena.privacy')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', paddingVertical: SPACING.xxl } });
