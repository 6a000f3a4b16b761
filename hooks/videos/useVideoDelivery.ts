import { useNavigation } from '@react-navigation/native';

import { resolveVideoFile } from '@/lib/videos/resolveVideoFile';
import type { Video } from '@/lib/videos/types';

import { type DeliveryAction, useFileDelivery } from './useFileDelivery';

interface VideoDelivery {
  isPending: boolean;
  /** A raw recording is exported first. */
  deliverVideo(video: Video): void;
}

export function useVideoDelivery(action: DeliveryAction): VideoDelivery {
  const navigation = useNavigation();
  const { mutate, isPending } = useFileDelivery(action);
  return {
    isPending,
    deliverVideo(video) {
      if (video.state === 'recording')
        navigation.navigate('Video', { videoId: video.id, nextAction: action });
      else mutate(() => resolveVideoFile(video));
    },
  };
}
