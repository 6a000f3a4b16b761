import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { ApiError } from '@/core/api/errors';
import { openMemoryDatabase } from '@/dev/database/openMemoryDatabase';
import { countUnsyncedChanges } from '@/lib/db/countUnsyncedChanges';
import { readRecords } from '@/lib/db/recordQueries';
import { deleteRecord, saveRecord } from '@/lib/db/recordStore';

import { deleteVideo } from './deleteVideo';
import { MANIFEST_FILE_NAME, VIDEO_FILE_NAME } from './fileNames';
import { startVideoQueue } from './startVideoQueue';
import { addLocalVideo, readVideos, updateLocalVideo } from './videoStore';

const localFiles = vi.hoisted(() => new Map());
vi.mock('./videoFiles', () => ({
  VIDEO_FILES: {
    getUri: async ({ videoId }, fileName) =>
      localFiles.get(videoId) === fileName ? `file:///${videoId}` : null,
    removeVideo: async ({ videoId }) => localFiles.delete(videoId),
  },
}));
vi.spyOn(console, 'warn').mockImplementation(() => {});

const REMOTE_URL = 'https://media.example/video.mp4';
let database, mediaStore, stopQueue;

const advanceTime = (durationMs = 0) => vi.advanceTimersByTimeAsync(durationMs);
const listVideos = (limit = 10) => database.read((executor) => readVideos(executor, limit));
const listStates = async () => (await listVideos()).map(({ state }) => state);
const listRecords = () => database.read((executor) => readRecords(executor, 'video'));
const uploadSlowly = () => new Promise((resolve) => setTimeout(resolve, 3_600_000, REMOTE_URL));

async function restartQueue() {
  stopQueue?.();
  stopQueue = await startVideoQueue(database, async () => mediaStore);
  await advanceTime();
}

async function addVideo(overrides = {}, fileName = VIDEO_FILE_NAME) {
  const video = {
    id: randomUUID(),
    activity: 'rope',
    startedAt: '2027-01-01T08:00:00.000Z',
    durationSec: 60,
    state: 'saved',
    ...overrides,
  };
  localFiles.set(video.id, fileName);
  await addLocalVideo(database, video);
  return video;
}

async function requestUpload(video) {
  await updateLocalVideo(database, video.id, { state: 'uploading' });
  await advanceTime();
  return video;
}

beforeEach(async () => {
  database = await openMemoryDatabase();
  vi.useFakeTimers();
  localFiles.clear();
  mediaStore = { upload: vi.fn(async () => REMOTE_URL), remove: vi.fn(async () => {}) };
  await restartQueue();
});

afterEach(() => vi.useRealTimers());

test('nothing about a video leaves the device until its upload is requested', async () => {
  await deleteVideo(database, (await addVideo()).id);
  const video = await addVideo();
  await restartQueue();
  expect([
    mediaStore.upload.mock.calls,
    mediaStore.remove.mock.calls,
    await database.read(countUnsyncedChanges),
  ]).toEqual([[], [], 0]);

  await requestUpload(video);
  expect(mediaStore.upload.mock.calls).toEqual([[`file:///${video.id}`, video.id]]);
  expect(await listStates()).toEqual(['uploaded']);
  expect(await listRecords()).toMatchObject([{ id: video.id, remoteUrl: REMOTE_URL, syncState: 'pending' }]);
});

test('slow uploads stay uploading and run one at a time', async () => {
  mediaStore.upload.mockImplementation(uploadSlowly);
  await requestUpload(await addVideo());
  await requestUpload(await addVideo());
  await advanceTime(3_599_000);
  expect([await listStates(), mediaStore.upload.mock.calls.length]).toEqual([['uploading', 'uploading'], 1]);
  await advanceTime(3_601_000);
  expect([await listStates(), mediaStore.upload.mock.calls.length]).toEqual([['uploaded', 'uploaded'], 2]);
});

test('an upload continues after a restart', async () => {
  mediaStore.upload.mockReturnValueOnce(new Promise(() => {}));
  await requestUpload(await addVideo());
  await restartQueue();
  expect(await listStates()).toEqual(['uploaded']);
});

test('a stopped queue starts no further upload', async () => {
  mediaStore.upload.mockImplementation(uploadSlowly);
  await requestUpload(await addVideo());
  await requestUpload(await addVideo());
  stopQueue();
  await advanceTime(8_000_000);
  expect(mediaStore.upload).toHaveBeenCalledTimes(1);
});

test('a refusal sets failed until the user retries', async () => {
  mediaStore.upload.mockRejectedValueOnce(new Error('Quota exceeded'));
  const video = await requestUpload(await addVideo());
  await restartQueue();
  await advanceTime(600_000);
  expect(await listStates()).toEqual(['failed']);
  await requestUpload(video);
  expect(await listStates()).toEqual(['uploaded']);
});

test('an upload without a connection stays uploading and is retried', async () => {
  mediaStore.upload.mockRejectedValueOnce(new ApiError('needs-connection', 'Offline'));
  await requestUpload(await addVideo());
  expect(await listStates()).toEqual(['uploading']);
  await advanceTime(1000);
  expect(await listStates()).toEqual(['uploaded']);
});

test('an offline deletion removes the remote file after a restart', async () => {
  const { id } = await requestUpload(await addVideo());
  mediaStore.remove.mockRejectedValueOnce(new ApiError('needs-connection', 'Offline'));
  await deleteVideo(database, id);
  await advanceTime();
  expect([await listVideos(), await listRecords(), localFiles.size]).toEqual([[], [], 0]);
  await restartQueue();
  await restartQueue();
  expect(mediaStore.remove.mock.calls).toEqual([[id], [id]]);
});

test('a video deleted during its upload is removed once that has ended', async () => {
  mediaStore.upload.mockImplementation(uploadSlowly);
  const { id } = await requestUpload(await addVideo());
  await deleteVideo(database, id);
  await advanceTime(1000);
  expect(mediaStore.remove).not.toHaveBeenCalled();
  await advanceTime(3_600_000);
  expect([mediaStore.remove.mock.calls, await listVideos()]).toEqual([[[id]], []]);
});

test("another device's videos are listed by time, and its deletion removes the local copy", async () => {
  const oldest = await requestUpload(await addVideo());
  const newest = await addVideo({ startedAt: '2027-01-03T08:00:00.000Z' });
  const remote = {
    ...oldest,
    id: randomUUID(),
    startedAt: '2027-01-02T08:00:00.000Z',
    remoteUrl: REMOTE_URL,
  };
  await saveRecord('video', remote, database);
  expect(await listVideos(2)).toMatchObject([newest, { id: remote.id, state: 'uploaded' }]);
  await deleteRecord('video', oldest.id, database);
  await advanceTime();
  expect([...localFiles.keys()]).toEqual([newest.id]);
  expect(mediaStore.remove).not.toHaveBeenCalled();
});

test('a start keeps a recording that can be exported, and removes one that was cut off', async () => {
  const exportable = await addVideo({ state: 'recording' }, MANIFEST_FILE_NAME);
  await addVideo({ state: 'recording' }, 'raw/clip0.mp4');
  await restartQueue();
  expect([await listVideos(), [...localFiles.keys()]]).toEqual([[exportable], [exportable.id]]);
});
