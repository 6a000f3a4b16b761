import { join } from 'node:path';

import { decodeVideo, readFrameSize, readFrameTimestampsMs } from './ffmpeg';
import { runInPosePage } from './runInPosePage';

export async function extractVideoPoses(videoPath, options) {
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
        ({ video, timestampsMs, options: options2 }) => posePage.extractPoses(video, timestampsMs, options2),
        request,
      ),
  );
  return { ...size, frames: JSON.parse(json) };
}
