import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** MJPEG keeps a long clip small. Y4M is lossless, and costs Chromium no decoding. */
const FORMAT_OPTIONS = { mjpeg: ['-q:v', '3'], y4m: ['-pix_fmt', 'yuv420p'] };

/** Returns the Chromium arguments that make the output of `ffmpegArguments` its camera, until this process exits. */
export function createVideoCameraArguments(
  ffmpegArguments: string[],
  format: keyof typeof FORMAT_OPTIONS = 'mjpeg',
): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'hopcade-camera-'));
  process.once('exit', () => rmSync(outputDirectory, { recursive: true }));
  const outputPath = join(outputDirectory, `camera.${format}`);
  execFileSync('ffmpeg', [
    '-v',
    'error',
    ...ffmpegArguments,
    '-r',
    '30',
    ...FORMAT_OPTIONS[format],
    outputPath,
  ]);
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${outputPath}`];
}
