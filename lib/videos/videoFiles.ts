import { type Directory, File, Paths } from 'expo-file-system';

import { getAccountDirectory, getVideoDirectory, getVideoFile } from './nativePaths';
import type { VideoFiles } from './types';

async function removeDirectory(directory: Directory): Promise<void> {
  if (directory.exists) directory.delete();
}

export const VIDEO_FILES: VideoFiles = {
  async getUri(key, fileName) {
    const file = getVideoFile(key, fileName);
    return file.exists ? file.uri : null;
  },
  async downloadFile(key, fileName, url) {
    getVideoDirectory(key).create({ intermediates: true, idempotent: true });
    // Android leaves a partial file behind when a download fails.
    const download = await File.downloadFileAsync(url, getVideoFile(key, `${fileName}.part`), {
      idempotent: true,
    });
    const file = getVideoFile(key, fileName);
    await download.move(file, { overwrite: true });
    return file.uri;
  },
  removeVideo: (key) => removeDirectory(getVideoDirectory(key)),
  removeAccount: (userId) => removeDirectory(getAccountDirectory(userId)),
  getFreeBytes: async () => Paths.availableDiskSpace,
};
