import { createPicture, Skia, type SkPicture } from '@shopify/react-native-skia';
import { Directory } from 'expo-file-system';
import type { ViewRecorder } from 'react-native-view-recorder';

import type { Size } from '@/core/math/geometry';
import { getVideoDurationSec, VIDEO_FRAMES_PER_SEC } from '@/core/recording/limits';
import { createReplay } from '@/core/recording/replayLog';
import { getDatabase } from '@/lib/db/currentDatabase';
import { SKIA_RESOURCES_QUERY } from '@/lib/drawing/skiaResourcesQuery';
import { queryClient } from '@/lib/queryClient';
import { loadActivity } from '@/lib/session/loadActivity';
import { translateMessage } from '@/lib/session/translateMessage';
import {
  MANIFEST_FILE_NAME,
  RAW_DIRECTORY_NAME,
  REPLAY_LOG_FILE_NAME,
  SOUND_FILE_NAME,
  THUMBNAIL_FILE_NAME,
  VIDEO_FILE_NAME,
} from '@/lib/videos/fileNames';
import { getFilePath, getVideoDirectory, getVideoFile } from '@/lib/videos/nativePaths';
import { updateLocalVideo } from '@/lib/videos/videoStore';

import { waitForRecording } from '../recordingStore';
import { createFrameComposer } from './createFrameComposer';
import type { Manifest } from './types';

/** Gives 720 x 1280, whose sides are multiples of 16, as some Android encoders require. */
const PIXELS_PER_UNIT = 4 / 3;
const THUMBNAIL_PIXELS_PER_UNIT = 0.5;
const BITS_PER_SEC = 4_000_000;
/** Each holds a camera image whose size the garbage collector cannot see. The UI thread is done with older ones. */
const RETAINED_PICTURE_COUNT = 4;

/** The mounted view whose pixels are encoded. */
export interface ExportView {
  recorder: Pick<ViewRecorder, 'record' | 'snapshot'>;
  /** Resolves once the view has the stage's shape and is at rest on the screen. */
  showStage(stage: Size): Promise<void>;
  /** Resolves once `picture`, which is in stage units, is on the screen. */
  showPicture(picture: SkPicture): Promise<void>;
  /** `progress` is in [0, 1]. */
  onProgress(progress: number): void;
}

function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** Encodes a raw recording with its game layer. The raw files are deleted only after that has succeeded. */
export async function exportRecording(videoId: string, view: ExportView, signal: AbortSignal): Promise<void> {
  const database = getDatabase();
  const key = { userId: database.userId, videoId };
  // Until then, the manifest lacks the last clip and the sound.
  await waitForRecording(videoId);
  const manifest = JSON.parse(await getVideoFile(key, MANIFEST_FILE_NAME).text()) as Manifest;
  const { rules, overlay } = await loadActivity(manifest.start.settings.activityId);
  const replay = createReplay(manifest.start, await getVideoFile(key, REPLAY_LOG_FILE_NAME).text(), rules);
  const { stage } = replay.session;
  const { frameCount, prepareFrame, dispose } = createFrameComposer({
    manifest,
    replay,
    overlay,
    translate: translateMessage,
    resources: await queryClient.fetchQuery(SKIA_RESOURCES_QUERY),
    openVideo: (fileName) => Skia.Video(getVideoFile(key, fileName).uri),
  });

  const recentPictures: SkPicture[] = [];

  async function showFrame(frameIndex: number): Promise<void> {
    const picture = createPicture(await prepareFrame(frameIndex), stage);
    if (recentPictures.push(picture) > RETAINED_PICTURE_COUNT) recentPictures.shift()?.dispose();
    await view.showPicture(picture);
  }

  try {
    // The first draw compiles shaders and outlasts the recorder's wait, which would give a blank poster frame.
    await showFrame(0);
    await view.showStage(stage);
    await view.recorder.record({
      output: getFilePath(getVideoFile(key, VIDEO_FILE_NAME)),
      ...scaleSize(stage, PIXELS_PER_UNIT),
      codec: 'h264',
      bitrate: BITS_PER_SEC,
      fps: VIDEO_FRAMES_PER_SEC,
      totalFrames: frameCount,
      audioFile: manifest.hasSound ? { path: getFilePath(getVideoFile(key, SOUND_FILE_NAME)) } : undefined,
      signal,
      onFrame: ({ frameIndex }) => showFrame(frameIndex),
      onProgress: ({ framesEncoded }) => view.onProgress(framesEncoded / frameCount),
    });
  } finally {
    dispose();
  }
  await view.recorder
    .snapshot({
      output: getFilePath(getVideoFile(key, THUMBNAIL_FILE_NAME)),
      format: 'jpg',
      ...scaleSize(stage, THUMBNAIL_PIXELS_PER_UNIT),
    })
    .catch(console.warn);

  const durationSec = getVideoDurationSec((1000 * frameCount) / VIDEO_FRAMES_PER_SEC);
  await updateLocalVideo(database, videoId, { state: 'saved', durationSec });
  new Directory(getVideoDirectory(key), RAW_DIRECTORY_NAME).delete();
}
