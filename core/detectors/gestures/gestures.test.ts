import { describe, expect, it } from 'vitest';

import { createAnimation, mirrorAnimation, type Animation } from '@/core/animation/animation';
import { BUTT_KICK_ANIMATION } from '@/core/animation/exercises/standing';
import { setHands, turnAnimation } from '@/core/animation/keyframeHelpers';
import { ADDRESS_POSTURE } from '@/core/animation/movements/golfSwing';
import { BACKHAND_ANIMATION, OVERHEAD_ANIMATION } from '@/core/animation/movements/racketSwing';
import { MOVEMENTS } from '@/core/animation/movements/registry';
import { KEYPOINT } from '@/core/pose/keypoints';
import { createWalkingPosture } from '@/dev/testing/createWalkingPosture';
import {
  changePoses,
  changePostures,
  changeRange,
  changeSpeed,
  createAnimationFrames,
  REST_DURATION_MS,
  runAnimation,
  runDetector,
} from '@/dev/testing/detectorRuns';
import { createFrames, createPose } from '@/dev/testing/syntheticMotion';

import type { DetectorName } from '../registry';
import type { RacketStroke } from '../types';

const MAX_TIMING_ERROR_MS = 100;
const GESTURE_NAMES: DetectorName[] = [
  'racket-swing',
  'kick',
  'golf-swing',
  'golf-putt',
  'basketball-shot',
  'swim-freestyle',
  'punch',
];

const getAnimation = (name: DetectorName) => MOVEMENTS[name].animation;

describe.each<[string, DetectorName, Animation, number]>([
  ['forehand', 'racket-swing', getAnimation('racket-swing'), 850],
  ['backhand', 'racket-swing', BACKHAND_ANIMATION, 850],
  ['overhead', 'racket-swing', OVERHEAD_ANIMATION, 1100],
  ['kick', 'kick', getAnimation('kick'), 850],
  ['golf swing', 'golf-swing', getAnimation('golf-swing'), 1550],
  ['putt', 'golf-putt', getAnimation('golf-putt'), 1450],
  ['basketball shot', 'basketball-shot', getAnimation('basketball-shot'), 1100],
  ['punch', 'punch', getAnimation('punch'), 350],
])('%s', (_description, name, animation, decisiveTimeMs) => {
  it.each([30, 60])('fires within 100 ms of the decisive moment at %i poses per second', (poseRateHz) => {
    const [{ timestampMs }] = runAnimation(name, animation, { poseRateHz }).repetitions;
    expect(Math.abs(timestampMs - REST_DURATION_MS - decisiveTimeMs)).toBeLessThanOrEqual(
      MAX_TIMING_ERROR_MS,
    );
  });

  it('reports either side', () => {
    expect(runAnimation(name, animation).repetitions[0].side).toBe('right');
    expect(runAnimation(name, mirrorAnimation(animation)).repetitions[0].side).toBe('left');
  });

  it('reports a lower intensity for a smaller and slower movement', () => {
    const [gentle] = runAnimation(name, changeRange(changeSpeed(animation, 0.75), 0.9)).repetitions;
    const [full] = runAnimation(name, animation).repetitions;
    expect(gentle.intensity).toBeLessThan(full.intensity!);
  });
});

describe.each(GESTURE_NAMES)('%s', (name) => {
  it.each([10, 15, 30])('ignores a walk across the image at %i poses per second', (poseRateHz) => {
    const frames = createFrames(
      3500,
      (timeMs) => [createPose(createWalkingPosture(timeMs, 90), { x: 0.15 + timeMs / 2400 })],
      { poseRateHz },
    );
    expect(runDetector(name, frames).repetitions).toEqual([]);
  });

  it('ignores hands and feet that the model only guesses', () => {
    const hiddenIndices: number[] = [
      KEYPOINT.leftWrist,
      KEYPOINT.rightWrist,
      KEYPOINT.leftAnkle,
      KEYPOINT.rightAnkle,
    ];
    const frames = changePoses(createAnimationFrames(getAnimation(name)), (pose) =>
      pose.map((keypoint, index) => (hiddenIndices.includes(index) ? { ...keypoint, score: 0.1 } : keypoint)),
    );
    expect(runDetector(name, frames).repetitions).toEqual([]);
  });
});

it.each<[RacketStroke, Animation]>([
  ['forehand', getAnimation('racket-swing')],
  ['backhand', BACKHAND_ANIMATION],
  ['overhead', OVERHEAD_ANIMATION],
])('classifies each %s of either hand, without its backswing or recovery', (expectedStroke, animation) => {
  for (const variant of [animation, mirrorAnimation(animation)]) {
    const { repetitions } = runAnimation('racket-swing', variant, { loopCount: 3 });
    expect(repetitions.map(({ stroke }) => stroke)).toEqual(Array(3).fill(expectedStroke));
  }
});

describe.each([10, 15, 30, 60])('at %i poses per second, with noise', (poseRateHz) => {
  const options = { poseRateHz, loopCount: 20, noise: 0.003 };

  describe.each<[RacketStroke, Animation, number]>([
    ['forehand', getAnimation('racket-swing'), 850],
    ['backhand', BACKHAND_ANIMATION, 850],
    ['overhead', OVERHEAD_ANIMATION, 1100],
  ])('%s', (expectedStroke, animation, contactMs) => {
    it.each([0.8, 1.5])('is reported within 100 ms of each contact at %f times the speed', (speedFactor) => {
      const { repetitions } = runAnimation('racket-swing', changeSpeed(animation, speedFactor), options);
      expect(repetitions.map(({ stroke }) => stroke)).toEqual(Array(options.loopCount).fill(expectedStroke));
      repetitions.forEach(({ timestampMs }, index) => {
        const expectedMs = REST_DURATION_MS + (index * animation.durationMs + contactMs) / speedFactor;
        expect(Math.abs(timestampMs - expectedMs)).toBeLessThanOrEqual(MAX_TIMING_ERROR_MS);
      });
    });
  });

  it('finds at least 80% of short kicks straight at the camera', () => {
    const animation = changeRange(turnAnimation(getAnimation('kick'), 0), 0.8);
    const { repetitions } = runAnimation('kick', animation, options);
    expect(repetitions.length).toBeGreaterThanOrEqual(0.8 * options.loopCount);
    expect(repetitions.length).toBeLessThanOrEqual(options.loopCount);
  });
});

it.each([0, 45, 90, -90])('counts each kick once at a yaw of %i°, after its backswing', (yawDeg) => {
  const { repetitions } = runAnimation('kick', turnAnimation(getAnimation('kick'), yawDeg), { loopCount: 3 });
  expect(repetitions).toHaveLength(3);
  expect(repetitions[0].timestampMs - REST_DURATION_MS).toBeGreaterThanOrEqual(750);
});

it('takes no keypoint noise at address for a putt', () => {
  const address = createAnimation(120_000, { 0: ADDRESS_POSTURE });
  expect(runAnimation('golf-putt', address, { poseRateHz: 15, noise: 0.0075 }).repetitions).toEqual([]);
});

it.each<[DetectorName, string, Animation]>([
  ['racket-swing', 'a slow sweep of the arm', changeSpeed(getAnimation('racket-swing'), 0.2)],
  ['kick', 'running in place', getAnimation('run-in-place')],
  ['kick', 'running in place that faces the camera', turnAnimation(getAnimation('run-in-place'), 0)],
  ['kick', 'butt kicks', BUTT_KICK_ANIMATION],
  ['kick', 'a jump', getAnimation('jump')],
  ['kick', 'a side step', getAnimation('side-step')],
  ['golf-swing', 'a putt', getAnimation('golf-putt')],
  ['golf-swing', 'a one-handed swing', getAnimation('racket-swing')],
  ['golf-putt', 'a lean to aim', changePostures(getAnimation('lean'), () => setHands(-0.09, -0.3, 0.07))],
  [
    'basketball-shot',
    'aiming from the forehead',
    createAnimation(2000, { 0: {}, 600: setHands(-0.05, 0.12, 0.14), 1400: setHands(-0.05, 0.12, 0.14) }),
  ],
  ['swim-freestyle', 'jumping jacks', getAnimation('jumping-jack')],
  ['punch', 'jumping jacks', getAnimation('jumping-jack')],
])('%s ignores %s', (name, _description, animation) => {
  expect(runAnimation(name, animation, { loopCount: 3 }).repetitions).toEqual([]);
});
