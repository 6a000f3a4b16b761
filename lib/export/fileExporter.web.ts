import { downloadBlob } from './downloadBlob';

export const FILE_EXPORTER = {
  exportFile: async ({ name, mimeType, text }) => downloadBlob(new Blob([text], { type: mimeType }), name),
};
