import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns the Chromium arguments that make `videoPath` its camera. The converted file lasts until exit. */
export function createVideoCameraArguments(videoPath: string): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'hopcade-camera-'));
  process.once('exit', () => rmSync(outputDirectory, { recursive: true }));
  const outputPath = join(outputDirectory, 'camera.mjpeg');
  execFileSync('ffmpeg', ['-v', 'error', '-i', videoPath, '-r', '30', '-q:v', '3', outputPath]);
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${outputPath}`];
}
