import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { LAYOUT, SPACING } from '@/constants/theme';
import { useVideoDelivery } from '@/hooks/videos/useVideoDelivery';
import { useVideoUpload } from '@/hooks/videos/useVideoUpload';
import { describeVideo } from '@/lib/videos/describeVideo';
import type { Video } from '@/lib/videos/types';

import { DeleteVideoButton } from './DeleteVideoButton';
import { VideoStatePill } from './VideoStatePill';
import { VideoThumbnail } from './VideoThumbnail';

export function VideoRow({ video }: { video: Video }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sharing = useVideoDelivery('share', video.id);
  const upload = useVideoUpload(video);
  const { title, subtitle } = describeVideo(video);

  return (
    <View testID="video-row">
      <Card style={styles.card} onPress={() => navigation.navigate('Video', { videoId: video.id })}>
        <VideoThumbnail video={video} />
        <View style={styles.summary}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption">{subtitle}</Text>
          <VideoStatePill state={video.state} />
        </View>
      </Card>
      <Row gap="sm" style={styles.actions}>
        {upload && (
          <IconButton icon={video.state === 'failed' ? 'refresh' : 'cloud-upload-outline'} {...upload} />
        )}
        <IconButton
          icon="share-outline"
          label={t('common.share')}
          disabled={sharing.isLoading}
          onPress={sharing.onPress}
        />
        <DeleteVideoButton video={video} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.sm },
  summary: {
    alignItems: 'flex-start',
    flex: 1,
    gap: SPACING.xs,
    paddingBottom: LAYOUT.touchTarget + SPACING.sm,
    paddingTop: SPACING.xs,
  },
  // Outside the card, because a button cannot contain buttons.
  actions: { bottom: SPACING.md, position: 'absolute', right: SPACING.md },
});
