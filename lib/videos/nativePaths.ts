import { Directory, File, Paths } from 'expo-file-system';

import type { VideoKey } from './types';

export function getAccountDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'videos', userId);
}

export function getVideoDirectory({ userId, videoId }: VideoKey): Directory {
  return new Directory(getAccountDirectory(userId), videoId);
}

export function getVideoFile(key: VideoKey, fileName: string): File {
  return new File(getVideoDirectory(key), fileName);
}

/** VisionCamera and the view recorder take paths, not `file://` URIs. */
export function getFilePath(file: File): string {
  return decodeURIComponent(file.uri.replace(/^file:\/\//, ''));
}
