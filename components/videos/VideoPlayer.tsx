import { onlineManager, useQuery } from '@tanstack/react-query';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineState } from '@/components/ui/OfflineState';
import { QueryState } from '@/components/ui/QueryState';
import { COLORS, RADII } from '@/constants/theme';
import { getPlaybackUri } from '@/lib/videos/resolveVideoFile';
import type { Video } from '@/lib/videos/types';

function Playback({ uri, onRetry }: { uri: string; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play());
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  if (status === 'error') {
    if (!onlineManager.isOnline()) return <OfflineState onRetry={onRetry} />;
    return (
      <EmptyState
        icon="videocam-off"
        title={t('videos.playbackFailed')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  return (
    <View style={styles.frame}>
      <VideoView
        player={player}
        playsInline
        contentFit="contain"
        fullscreenOptions={{ enable: true }}
        style={styles.video}
      />
    </View>
  );
}

/** Fills the remaining height. */
export function VideoPlayer({ video }: { video: Video }): ReactElement {
  const query = useQuery({
    queryKey: ['playbackUri', video.id],
    queryFn: () => getPlaybackUri(video),
    // A new URL would restart the playback, and a kept one may have expired by the next visit.
    staleTime: Infinity,
    gcTime: 0,
  });
  return (
    <QueryState query={query}>
      {(uri) => <Playback key={query.dataUpdatedAt} uri={uri} onRetry={() => void query.refetch()} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: COLORS.card, borderRadius: RADII.card, flex: 1, overflow: 'hidden' },
  video: { height: '100%', position: 'absolute', width: '100%' },
});
