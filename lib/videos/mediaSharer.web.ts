import { downloadBlob } from '@/lib/export/downloadBlob';

import type { MediaFile, MediaSharer } from './types';

async function readFile({ uri, name, mimeType }: MediaFile): Promise<File> {
  return new File([await (await fetch(uri)).blob()], name, { type: mimeType });
}

function downloadFile(file: File): 'downloaded' {
  downloadBlob(file, file.name);
  return 'downloaded';
}

export const MEDIA_SHARER: MediaSharer = {
  saveToLibrary: async (mediaFile) => downloadFile(await readFile(mediaFile)),
  // Many desktop browsers have no share sheet, and all refuse to open it long after the press.
  async shareFile(mediaFile) {
    const file = await readFile(mediaFile);
    if (!navigator.canShare?.({ files: [file] })) return downloadFile(file);
    try {
      await navigator.share({ files: [file] });
    } catch (error) {
      if ((error as DOMException).name !== 'AbortError') return downloadFile(file);
    }
    return 'shared';
  },
};
