import { describe, expect, it } from 'vitest';

import { createAnimation, type Animation } from '@/core/animation/animation';
import { MOVEMENTS } from '@/core/animation/movements/registry';
import { KEYPOINT } from '@/core/pose/keypoints';
import {
  changePoses,
  changeRange,
  changeSpeed,
  createAnimationFrames,
  REST_DURATION_MS,
  runAnimation,
  runDetector,
} from '@/dev/testing/detectorRuns';
import {
  createFrames,
  createJumpingPose,
  createRaisedPosture,
  setScores,
} from '@/dev/testing/syntheticMotion';

import type { DetectorName } from '../registry';

const INPUT_NAMES: DetectorName[] = ['jump', 'duck', 'side-step', 'lean'];

describe.each(INPUT_NAMES)('%s', (name) => {
  const { animation, repetitionCount } = MOVEMENTS[name];

  it.each(INPUT_NAMES.filter((other) => other !== name))('ignores a %s', (other) => {
    expect(runAnimation(name, MOVEMENTS[other].animation, { loopCount: 3 }).repetitions).toEqual([]);
  });

  it('works with the feet outside the image', () => {
    const frames = changePoses(createAnimationFrames(animation, { loopCount: 3 }), (pose) =>
      setScores(pose, KEYPOINT.leftAnkle, 0.1),
    );
    expect(runDetector(name, frames).repetitions).toHaveLength(3 * repetitionCount);
  });
});

describe('jump', () => {
  const detectJumps = (height: number) =>
    runDetector(
      'jump',
      createFrames(6000, (timeMs) => [
        createJumpingPose(timeMs, { count: 4, height, startMs: 1000, periodMs: 1000 }),
      ]),
    ).repetitions;

  it.each([0.08, 0.2])('fires within 100 ms of each take-off to %f body heights', (height) => {
    const delaysMs = detectJumps(height).map(({ timestampMs }) => timestampMs % 1000);
    expect(delaysMs).toHaveLength(4);
    expect(Math.max(...delaysMs)).toBeLessThanOrEqual(100);
  });

  it.each([10, 15])('counts each low jump at %i poses per second', (poseRateHz) => {
    const series = { count: 40, height: 0.06, periodMs: 700 };
    const frames = createFrames(30_000, (timeMs) => [createJumpingPose(timeMs, series)], {
      poseRateHz,
      noise: 0.003,
    });
    expect(runDetector('jump', frames).repetitions).toHaveLength(series.count);
  });

  it('reports a higher intensity for a higher jump', () => {
    expect(detectJumps(0.2)[1].intensity).toBeGreaterThan(detectJumps(0.08)[1].intensity!);
  });
});

it.each<[DetectorName, number]>([
  ['duck', 700],
  ['lean', 750],
  ['side-step', 800],
])('%s fires before its posture is reached at %i ms', (name, postureTimeMs) => {
  const [{ timestampMs }] = runAnimation(name, MOVEMENTS[name].animation).repetitions;
  expect(timestampMs - REST_DURATION_MS).toBeLessThanOrEqual(postureTimeMs);
});

it.each<DetectorName>(['lean', 'side-step'])('%s reports its direction as the sign of velocity.x', (name) => {
  const { repetitions } = runAnimation(name, MOVEMENTS[name].animation, { loopCount: 2 });
  expect(repetitions.map(({ velocity }) => Math.sign(velocity!.x))).toEqual([1, -1, 1, -1]);
});

it.each<DetectorName>(['duck', 'lean'])('%s fires once for a posture that is held', (name) => {
  const { animation, repetitionCount } = MOVEMENTS[name];
  expect(runAnimation(name, changeSpeed(animation, 0.15), { noise: 0.003 }).repetitions).toHaveLength(
    repetitionCount,
  );
});

it.each<[DetectorName, string, Animation]>([
  ['jump', 'a heel raise', createAnimation(1000, { 0: {}, 500: createRaisedPosture(0.04) })],
  ['jump', 'a quick rise from a squat', changeSpeed(MOVEMENTS.squat.animation, 2)],
  ['jump', 'running in place', MOVEMENTS['run-in-place'].animation],
  ['duck', 'a slight bend of the knees', changeRange(MOVEMENTS.duck.animation, 0.3)],
  ['lean', 'a slight sway', changeRange(MOVEMENTS.lean.animation, 0.35)],
  [
    'side-step',
    'a sway of the hips',
    createAnimation(1500, { 0: { hip: [-0.07, 0.5, 0] }, 750: { hip: [0.07, 0.5, 0] } }),
  ],
])('%s ignores %s', (name, _description, animation) => {
  for (const poseRateHz of [10, 15, 30])
    expect(runAnimation(name, animation, { loopCount: 4, poseRateHz }).repetitions).toEqual([]);
});
