import { useNavigation } from '@react-navigation/native';
import { onlineManager, useMutation } from '@tanstack/react-query';
import { t } from 'i18next';

import { getDatabase } from '@/lib/db/currentDatabase';
import { waitForRecording } from '@/lib/recording/recordingStore';
import { showToast } from '@/lib/ui/toast';
import { type DeliveryAction, deliverFile } from '@/lib/videos/deliverFile';
import { resolveVideoFile } from '@/lib/videos/resolveVideoFile';
import type { MediaFile } from '@/lib/videos/types';
import { readVideo } from '@/lib/videos/videoStore';

/**
 * Returns the props of a button that saves or shares a video, or else the file of `createFallbackFile`. The
 * video is read at the press, so the button works while the recording is still being stored.
 */
export function useVideoDelivery(
  action: DeliveryAction,
  videoId: string,
  createFallbackFile?: () => Promise<MediaFile>,
): { isLoading: boolean; onPress(): void } {
  const navigation = useNavigation();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await waitForRecording(videoId);
      const video = await getDatabase().read((executor) => readVideo(executor, videoId));
      if (video?.state === 'recording') return navigation.navigate('Video', { videoId, nextAction: action });
      const file = await (video ? resolveVideoFile(video) : createFallbackFile?.());
      if (!file) throw new Error(`Video ${videoId} does not exist`);
      await deliverFile(action, file);
    },
    onError(error) {
      console.warn(`Delivery action ${action} failed`, error);
      showToast(
        t(onlineManager.isOnline() ? `videos.delivery.${action}Failed` : 'common.needsConnection'),
        'error',
      );
    },
  });
  return { isLoading: isPending, onPress: () => mutate() };
}
