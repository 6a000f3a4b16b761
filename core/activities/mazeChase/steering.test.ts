import { describe, expect, it } from 'vitest';

import { createAnimation, mirrorAnimation, type Animation } from '@/core/animation/animation';
import { MOVEMENTS } from '@/core/animation/movements/registry';
import type { Posture } from '@/core/animation/posture';
import { KEYPOINT } from '@/core/pose/keypoints';
import { changePoses, createAnimationFrames } from '@/dev/testing/detectorRuns';
import { readSteeringDirections } from '@/dev/testing/readSteeringDirections';

import { DIRECTIONS, type Direction } from './maze';
import { STEERING_POSTURES } from './steeringPostures';

const holdPosture = (posture: Partial<Posture>) =>
  createAnimation(3000, { 0: {}, 300: {}, 700: posture, 2600: posture });

describe.each([10, 15, 30, 60])('at %i poses per second', (poseRateHz) => {
  const readDirections = (animation: Animation, bodyHeight = 0.6) =>
    readSteeringDirections(
      createAnimationFrames(animation, { poseRateHz, noise: 0.002, placement: { bodyHeight } }),
    );

  it.each(DIRECTIONS)('reads a held %s once, for a child and an adult', (direction) => {
    expect(readDirections(holdPosture(STEERING_POSTURES[direction]), 0.35)).toEqual([direction]);
    expect(readDirections(holdPosture(STEERING_POSTURES[direction]), 0.8)).toEqual([direction]);
  });

  it.each<[string, Animation, Direction[]]>([
    ['a jump, with its dip and landing', MOVEMENTS.jump.animation, ['up']],
    ['one raised arm', holdPosture({ rightHand: [0.03, 0.32, 0] }), ['up']],
    ['a step to the right and back', MOVEMENTS['side-step'].animation, ['right']],
    ['a step to the left and back', mirrorAnimation(MOVEMENTS['side-step'].animation), ['left']],
    ['side bends with an arm overhead', MOVEMENTS['side-bend'].animation, ['right', 'left']],
    ['standing', holdPosture({}), []],
    ['a slight sway', holdPosture({ rollDeg: 6 }), []],
    ['a hand at the face', holdPosture({ rightHand: [-0.06, 0.08, 0.1] }), []],
  ])('reads %s', (_description, animation, expectedDirections) => {
    expect(readDirections(animation)).toEqual(expectedDirections);
  });

  it('needs no neutral stance between two directions', () => {
    const { left, right, up, down } = STEERING_POSTURES;
    const animation = createAnimation(4400, {
      0: {},
      600: left,
      1000: left,
      1400: up,
      1800: up,
      2200: right,
      2600: right,
      3000: down,
      3800: down,
    });
    expect(readDirections(animation)).toEqual(['left', 'up', 'right', 'down']);
  });
});

it('reads raised arms whose hands are outside the image', () => {
  const frames = changePoses(createAnimationFrames(holdPosture(STEERING_POSTURES.up)), (pose) =>
    pose.map((keypoint, index) =>
      index === KEYPOINT.leftWrist || index === KEYPOINT.rightWrist ? { ...keypoint, score: 0 } : keypoint,
    ),
  );
  expect(readSteeringDirections(frames)).toEqual(['up']);
});
