import { computeSum } from '@/core/math/scalar';
import { applyResult } from '@/core/pose/inference/applyResult';
import { planJobs } from '@/core/pose/inference/planJobs';
import { resolveTracker } from '@/core/pose/inference/tracker';
import type { Tracker, TrackerOptions } from '@/core/pose/inference/types';
import type { PoseFrame } from '@/core/pose/types';

import type { WorkerPool } from './loadWorkerPool';

/** Leaves the workers some idle time, so that a backlog drains instead of adding latency. */
const MAX_UTILIZATION = 0.85;
/** Unused time carries over for one camera frame, so the rate is not rounded down to 15 or 10 a second. */
const MAX_CARRY_OVER_MS = 34;
/** Absorbs a short stall of a worker, and bounds the latency after a long one. */
const MAX_PENDING_FRAME_COUNT = 4;

interface PosePipeline {
  /** Whether the workers have time for a live frame that was captured at `timestampMs`. */
  canAcceptFrame(timestampMs: number): boolean;
  /** Closes `frame`. Results resolve in the order of the calls, and do not wait for searches. */
  processFrame(frame: VideoFrame, timestampMs: number, options: TrackerOptions): Promise<PoseFrame>;
  waitForSearches(): Promise<unknown>;
}

export function createPosePipeline(pool: WorkerPool): PosePipeline {
  let currentTracker: Tracker | null = null;
  let previousFrame: Promise<unknown> = Promise.resolve();
  let searches: Promise<unknown> = Promise.resolve();
  let searchError: unknown;
  let pendingFrameCount = 0;
  let nextFrameDueMs = -Infinity;

  function processFrame(frame: VideoFrame, timestampMs: number, options: TrackerOptions): Promise<PoseFrame> {
    const aspectRatio = frame.displayWidth / frame.displayHeight;
    const tracker = resolveTracker(currentTracker, options, aspectRatio);
    currentTracker = tracker;
    const jobs = planJobs(tracker, timestampMs);
    const trackJobs = jobs.filter((job) => job.purpose === 'track');
    const trackResults = Promise.all(trackJobs.map((job) => pool.runJob(job, frame)));
    for (const job of jobs.filter(({ purpose }) => purpose === 'search')) {
      const search = pool.runJob(job, frame).then(
        (result) => applyResult(tracker, job, result),
        (error: unknown) => (searchError = error),
      );
      searches = searches.then(() => search);
    }
    frame.close();

    const workMs = computeSum(jobs.map((job) => pool.estimateDurationMs(job.model)));
    nextFrameDueMs =
      Math.max(nextFrameDueMs, timestampMs - MAX_CARRY_OVER_MS) + workMs / pool.workerCount / MAX_UTILIZATION;
    pendingFrameCount++;
    const poseFrame = Promise.all([trackResults, previousFrame]).then(([results]) => {
      if (searchError) throw searchError;
      pendingFrameCount--;
      const poses = trackJobs.map((job, index) => applyResult(tracker, job, results[index]));
      return { timestampMs, aspectRatio, poses: poses.filter((pose) => pose !== null) };
    });
    previousFrame = poseFrame;
    return poseFrame;
  }

  return {
    canAcceptFrame: (timestampMs) =>
      timestampMs >= nextFrameDueMs && pendingFrameCount < MAX_PENDING_FRAME_COUNT,
    processFrame,
    waitForSearches: () => searches,
  };
}
