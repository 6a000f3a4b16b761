import { join } from 'node:path';

import type { Size } from '@/core/math/geometry';
import type { TrackerOptions } from '@/core/pose/inference/types';
import type { PoseFrame } from '@/core/pose/types';

import { decodeVideo, readFrameSize, readFrameTimestampsMs } from './ffmpeg';
import { runInPosePage } from './runInPosePage';

declare const posePage: typeof import('./extractPoses');

/** Runs the browser's pose pipeline on every frame of a video file. */
export async function extractVideoPoses(
  videoPath: string,
  options: TrackerOptions,
): Promise<Size & { frames: PoseFrame[] }> {
  const size = readFrameSize(videoPath);
  const request = {
    video: { ...size, url: '/video' },
    timestampsMs: readFrameTimestampsMs(videoPath),
    options,
  };
  const json = await runInPosePage(
    { entryPath: join(__dirname, 'extractPoses.ts'), routes: { '/video': () => decodeVideo(videoPath) } },
    (page) =>
      page.evaluate(
        (input) => posePage.extractPoses(input.video, input.timestampsMs, input.options),
        request,
      ),
  );
  return { ...size, frames: JSON.parse(json) as PoseFrame[] };
}
