import { describe, expect, it } from 'vitest';

import { createAnimation } from '@/core/animation/animation';
import { MOVEMENTS } from '@/core/animation/movements/registry';
import type { Posture } from '@/core/animation/posture';
import { ROPE_RULES } from '@/core/activities/rope/rules';
import type { Pose } from '@/core/pose/types';
import { createSession } from '@/core/session/createSession';
import { createSettings } from '@/core/session/createSettings';
import { createSessionRunner } from '@/core/session/sessionRunner';
import { createWalkingPosture } from '@/dev/testing/createWalkingPosture';
import { runAnimation, runDetector } from '@/dev/testing/detectorRuns';
import { exchangeLegs } from '@/dev/testing/exchangeLegs';
import {
  createFrames,
  createJumpingPose,
  createPose,
  createRaisedPosture,
  getJumpRise,
  type FrameOptions,
} from '@/dev/testing/syntheticMotion';

import type { DetectorName } from '../registry';

function countJumps(
  durationMs: number,
  getPose: (timeMs: number, frameIndex: number) => Pose,
  options?: FrameOptions,
) {
  const frames = createFrames(durationMs, (timeMs, frameIndex) => [getPose(timeMs, frameIndex)], options);
  return runDetector('rope', frames).repetitions.length;
}

/** Alternate-foot steps from 1 s on, with almost no movement of the trunk. */
function createSteppingPosture(timeMs: number, stepCount: number, stepsPerSec: number): Posture {
  const progress = ((timeMs - 1000) * stepsPerSec) / 1000;
  const swing = progress > 0 && progress < stepCount ? Math.sin(Math.PI * progress) : 0;
  return createRaisedPosture(
    0.012 * Math.abs(swing) - 0.03,
    0.08 * Math.max(0, swing),
    0.08 * Math.max(0, -swing),
  );
}

describe.each([10, 15, 30, 60])('at %i poses per second', (poseRateHz) => {
  const options = { poseRateHz, noise: 0.001 };

  it.each([
    { height: 0.025, periodMs: 400 },
    { height: 0.05, periodMs: 500 },
    { height: 0.12, periodMs: 900 },
  ])('counts 30 jumps of $height body heights, one every $periodMs ms', (series) => {
    expect(
      countJumps(
        2500 + 30 * series.periodMs,
        (timeMs) => createJumpingPose(timeMs, { ...series, count: 30 }),
        options,
      ),
    ).toBe(30);
  });

  it('counts 15 for 15 jumps of 9% with a two-foot rebound of 2.5% after each', () => {
    const getRise = (timeMs: number) =>
      Math.max(
        0,
        getJumpRise(timeMs, { count: 15, height: 0.09, periodMs: 900 }),
        getJumpRise(timeMs, { count: 15, height: 0.025, periodMs: 900, startMs: 1530 }),
      );
    expect(countJumps(16_000, (timeMs) => createPose(createRaisedPosture(getRise(timeMs))), options)).toBe(
      15,
    );
  });

  it.each([4, 6, 7])('counts 60 ± 1 speed steps at %i a second', (stepsPerSec) => {
    const count = countJumps(
      2500 + 60_000 / stepsPerSec,
      (timeMs) => createPose(createSteppingPosture(timeMs, 60, stepsPerSec)),
      options,
    );
    expect(Math.abs(count - 60)).toBeLessThanOrEqual(1);
  });
});

it.each([0, 20, 40, 60, 80, 100])(
  'counts 60 ± 2 steps at 8 a second and 10 poses per second, delayed by %i ms',
  (delayMs) => {
    const getPose = (timeMs: number) => createPose(createSteppingPosture(timeMs - delayMs, 60, 8));
    expect(Math.abs(countJumps(10_000, getPose, { poseRateHz: 10 }) - 60)).toBeLessThanOrEqual(2);
  },
);

it.each([1, 2, 3])('counts 80 steps in side view while the legs are exchanged with seed %i', (seed) => {
  const frames = createFrames(22_500, (timeMs) => {
    const trunkRise = getJumpRise(timeMs, { count: 80, height: 0.02, periodMs: 250 });
    const { hip } = createRaisedPosture(trunkRise - 0.03);
    return [createPose({ ...createSteppingPosture(timeMs, 80, 4), hip, yawDeg: 90 })];
  });
  expect(runDetector('rope', exchangeLegs(frames, 130, seed)).repetitions).toHaveLength(80);
});

it('counts a single full jump, but not two low bounces', () => {
  expect(countJumps(3000, (timeMs) => createJumpingPose(timeMs, { count: 1, height: 0.08 }))).toBe(1);
  expect(countJumps(3000, (timeMs) => createJumpingPose(timeMs, { count: 2, height: 0.02 }))).toBe(0);
});

it('adds nothing for a stop between two series', () => {
  const getPose = (timeMs: number) =>
    createJumpingPose(timeMs, { count: 10, height: 0.06, startMs: timeMs < 7200 ? 1000 : 7200 });
  expect(countJumps(14_000, getPose)).toBe(20);
});

it('follows a change from high to low jumps', () => {
  const getPose = (timeMs: number) =>
    createJumpingPose(timeMs, { count: 20, height: timeMs < 6000 ? 0.09 : 0.025 });
  expect(countJumps(13_000, getPose)).toBe(20);
});

it('counts the low jumps before an early stumble', () => {
  const getPose = (timeMs: number) =>
    createJumpingPose(timeMs, {
      height: 0.025,
      periodMs: 400,
      ...(timeMs < 2400 ? { count: 3 } : { count: 10, startMs: 2550 }),
    });
  expect(countJumps(8000, getPose)).toBe(13);
});

it('counts 100 ± 1 steps while the camera stalls for 300 ms every 1.9 s', () => {
  const frames = createFrames(22_500, (timeMs) => [createPose(createSteppingPosture(timeMs, 100, 5))], {
    poseRateHz: 15,
  }).filter(({ timestampMs }) => timestampMs < 3000 || timestampMs % 1900 >= 300);
  expect(Math.abs(runDetector('rope', frames).repetitions.length - 100)).toBeLessThanOrEqual(1);
});

it('ignores one-frame tracking glitches', () => {
  expect(
    countJumps(10_000, (_timeMs, frameIndex) =>
      createPose(createRaisedPosture(frameIndex % 47 === 20 ? 0.08 : 0)),
    ),
  ).toBe(0);
});

it('ignores slow heel raises', () => {
  const animation = createAnimation(2000, { 0: {}, 1000: createRaisedPosture(0.045) });
  expect(runAnimation('rope', animation, { loopCount: 8 }).repetitions).toEqual([]);
});

it.each<DetectorName>([
  'squat',
  'lunge',
  'toe-touch',
  'side-bend',
  'side-step',
  'duck',
  'sit-up',
  'push-up',
  'golf-swing',
  'punch',
])('ignores %s', (name) => {
  expect(runAnimation('rope', MOVEMENTS[name].animation, { loopCount: 8, noise: 0.002 }).repetitions).toEqual(
    [],
  );
});

it('counts 10 for 3 jumps in the countdown, 10 after it and a walk up to the phone', () => {
  const frames = createFrames(12_000, (timeMs) => {
    if (timeMs < 3000) return [createJumpingPose(timeMs, { count: 3, height: 0.07, startMs: 1500 })];
    if (timeMs < 9000) return [createJumpingPose(timeMs, { count: 10, height: 0.07, startMs: 3200 })];
    const bodyHeight = 1.8 / (3 - (0.7 * (timeMs - 9000)) / 1000);
    return [createPose(createWalkingPosture(timeMs - 9000, 0), { bodyHeight, floorY: 0.6 + bodyHeight / 2 })];
  });
  const runner = createSessionRunner(createSession(createSettings('rope'), ROPE_RULES), 0);
  runner.dispatchInput({ type: 'start', countdownMs: 3000 });
  for (const frame of frames) runner.processFrame(frame, frame.timestampMs);
  expect(runner.session.players[0].count).toBe(10);
});
