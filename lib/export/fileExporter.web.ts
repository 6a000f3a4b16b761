import { downloadBlob } from './downloadBlob';
import type { FileExporter } from './types';

export const FILE_EXPORTER: FileExporter = {
  exportFile: async ({ name, mimeType, text }) => downloadBlob(new Blob([text], { type: mimeType }), name),
};
