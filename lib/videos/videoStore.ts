import type { VideoRecord } from '@/core/schemas/video';
import type { AccountDatabase, SqlExecutor } from '@/lib/db/accountDatabase';
import { defineLocalValue } from '@/lib/db/localValue';
import { readRecord, readRecords } from '@/lib/db/recordQueries';
import { writeEdit } from '@/lib/db/recordRows';

import type { Video } from './types';

/** The videos that have files on this device. Those in `uploading` are the upload queue. */
const localVideos = defineLocalValue<Video[]>('localVideos');
/** The ids of deleted videos whose remote file may still exist. */
const pendingRemovals = defineLocalValue<string[]>('pendingVideoRemovals');

export async function readLocalVideos(executor: SqlExecutor): Promise<Video[]> {
  return (await localVideos.read(executor)) ?? [];
}

export async function readPendingRemovals(executor: SqlExecutor): Promise<string[]> {
  return (await pendingRemovals.read(executor)) ?? [];
}

async function writeLocalVideo(executor: SqlExecutor, videoId: string, video: Video | null): Promise<void> {
  const otherVideos = (await readLocalVideos(executor)).filter(({ id }) => id !== videoId);
  await localVideos.write(executor, video ? [...otherVideos, video] : otherVideos);
}

/** An uploaded video is listed through its synced record alone, so that a deletion elsewhere hides it. */
async function readUnsyncedVideos(executor: SqlExecutor): Promise<Video[]> {
  return (await readLocalVideos(executor)).filter(({ state }) => state !== 'uploaded');
}

function toUploadedVideo({ id, activity, startedAt, durationSec }: VideoRecord): Video {
  return { id, activity, startedAt, durationSec, state: 'uploaded' };
}

/** Returns the newest videos first. */
export async function readVideos(executor: SqlExecutor, limit: number): Promise<Video[]> {
  const records = await readRecords(executor, 'video', { isNewestFirst: true, limit });
  return [...(await readUnsyncedVideos(executor)), ...records.map(toUploadedVideo)]
    .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt))
    .slice(0, limit);
}

export async function readVideo(executor: SqlExecutor, videoId: string): Promise<Video | null> {
  const record = await readRecord(executor, 'video', videoId);
  if (record) return toUploadedVideo(record);
  return (await readUnsyncedVideos(executor)).find(({ id }) => id === videoId) ?? null;
}

export function addLocalVideo(database: AccountDatabase, video: Video): Promise<void> {
  return database.write('silent', (executor) => writeLocalVideo(executor, video.id, video));
}

/** Has no effect on a video that has been deleted or uploaded. */
export function updateLocalVideo(
  database: AccountDatabase,
  videoId: string,
  changes: Partial<Pick<Video, 'state' | 'durationSec'>>,
): Promise<void> {
  return database.write('refresh', async (executor) => {
    const video = await readVideo(executor, videoId);
    if (video && video.state !== 'uploaded')
      await writeLocalVideo(executor, videoId, { ...video, ...changes });
  });
}

export function completeUpload(database: AccountDatabase, videoId: string, remoteUrl: string): Promise<void> {
  return database.write('edit', async (executor) => {
    const video = await readVideo(executor, videoId);
    if (!video) return;
    await writeEdit(executor, 'video', videoId, { ...video, remoteUrl });
    await writeLocalVideo(executor, videoId, { ...video, state: 'uploaded' });
  });
}

/** Queues the removal of the remote file once an upload has been attempted, since part of it may have arrived. */
export function deleteVideoEntry(database: AccountDatabase, videoId: string): Promise<void> {
  return database.write('edit', async (executor) => {
    const state = (await readVideo(executor, videoId))?.state;
    await writeLocalVideo(executor, videoId, null);
    if (!state || state === 'recording' || state === 'saved') return;
    await pendingRemovals.write(executor, [...(await readPendingRemovals(executor)), videoId]);
    if (state === 'uploaded') await writeEdit(executor, 'video', videoId, null);
  });
}

export function completeRemoval(database: AccountDatabase, videoId: string): Promise<void> {
  return database.write('silent', async (executor) => {
    const remainingIds = (await readPendingRemovals(executor)).filter((id) => id !== videoId);
    await pendingRemovals.write(executor, remainingIds);
  });
}
