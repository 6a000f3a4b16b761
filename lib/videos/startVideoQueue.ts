import { onlineManager } from '@tanstack/react-query';

import { isApiError } from '@/core/api/errors';
import type { AccountDatabase } from '@/lib/db/accountDatabase';
import { readRecords } from '@/lib/db/recordQueries';
import { startRetryingTask } from '@/lib/sync/startRetryingTask';

import { deleteVideo } from './deleteVideo';
import { MANIFEST_FILE_NAME, VIDEO_FILE_NAME } from './fileNames';
import type { MediaStore } from './mediaStore';
import { VIDEO_FILES } from './videoFiles';
import {
  completeRemoval,
  completeUpload,
  readLocalVideos,
  readPendingRemovals,
  updateLocalVideo,
} from './videoStore';

/** Removes the recordings of which nothing usable was stored before the app was terminated. */
async function removeUnusableRecordings(database: AccountDatabase): Promise<void> {
  for (const { id: videoId, state } of await database.read(readLocalVideos)) {
    if (state !== 'recording') continue;
    const manifestUri = await VIDEO_FILES.getUri({ userId: database.userId, videoId }, MANIFEST_FILE_NAME);
    if (!manifestUri) await deleteVideo(database, videoId);
  }
}

/** Removes this device's copies of videos that were deleted on another. */
async function removeDeletedCopies(database: AccountDatabase): Promise<void> {
  const copies = (await database.read(readLocalVideos)).filter(({ state }) => state === 'uploaded');
  if (copies.length === 0) return;
  const records = await database.read((executor) => readRecords(executor, 'video'));
  const recordIds = new Set(records.map(({ id }) => id));
  for (const { id } of copies) if (!recordIds.has(id)) await deleteVideo(database, id);
}

async function uploadVideo(
  database: AccountDatabase,
  mediaStore: MediaStore,
  videoId: string,
): Promise<void> {
  try {
    const localUri = await VIDEO_FILES.getUri({ userId: database.userId, videoId }, VIDEO_FILE_NAME);
    if (!localUri) throw new Error(`Video ${videoId} has no local file`);
    await completeUpload(database, videoId, await mediaStore.upload(localUri, videoId));
  } catch (error) {
    if (isApiError(error, 'needs-connection') || !onlineManager.isOnline()) throw error;
    console.warn(`Uploading video ${videoId} failed`, error);
    await updateLocalVideo(database, videoId, { state: 'failed' });
  }
}

/** Processes the uploads and remote removals that `database` lists, one at a time, until it is stopped. */
export async function startVideoQueue(
  database: AccountDatabase,
  loadMediaStore: () => Promise<MediaStore | null>,
): Promise<() => void> {
  let isStopped = false;

  async function runTransfers(): Promise<void> {
    const uploads = (await database.read(readLocalVideos)).filter(({ state }) => state === 'uploading');
    const removalIds = await database.read(readPendingRemovals);
    const mediaStore = uploads.length + removalIds.length > 0 ? await loadMediaStore() : null;
    // After a sign-out, the store would act for the next account.
    if (!mediaStore || isStopped) return;
    // The write that ends an upload requests the next run, which reads the queue afresh.
    if (uploads.length > 0) await uploadVideo(database, mediaStore, uploads[0].id);
    if (isStopped) return;
    await Promise.all(
      removalIds.map((id) => mediaStore.remove(id).then(() => completeRemoval(database, id))),
    );
  }

  await removeUnusableRecordings(database).catch(console.warn);
  const tasks = [startRetryingTask(runTransfers), startRetryingTask(() => removeDeletedCopies(database))];
  const unsubscribeFromWrites = database.subscribeToWrites((kind) => {
    if (kind !== 'silent') tasks.forEach((task) => task.requestRun());
  });
  return () => {
    isStopped = true;
    tasks.forEach((task) => task.stop());
    unsubscribeFromWrites();
  };
}
