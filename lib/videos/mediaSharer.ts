import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import type { MediaSharer } from './types';

const IS_WRITE_ONLY = true;

export const MEDIA_SHARER: MediaSharer = {
  async saveToLibrary({ uri }) {
    if (!(await requestPermissionsAsync(IS_WRITE_ONLY)).granted) return 'denied';
    await Asset.create(uri);
    return 'saved';
  },
  async shareFile({ uri, mimeType }) {
    await shareAsync(uri, { mimeType });
    return 'shared';
  },
};
