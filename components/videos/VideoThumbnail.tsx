import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { ActivityArtwork } from '@/components/history/ActivityArtwork';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { formatClock } from '@/core/session/formatClock';
import { THUMBNAIL_FILE_NAME } from '@/lib/videos/fileNames';
import { getVideoKey } from '@/lib/videos/resolveVideoFile';
import type { Video } from '@/lib/videos/types';
import { VIDEO_FILES } from '@/lib/videos/videoFiles';

/** The last frame, or the activity's picture for a video that has none on this device. */
export function VideoThumbnail({ video }: { video: Video }): ReactElement {
  const isPlayable = video.state !== 'recording';
  const { data: uri } = useQuery({
    queryKey: ['videoThumbnail', video.id],
    queryFn: () => VIDEO_FILES.getUri(getVideoKey(video.id), THUMBNAIL_FILE_NAME),
    enabled: isPlayable,
    staleTime: Infinity,
  });

  return (
    <View style={styles.frame}>
      {uri ? (
        <Image aria-hidden testID="video-thumbnail" source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <ActivityArtwork activityId={video.activity} size={52} />
      )}
      {video.durationSec > 0 && (
        <Row gap="xs" style={styles.duration}>
          {isPlayable && <Icon name="play" size={11} />}
          <Text variant="labelSmall">{formatClock(video.durationSec)}</Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    backgroundColor: COLORS.cardRaised,
    borderRadius: RADII.small,
    height: 136,
    justifyContent: 'center',
    overflow: 'hidden',
    width: 96,
  },
  duration: {
    backgroundColor: COLORS.scrim,
    borderRadius: RADII.pill,
    bottom: SPACING.xs,
    left: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    position: 'absolute',
  },
});
