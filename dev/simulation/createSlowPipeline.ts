import { createRandom } from '@/core/math/random';
import type { PoseFrame } from '@/core/pose/types';

/** Each inference time varies by this fraction. */
const INFERENCE_JITTER = 0.15;
/** From a frame's exposure to the start of its inference. */
const SENSOR_LATENCY_MS = 50;

/**
 * Returns a `transformFrame` for `simulateSession` that stands for a device which reaches only `posesPerSec`:
 * it drops frames at irregular intervals, and delivers each remaining one after its inference time.
 */
export function createSlowPipeline(
  posesPerSec: number,
  seed: number,
): (frame: PoseFrame) => PoseFrame | null {
  const random = createRandom(seed);
  const inferenceMs = 1000 / posesPerSec;
  const pendingFrames: PoseFrame[] = [];
  let dueMs = 0;
  return (frame) => {
    if (frame.timestampMs >= dueMs) pendingFrames.push(frame);
    while (dueMs <= frame.timestampMs)
      dueMs += inferenceMs * random.getNumber(1 - INFERENCE_JITTER, 1 + INFERENCE_JITTER);
    const ageMs = frame.timestampMs - (pendingFrames[0] ?? frame).timestampMs;
    return ageMs >= SENSOR_LATENCY_MS + inferenceMs ? (pendingFrames.shift() ?? null) : null;
  };
}
