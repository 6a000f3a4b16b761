import { join } from 'node:path';

import { afterAll, expect, it } from 'vitest';

import { DETECTORS } from '@/core/detectors/registry';
import { replayDetector } from '@/core/detectors/replayDetector';
import type { TrackerOptions } from '@/core/pose/inference/types';
import type { PoseFrame } from '@/core/pose/types';
import { createCameraFrame } from '@/dev/pose/createCameraFrame';
import { createNodeRuntime } from '@/dev/pose/createNodeRuntime';
import { readFrameSize, runFfmpegTool } from '@/scripts/posePage/ffmpeg';

import { estimatePoses } from './estimatePoses';

/** A phone's pose rate. */
const FRAME_RATE_HZ = 20;
/** Each clip holds its first frame for 15 s, and its last frame from before `END_SEC`. */
const START_SEC = 12;
const END_SEC = 48;
const CHUNK_DURATION_SEC = 2;

const runtime = createNodeRuntime();
afterAll(runtime.terminate);

async function trackClip(clipName: string, options: TrackerOptions) {
  const clipPath = join(process.env.MOTION_DATA_DIRECTORY ?? '', 'clips', clipName);
  const size = readFrameSize(clipPath);
  const pixelCount = size.width * size.height;
  const models = await runtime.loadPoseModels();
  const frames: PoseFrame[] = [];
  globalThis.poseEstimationState = undefined;
  for (let startSec = START_SEC; startSec < END_SEC; startSec += CHUNK_DURATION_SEC) {
    const filter = `fps=${FRAME_RATE_HZ},trim=start=${startSec}:duration=${CHUNK_DURATION_SEC},setpts=PTS-STARTPTS`;
    const bytes = runFfmpegTool(
      'ffmpeg',
      clipPath,
      `-vf ${filter} -s ${size.width}x${size.height} -pix_fmt rgba -f rawvideo -`.split(' '),
    );
    const pixels = new Uint32Array(new Uint8Array(bytes).buffer);
    for (let offset = 0; offset < pixels.length; offset += pixelCount) {
      const frame = createCameraFrame({ ...size, pixels: pixels.subarray(offset, offset + pixelCount) });
      frames.push(estimatePoses(frame, (frames.length * 1000) / FRAME_RATE_HZ, models, options));
    }
  }
  return frames;
}

it.each([
  ['rope-54.mp4', 'rope', 'full-body', [54], 2],
  ['two-players-13-20.mp4', 'rope', 'full-body', [20, 13], 2],
  ['sit-up-3.mp4', 'sit-up', 'floor', [3], 0],
] as const)(
  "counts %s through the phone's pipeline and the real models",
  async (clipName, detectorName, framing, expectedCounts, tolerance) => {
    const playerCount = expectedCounts.length;
    const frames = await trackClip(clipName, { playerCount, framing });
    const events = replayDetector(() => DETECTORS[detectorName]({ heightCm: 170 }), frames, playerCount);

    expectedCounts.forEach((expectedCount, index) => {
      expect(Math.abs(events[index].length - expectedCount)).toBeLessThanOrEqual(tolerance);
    });
  },
);
