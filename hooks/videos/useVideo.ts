import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import type { Video } from '@/lib/videos/types';
import { readVideo } from '@/lib/videos/videoStore';

/** The data is null for an unknown or deleted id. A video has the id of its session. */
export function useVideo(videoId: string): UseQueryResult<Video | null> {
  return useLocalQuery(['video', videoId], (executor) => readVideo(executor, videoId));
}
