import { describe, expect, it } from 'vitest';

import { MOVEMENTS } from '@/core/animation/movements/registry';
import { SUPINE_POSTURE } from '@/core/animation/movements/sitUp';
import { createPosture, STANDING_POSTURE } from '@/core/animation/posture';
import type { Placement } from '@/core/animation/projectPosture';
import { ASPECT_RATIO, createPose, setScores } from '@/dev/testing/syntheticMotion';

import { getFramingHint, type FramingHint } from './framingHint';
import { KEYPOINT } from './keypoints';
import type { Framing } from './types';

const createStandingPose = (placement: Partial<Placement>) => createPose(STANDING_POSTURE, placement);
const createLyingPose = (placement?: Partial<Placement>) =>
  createPose(createPosture(SUPINE_POSTURE), placement);

describe('full-body framing', () => {
  it.each<[string, Partial<Placement>, FramingHint | null]>([
    ['an adult', {}, null],
    ['a child', { bodyHeight: 0.3 }, null],
    ['a body that nearly fills the image', { bodyHeight: 0.92, floorY: 0.98 }, null],
    ['a body in one half of the image', { x: 0.4 }, null],
    ['a distant body', { bodyHeight: 0.2 }, 'tooFar'],
    ['a body taller than the image', { bodyHeight: 1.1, floorY: 1.1 }, 'tooClose'],
    ['hips below the image', { bodyHeight: 2, floorY: 2.1 }, 'tooClose'],
    ['feet below the image', { floorY: 1.05 }, 'feetHidden'],
    ['a head above the image', { floorY: 0.55 }, 'headHidden'],
    ['a body at the left edge', { x: 0.04 }, 'offCenter'],
    ['a body at the right edge', { x: ASPECT_RATIO - 0.04 }, 'offCenter'],
  ])('judges %s', (_description, placement, expectedHint) => {
    expect(getFramingHint(createStandingPose(placement), ASPECT_RATIO, 'full-body')).toBe(expectedHint);
  });

  it('accepts a large body in a portrait image', () => {
    expect(
      getFramingHint(createStandingPose({ x: 9 / 32, bodyHeight: 0.85 }), 9 / 16, 'full-body'),
    ).toBeNull();
  });

  it.each([
    [0.8, 'feetHidden'],
    [1.1, 'tooClose'],
  ])(
    'refuses ankles at y = 1.15 with a score of 0.99, for a body of height %f',
    (bodyHeight, expectedHint) => {
      const pose = setScores(createStandingPose({ bodyHeight, floorY: 1.15 + 0.04 * bodyHeight }), 0, 0.99);
      expect(pose[KEYPOINT.leftAnkle].y).toBeCloseTo(1.15);
      expect(getFramingHint(pose, ASPECT_RATIO, 'full-body')).toBe(expectedHint);
    },
  );

  it('needs one confident ankle', () => {
    expect(getFramingHint(setScores(createPose(), KEYPOINT.leftAnkle, 0.2), ASPECT_RATIO, 'full-body')).toBe(
      'feetHidden',
    );
    expect(
      getFramingHint(setScores(createPose(), KEYPOINT.rightAnkle, 0.2), ASPECT_RATIO, 'full-body'),
    ).toBeNull();
  });

  it('takes no lying body for a player', () => {
    expect(getFramingHint(createLyingPose(), ASPECT_RATIO, 'full-body')).toBe('nobody');
  });
});

it.each<[Partial<Placement>, FramingHint | null]>([
  [{ bodyHeight: 1.2, floorY: 1.35 }, null],
  [{ bodyHeight: 2, floorY: 2.1 }, 'tooClose'],
  [{ bodyHeight: 1.2, floorY: 1.1 }, 'headHidden'],
  [{ bodyHeight: 0.2 }, 'tooFar'],
])('judges upper-body framing at %o as %s', (placement, expectedHint) => {
  expect(getFramingHint(createStandingPose(placement), ASPECT_RATIO, 'upper-body')).toBe(expectedHint);
});

describe('floor framing', () => {
  it.each(['sit-up', 'push-up', 'plank', 'glute-bridge', 'leg-raise', 'sit-and-reach'] as const)(
    'accepts the starting position of %s',
    (name) => {
      const pose = createPose(MOVEMENTS[name].animation.keyframes[0].posture);
      expect(getFramingHint(pose, ASPECT_RATIO, 'floor')).toBeNull();
    },
  );

  it.each([
    ['lieDown', createPose()],
    ['offCenter', createLyingPose({ x: 0.1 })],
    ['tooClose', createLyingPose({ bodyHeight: 2.4 })],
    ['tooFar', createLyingPose({ bodyHeight: 0.2 })],
  ])('reports %s', (expectedHint, pose) => {
    expect(getFramingHint(pose, ASPECT_RATIO, 'floor')).toBe(expectedHint);
  });
});

describe.each<Framing>(['full-body', 'upper-body', 'floor'])('%s framing', (framing) => {
  const pose = createPose();

  it.each([
    ['no pose', null],
    ['missing keypoints', pose.slice(0, 12)],
    ['NaN coordinates', pose.map((keypoint) => ({ ...keypoint, x: NaN }))],
    ['low scores', setScores(pose, 0, 0.2)],
    ['impossible proportions', [{ x: 0.1, y: 0.1, score: 1 }, ...pose.slice(1)]],
  ])('reports nobody for %s', (_description, invalidPose) => {
    expect(getFramingHint(invalidPose, ASPECT_RATIO, framing)).toBe('nobody');
  });
});
