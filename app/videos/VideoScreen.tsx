import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { DeleteVideoButton } from '@/components/videos/DeleteVideoButton';
import { VideoButtons } from '@/components/videos/VideoButtons';
import { VideoExport } from '@/components/videos/VideoExport';
import { VideoPlayer } from '@/components/videos/VideoPlayer';
import { useVideo } from '@/hooks/videos/useVideo';
import { useVideoDelivery } from '@/hooks/videos/useVideoDelivery';
import type { DeliveryAction } from '@/lib/videos/deliverFile';
import { describeVideo } from '@/lib/videos/describeVideo';
import type { Video } from '@/lib/videos/types';
import type { ScreenProps } from '@/types/navigation';

/** Plays a video. A raw recording is exported first, and `nextAction` follows that export. */
export function VideoScreen({
  route,
}: ScreenProps<{ videoId: string; nextAction?: DeliveryAction }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { videoId, nextAction } = route.params;
  const query = useVideo(videoId);
  const { onPress: deliverVideo } = useVideoDelivery(nextAction ?? 'share', videoId);
  const playableVideo = query.data?.state === 'recording' ? null : query.data;

  function renderVideo(video: Video | null): ReactElement {
    if (!video)
      return (
        <EmptyState
          icon="videocam-off"
          title={t('videos.missing.title')}
          message={t('videos.missing.message')}
        />
      );
    if (video.state !== 'recording') return <VideoPlayer video={video} />;
    return <VideoExport key={videoId} videoId={videoId} onDone={() => nextAction && deliverVideo()} />;
  }

  return (
    <Screen
      {...(query.data ? describeVideo(query.data) : { title: t('common.tabs.videos') })}
      isScrollable={false}
      headerRight={playableVideo && <DeleteVideoButton video={playableVideo} onDeleted={navigation.goBack} />}
      footer={playableVideo && <VideoButtons video={playableVideo} />}
    >
      <QueryState query={query}>{renderVideo}</QueryState>
    </Screen>
  );
}
