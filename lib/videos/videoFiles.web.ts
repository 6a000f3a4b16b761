import { getBlobUrl, removeAccountBlobs, removeBlob, storeBlob } from './blobStorage';
import { THUMBNAIL_FILE_NAME, VIDEO_FILE_NAME } from './fileNames';
import type { VideoFiles } from './types';

export const VIDEO_FILES: VideoFiles = {
  getUri: getBlobUrl,
  async downloadFile(key, fileName, url) {
    const response = await fetch(url);
    if (!response.ok)
      throw new Error(`Downloading video ${key.videoId} failed with status ${response.status}`);
    await storeBlob(key, fileName, await response.blob());
    return (await getBlobUrl(key, fileName))!;
  },
  async removeVideo(key) {
    await Promise.all([VIDEO_FILE_NAME, THUMBNAIL_FILE_NAME].map((fileName) => removeBlob(key, fileName)));
  },
  removeAccount: removeAccountBlobs,
  async getFreeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
