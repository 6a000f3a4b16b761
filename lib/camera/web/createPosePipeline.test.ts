import { expect, it, vi } from 'vitest';

import { CENTER_X, createPose } from '@/dev/testing/syntheticMotion';

import { createPosePipeline } from './createPosePipeline';

const BODY = {
  pose: createPose(),
  roi: { x: CENTER_X, y: 0.6, size: 0.85, rotationRad: 0 },
  presence: 1,
  confidence: 1,
  appearance: [0.5],
};

async function runIdealJob({ model }) {
  return model === 'detector' ? { model, detections: [BODY] } : { model, body: BODY };
}

function createHarness(durationMs = 10) {
  const pool = { workerCount: 2, estimateDurationMs: () => durationMs, runJob: vi.fn(runIdealJob) };
  const pipeline = createPosePipeline(pool);
  const frame = { displayWidth: 960, displayHeight: 540, close: vi.fn() };
  const sendFrame = (timestampMs) =>
    pipeline.processFrame(frame, timestampMs, { playerCount: 1, framing: 'full-body' });
  return { pool, pipeline, frame, sendFrame };
}

async function acquireBody(harness) {
  for (const timestampMs of [-600, -300]) {
    await harness.sendFrame(timestampMs);
    await harness.pipeline.waitForSearches();
  }
  return harness;
}

it('delivers frames in order when a later job finishes first, and closes each frame', async () => {
  const { pool, frame, sendFrame } = await acquireBody(createHarness());
  pool.runJob.mockImplementationOnce(
    (job) => new Promise((resolve) => setTimeout(resolve, 0, runIdealJob(job))),
  );
  const deliveries = [];

  await Promise.all([0, 33].map(async (timestampMs) => deliveries.push(await sendFrame(timestampMs))));

  expect(deliveries).toEqual(
    [0, 33].map((timestampMs) => ({ timestampMs, aspectRatio: 16 / 9, poses: [BODY.pose] })),
  );
  expect(frame.close).toHaveBeenCalledTimes(4);
});

it('does not hold a frame back for a search', async () => {
  const { pool, sendFrame } = createHarness();
  pool.runJob.mockReturnValue(new Promise(() => {}));
  expect((await sendFrame(0)).poses).toEqual([]);
});

it.each([
  [20, 30],
  [70, 24],
  [170, 10],
])('with jobs of %i ms, accepts %i of 30 frames a second', async (durationMs, expectedRateHz) => {
  const { pipeline, sendFrame } = await acquireBody(createHarness(durationMs));
  let poseCount = 0;
  for (let index = 0; index < 600; index++) {
    const timestampMs = (index * 1000) / 30;
    if (pipeline.canAcceptFrame(timestampMs)) poseCount += (await sendFrame(timestampMs)).poses.length;
  }
  expect(Math.round(poseCount / 20)).toBe(expectedRateHz);
});

it('refuses frames once four wait for a stalled worker', async () => {
  const { pool, pipeline, sendFrame } = await acquireBody(createHarness());
  pool.runJob.mockReturnValue(new Promise(() => {}));
  for (const timestampMs of [0, 33, 66, 99]) {
    expect(pipeline.canAcceptFrame(timestampMs)).toBe(true);
    void sendFrame(timestampMs);
  }
  expect(pipeline.canAcceptFrame(5000)).toBe(false);
});

it('rejects a later frame after a search has failed', async () => {
  const { pool, pipeline, sendFrame } = createHarness();
  pool.runJob.mockReturnValueOnce(
    new Promise((_, reject) => setTimeout(reject, 0, new Error('Out of memory'))),
  );
  await sendFrame(0);
  await pipeline.waitForSearches();
  await expect(sendFrame(100)).rejects.toThrow('Out of memory');
});
