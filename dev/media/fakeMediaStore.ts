import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { ApiError } from '@/core/api/errors';
import { DEV_HOST } from '@/dev/devHost';
import { PORTS } from '@/dev/ports';
import { getDatabase } from '@/lib/db/currentDatabase';
import type { MediaStore } from '@/lib/videos/mediaStore';
import { waitForDuration } from '@/lib/waitForDuration';

import { readLocalFile } from './readLocalFile';

export type FakeUploadBehavior = 'succeed' | 'slow' | 'refuse';

const SLOW_UPLOAD_DURATION_MS = 120_000;

export const fakeMediaSettings = createStore<{ behavior: FakeUploadBehavior }>()(
  persist((): { behavior: FakeUploadBehavior } => ({ behavior: 'succeed' }), {
    name: 'devMedia',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** A slow upload ends early when the behaviour is changed. */
async function delayUpload(): Promise<void> {
  let unsubscribe!: () => void;
  const change = new Promise((resolve) => (unsubscribe = fakeMediaSettings.subscribe(resolve)));
  await Promise.race([change, waitForDuration(SLOW_UPLOAD_DURATION_MS)]);
  unsubscribe();
}

function getUrl(videoId: string): string {
  return `http://${DEV_HOST}:${PORTS.media}/${getDatabase().userId}/${videoId}.mp4`;
}

async function sendRequest(url: string, options: RequestInit): Promise<void> {
  const response = await fetch(url, options).catch(() => {
    throw new ApiError('needs-connection', `${options.method} ${url} did not reach the media server`);
  });
  if (!response.ok) throw new Error(`${options.method} ${url} failed with status ${response.status}`);
}

export const FAKE_MEDIA_STORE: MediaStore = {
  async upload(localUri, videoId) {
    const url = getUrl(videoId);
    const body = await readLocalFile(localUri);
    await fakeMediaSettings.persist.rehydrate();
    if (fakeMediaSettings.getState().behavior === 'slow') await delayUpload();
    if (fakeMediaSettings.getState().behavior === 'refuse')
      throw new Error('The fake media store is set to refuse');
    await sendRequest(url, { method: 'PUT', body });
    return url;
  },
  remove: (videoId) => sendRequest(getUrl(videoId), { method: 'DELETE' }),
  getUrl: async (videoId) => getUrl(videoId),
};
