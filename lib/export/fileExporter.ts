import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExporter } from './types';

const EXPORT_DIRECTORY_NAME = 'exports';

export const FILE_EXPORTER: FileExporter = {
  // The file outlives the share sheet, because the receiving Android app may read it later.
  async exportFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  removeCopies() {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
