import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Readable } from 'node:stream';

import type { Size } from '@/core/math/geometry';

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;
/** Gives square pixels and the even dimensions that I420 needs. */
const NORMALIZING_FILTER = 'scale=trunc(iw*sar/2)*2:trunc(ih/2)*2';

/** npm runs scripts in the project's root; `INIT_CWD` is where the command was typed. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

export function runFfmpegTool(program: 'ffmpeg' | 'ffprobe', videoPath: string, options: string[]): Buffer {
  if (!existsSync(videoPath)) throw new Error(`${videoPath} does not exist.`);
  const { error, status, stdout, stderr } = spawnSync(program, ['-v', 'error', '-i', videoPath, ...options], {
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (error) throw new Error(`Cannot run ${program}; install FFmpeg. ${error.message}`);
  if (status !== 0) throw new Error(`${videoPath} is not a readable video: ${stderr.toString().trim()}`);
  return stdout;
}

/** Measures a decoded frame, because the stream's own size ignores its rotation. */
export function readFrameSize(videoPath: string): Size {
  const image = runFfmpegTool('ffmpeg', videoPath, [
    '-vf',
    NORMALIZING_FILTER,
    ...'-frames:v 1 -c:v pgm -f image2pipe -'.split(' '),
  ]);
  const [, width, height] = image.toString('latin1', 0, 32).split(/\s/).map(Number);
  return { width, height };
}

export function readFrameTimestampsMs(videoPath: string): number[] {
  const json = runFfmpegTool(
    'ffprobe',
    videoPath,
    '-select_streams v:0 -show_entries frame=best_effort_timestamp_time -of json'.split(' '),
  );
  const { frames } = JSON.parse(json.toString()) as { frames: { best_effort_timestamp_time: string }[] };
  return frames.map((frame) => Number(frame.best_effort_timestamp_time) * 1000);
}

/** Streams every frame as upright I420. */
export function decodeVideo(videoPath: string): Readable {
  const options = [
    '-vf',
    NORMALIZING_FILTER,
    ...'-fps_mode passthrough -pix_fmt yuv420p -f rawvideo -'.split(' '),
  ];
  return spawn('ffmpeg', ['-v', 'fatal', '-i', videoPath, ...options], {
    stdio: ['ignore', 'pipe', 'inherit'],
  }).stdout;
}
