import { downloadBlob } from '@/lib/export/downloadBlob';

async function readFile({ uri, name, mimeType }) {
  return new File([await (await fetch(uri)).blob()], name, { type: mimeType });
}

function downloadFile(file) {
  downloadBlob(file, file.name);
  return 'downloaded';
}

export const MEDIA_SHARER = {
  saveToLibrary: async (mediaFile) => downloadFile(await readFile(mediaFile)),
  // Many desktop browsers have no share sheet, and all refuse to open it long after the press.
  async shareFile(mediaFile) {
    const file = await readFile(mediaFile);
    if (!navigator.canShare?.({ files: [file] })) return downloadFile(file);
    try {
      await navigator.share({ files: [file] });
    } catch (error) {
      if (error.name !== 'AbortError') return downloadFile(file);
    }
    return 'shared';
  },
};
