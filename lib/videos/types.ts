import type { VideoRecord } from '@/core/schemas/video';

/** `recording` lasts until the MP4 exists, which on a phone is after its export. `failed` is a refused upload. */
export type VideoState = 'recording' | 'saved' | 'uploading' | 'uploaded' | 'failed';

export interface Video extends Omit<VideoRecord, 'remoteUrl'> {
  state: VideoState;
}

/** Names a video's directory. URIs are never stored: iOS moves the app's container at each update. */
export interface VideoKey {
  userId: string;
  videoId: string;
}

export interface VideoFiles {
  /** Resolves to null when the file does not exist. */
  getUri(key: VideoKey, fileName: string): Promise<string | null>;
  /** Resolves to the local URI. A failed download leaves no file under `fileName`. */
  downloadFile(key: VideoKey, fileName: string, url: string): Promise<string>;
  removeVideo(key: VideoKey): Promise<void>;
  removeAccount(userId: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export interface MediaFile {
  uri: string;
  /** The name of a browser's download. */
  name: string;
  mimeType: string;
}

export interface MediaSharer {
  saveToLibrary(file: MediaFile): Promise<'saved' | 'downloaded' | 'denied'>;
  shareFile(file: MediaFile): Promise<'shared' | 'downloaded'>;
}
