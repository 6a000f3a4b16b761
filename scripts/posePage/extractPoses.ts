// The browser entry of `extractVideoPoses`.
import type { TrackerOptions } from '@/core/pose/inference/types';
import type { PoseFrame } from '@/core/pose/types';
import { createPosePipeline } from '@/lib/camera/web/createPosePipeline';
import { loadWorkerPool } from '@/lib/camera/web/loadWorkerPool';
import { startInferenceWorkers } from '@/lib/camera/web/startInferenceWorkers';

import { readRawVideo } from './readRawVideo';
import { MODEL_URLS, type RawVideo } from './types';

/** Returns the `PoseFrame` array as JSON, which Playwright transfers much faster than objects. */
export async function extractPoses(
  video: RawVideo,
  timestampsMs: number[],
  options: TrackerOptions,
): Promise<string> {
  const pipeline = createPosePipeline(await loadWorkerPool(startInferenceWorkers().ports, MODEL_URLS));
  const frames: PoseFrame[] = [];
  for await (const frame of readRawVideo(video)) {
    frames.push(await pipeline.processFrame(frame, timestampsMs[frames.length], options));
    // The result must not depend on the machine's speed.
    await pipeline.waitForSearches();
  }
  return JSON.stringify(frames);
}
