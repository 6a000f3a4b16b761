import { execFileSync } from 'node:child_process';

import type { Locator, Page } from '@playwright/test';

import { pressButton } from './controls';

const DOWNSCALE_FACTOR = 4;

interface DecodedFrame {
  timeMs: number;
  /** Returns red, green and blue at a position in the video's pixels. */
  getColor(x: number, y: number): number[];
}

export interface DecodedVideo {
  formatName: string;
  durationSec: number;
  streams: { codec_type: string; codec_name: string; width: number; height: number }[];
  frames: DecodedFrame[];
}

/** Needs FFmpeg on PATH. */
export function decodeVideoFile(path: string): DecodedVideo {
  const runTool = (tool: string, options: string): Buffer =>
    execFileSync(tool, ['-v', 'error', '-i', path, ...options.split(' ')], { maxBuffer: 2 ** 30 });
  const { format, streams, frames } = JSON.parse(
    String(runTool('ffprobe', '-of json -show_format -show_streams -show_frames')),
  ) as {
    format: { format_name: string; duration: string };
    streams: DecodedVideo['streams'];
    frames: { media_type: string; best_effort_timestamp_time: string; width: number; height: number }[];
  };
  const videoFrames = frames.filter((frame) => frame.media_type === 'video');
  const [width, height] = [videoFrames[0].width / DOWNSCALE_FACTOR, videoFrames[0].height / DOWNSCALE_FACTOR];
  const pixels = runTool(
    'ffmpeg',
    `-vf scale=${width}:${height},setpts=N/TB -fps_mode passthrough -pix_fmt rgb24 -f rawvideo -`,
  );
  return {
    formatName: format.format_name,
    durationSec: Number(format.duration),
    streams,
    frames: videoFrames.map((frame, index) => ({
      timeMs: 1000 * Number(frame.best_effort_timestamp_time),
      getColor(x, y) {
        const offset =
          3 *
          ((index * height + Math.floor(y / DOWNSCALE_FACTOR)) * width + Math.floor(x / DOWNSCALE_FACTOR));
        return [...pixels.subarray(offset, offset + 3)];
      },
    })),
  };
}

/** Presses a button that starts a download, and stores the file at `outputPath`. */
export async function downloadFile(scope: Locator, buttonName: string, outputPath: string): Promise<string> {
  const [download] = await Promise.all([
    scope.page().waitForEvent('download'),
    pressButton(scope, buttonName),
  ]);
  await download.saveAs(outputPath);
  return outputPath;
}

/** Headless Chromium has no share sheet. This one lists what it is given in `window.sharedFiles`. */
export async function installShareSheet(page: Page): Promise<void> {
  await page.addInitScript(`
    window.sharedFiles = [];
    navigator.canShare = ({ files }) => files.length > 0;
    navigator.share = async ({ files: [{ name, type, size }] }) => void sharedFiles.push({ name, type, size });
  `);
}
