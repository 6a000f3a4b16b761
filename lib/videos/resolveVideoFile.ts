import { getLocalDate } from '@/core/time/localDate';
import { getDatabase } from '@/lib/db/currentDatabase';
import { getServices } from '@/lib/services';

import { VIDEO_FILE_NAME } from './fileNames';
import type { MediaFile, Video, VideoKey } from './types';
import { VIDEO_FILES } from './videoFiles';
import { addLocalVideo } from './videoStore';

export function getVideoKey(videoId: string): VideoKey {
  return { userId: getDatabase().userId, videoId };
}

async function getRemoteUrl({ id, state }: Video): Promise<string> {
  const mediaStore = state === 'uploaded' ? await getServices().loadMediaStore() : null;
  if (!mediaStore) throw new Error(`Video ${id} has neither a local nor a remote file`);
  return mediaStore.getUrl(id);
}

export async function getPlaybackUri(video: Video): Promise<string> {
  return (await VIDEO_FILES.getUri(getVideoKey(video.id), VIDEO_FILE_NAME)) ?? getRemoteUrl(video);
}

async function downloadVideo(video: Video): Promise<string> {
  const url = await getRemoteUrl(video);
  await addLocalVideo(getDatabase(), video);
  return VIDEO_FILES.downloadFile(getVideoKey(video.id), VIDEO_FILE_NAME, url);
}

/** Returns the local MP4, after downloading it if it was recorded on another device. */
export async function resolveVideoFile(video: Video): Promise<MediaFile> {
  return {
    uri: (await VIDEO_FILES.getUri(getVideoKey(video.id), VIDEO_FILE_NAME)) ?? (await downloadVideo(video)),
    name: `hopcade-${video.activity}-${getLocalDate(new Date(video.startedAt))}.mp4`,
    mimeType: 'video/mp4',
  };
}
