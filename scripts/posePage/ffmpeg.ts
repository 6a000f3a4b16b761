import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;
const NORMALIZING_FILTER = 'scale=trunc(iw*sar/2)*2:trunc(ih/2)*2';

export function resolveArgumentPath(path) {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

export function runFfmpegTool(program, videoPath, options) {
  if (!existsSync(videoPath)) throw new Error(`${videoPath} does not exist.`);
  const { error, status, stdout, stderr } = spawnSync(program, ['-v', 'error', '-i', videoPath, ...options], {
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (error) throw new Error(`Cannot run ${program}; install FFmpeg. ${error.message}`);
  if (status !== 0) throw new Error(`${videoPath} is not a readable video: ${stderr.toString().trim()}`);
  return stdout;
}

export function readFrameSize(videoPath) {
  const image = runFfmpegTool('ffmpeg', videoPath, [
    '-vf',
    NORMALIZING_FILTER,
    ...'-frames:v 1 -c:v pgm -f image2pipe -'.split(' '),
  ]);
  const [, width, height] = image.toString('latin1', 0, 32).split(/\s/).map(Number);
  return { width, height };
}

export function readFrameTimestampsMs(videoPath) {
  const json = runFfmpegTool(
    'ffprobe',
    videoPath,
    '-select_streams v:0 -show_entries frame=best_effort_timestamp_time -of json'.split(' '),
  );
  const { frames } = JSON.parse(json.toString());
  return frames.map((frame) => Number(frame.best_effort_timestamp_time) * 1000);
}

export function decodeVideo(videoPath) {
  const options = [
    '-vf',
    NORMALIZING_FILTER,
    ...'-fps_mode passthrough -pix_fmt yuv420p -f rawvideo -'.split(' '),
  ];
  return spawn('ffmpeg', ['-v', 'fatal', '-i', videoPath, ...options], {
    stdio: ['ignore', 'pipe', 'inherit'],
  }).stdout;
}
