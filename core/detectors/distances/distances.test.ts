import { describe, expect, it } from 'vitest';

import { sampleAnimation } from '@/core/animation/animation';
import { setFeet, turnAnimation } from '@/core/animation/keyframeHelpers';
import { JUMP_ANIMATION } from '@/core/animation/movements/jump';
import { LONG_JUMP_ANIMATION } from '@/core/animation/movements/longJump';
import { SIT_AND_REACH_ANIMATION } from '@/core/animation/movements/sitAndReach';
import type { Vector3 } from '@/core/animation/vector3';
import { COCO_KEYPOINT_COUNT, KEYPOINT } from '@/core/pose/keypoints';
import { createWalkingPosture } from '@/dev/testing/createWalkingPosture';
import {
  changePoses,
  changePostures,
  changeSpeed,
  createAnimationFrames,
  runAnimation,
  runDetector,
  type DetectorRun,
} from '@/dev/testing/detectorRuns';
import { createPerspectiveFrames, type Camera } from '@/dev/testing/perspectiveCamera';
import { addNoise } from '@/dev/testing/recordedMotion';
import { createFrames, createPose } from '@/dev/testing/syntheticMotion';

/** As fractions of stature. */
const FOOT_LENGTH = 0.152;
const HAND_LENGTH = 0.108;
const ANKLE_TO_SOLE = 0.039;

const LEVEL_CAMERA: Camera = { heightM: 0.9, distanceM: 3.5, pitchDeg: 0 };
const FLOOR_CAMERA: Camera = { heightM: 0.05, distanceM: 2.5, pitchDeg: 20 };
const CAMERAS: Camera[] = [
  LEVEL_CAMERA,
  FLOOR_CAMERA,
  { heightM: 0.05, distanceM: 3, pitchDeg: 15, offsetM: 0.4, verticalFieldOfViewDeg: 42 },
  { heightM: 0.05, distanceM: 3, pitchDeg: 25 },
  { heightM: 0.5, distanceM: 3, pitchDeg: 10, offsetM: -0.4 },
  { heightM: 1.2, distanceM: 4, pitchDeg: 5 },
];

function expectDistance({ repetitions }: DetectorRun, expectedCm: number, toleranceCm: number) {
  expect(repetitions).toHaveLength(1);
  expect(Math.abs(repetitions[0].distanceCm! - expectedCm)).toBeLessThanOrEqual(toleranceCm);
}

describe('long jump', () => {
  // The animation moves the ankles by one body height.
  const frames = createAnimationFrames(LONG_JUMP_ANIMATION, { placement: { bodyHeight: 1 } });

  it.each([110, 170, 190])('measures from toe to heel for a stature of %i cm', (heightCm) => {
    expectDistance(runDetector('long-jump', frames, heightCm), (1 - FOOT_LENGTH) * heightCm, 2);
  });

  it.each([
    ['without heels and toes', []],
    ['with heels and toes inside the shoe, where the model places them', [0, 0, 0.1, 0.1]],
  ])('measures the same %s', (_description, footOffsets) => {
    const changedFrames = changePoses(frames, (pose) => {
      const ankle = pose[KEYPOINT.leftAnkle];
      const footKeypoints = footOffsets.map((offset) => ({ ...ankle, x: ankle.x + offset }));
      return [...pose.slice(0, COCO_KEYPOINT_COUNT), ...footKeypoints];
    });
    expectDistance(runDetector('long-jump', changedFrames), (1 - FOOT_LENGTH) * 170, 2);
  });

  it('measures in the other direction, with noise, at 10 poses per second', () => {
    const noisyFrames = createAnimationFrames(turnAnimation(LONG_JUMP_ANIMATION, -90), {
      poseRateHz: 10,
      noise: 0.003,
    });
    expectDistance(runDetector('long-jump', noisyFrames), (1 - FOOT_LENGTH) * 170, 3);
  });

  it('measures a shorter jump', () => {
    const shortenTravel = ([x, y, z]: Vector3): Vector3 => [x, y, 0.6 * z];
    const animation = changePostures(LONG_JUMP_ANIMATION, ({ hip, leftFoot, rightFoot }) => ({
      hip: shortenTravel(hip),
      leftFoot: shortenTravel(leftFoot),
      rightFoot: shortenTravel(rightFoot),
    }));
    expectDistance(runDetector('long-jump', createAnimationFrames(animation)), (0.6 - FOOT_LENGTH) * 170, 2);
  });

  it.each(CAMERAS)(
    'measures within 3 percent from a height of $heightM m at a pitch of $pitchDeg°',
    (camera) => {
      const expectedCm = (1 - FOOT_LENGTH) * 170;
      for (const yawDeg of [90, -90]) {
        const tiltedFrames = createPerspectiveFrames(turnAnimation(LONG_JUMP_ANIMATION, yawDeg), camera);
        expectDistance(
          runDetector('long-jump', addNoise(tiltedFrames, 0.003, 1)),
          expectedCm,
          0.03 * expectedCm,
        );
      }
    },
  );

  it('corrects the tilt although the knees are misplaced in every eighth pose', () => {
    const faultyFrames = changePoses(
      createPerspectiveFrames(LONG_JUMP_ANIMATION, FLOOR_CAMERA),
      (pose, index) =>
        index % 8 === 0
          ? pose
              .with(KEYPOINT.leftKnee, pose[KEYPOINT.leftHip])
              .with(KEYPOINT.rightKnee, pose[KEYPOINT.rightHip])
          : pose,
    );
    expectDistance(runDetector('long-jump', faultyFrames), (1 - FOOT_LENGTH) * 170, 4);
  });

  it.each(['leftFoot', 'rightFoot'] as const)('measures to the heel of a %s that lands behind', (foot) => {
    const stagger = 0.12;
    const animation = changePostures(LONG_JUMP_ANIMATION, ({ [foot]: [x, y, z] }) => ({
      [foot]: [x, y, Math.min(z, 0.5 - stagger)],
    }));
    for (const camera of [LEVEL_CAMERA, FLOOR_CAMERA]) {
      expectDistance(
        runDetector('long-jump', createPerspectiveFrames(animation, camera)),
        (1 - FOOT_LENGTH - stagger) * 170,
        4,
      );
    }
  });

  it('subtracts no stagger for a landing with a twisted trunk', () => {
    const animation = changePostures(LONG_JUMP_ANIMATION, ({ hip: [, , z] }) => ({
      twistDeg: z > 0 ? 30 : 0,
    }));
    expectDistance(runAnimation('long-jump', animation), (1 - FOOT_LENGTH) * 170, 2);
  });

  it.each([
    ['turnSideways', turnAnimation(LONG_JUMP_ANIMATION, 20)],
    ['jumpForward', turnAnimation(JUMP_ANIMATION, 90)],
    [
      'feetTogether',
      changePostures(LONG_JUMP_ANIMATION, ({ hip: [, y, z] }) =>
        y > 0.55 ? { leftFoot: [-0.06, 0.27, z - 0.25], rightFoot: [0.06, 0.27, z + 0.25] } : {},
      ),
    ],
  ])('rejects an invalid jump with %s', (reason, animation) => {
    expect(runAnimation('long-jump', animation)).toEqual({ repetitions: [], rejectionReasons: [reason] });
  });

  it('rejects a jump whose landing is not seen', () => {
    const visibleFrames = frames.filter(({ timestampMs }) => timestampMs < 2300 || timestampMs > 3300);
    expect(runDetector('long-jump', visibleFrames)).toEqual({
      repetitions: [],
      rejectionReasons: ['stayInView'],
    });
  });

  it('emits nothing for a walk', () => {
    const walkFrames = createFrames(4500, (timeMs) => {
      const walkMs = Math.min(3000, Math.max(0, timeMs - 700));
      return [createPose(createWalkingPosture(walkMs, 90), { x: 0.2 + walkMs / 2400 })];
    });
    expect(runDetector('long-jump', walkFrames)).toEqual({ repetitions: [], rejectionReasons: [] });
  });
});

describe('sit and reach', () => {
  const createReach = (reachPitchDeg: number) =>
    changePostures(SIT_AND_REACH_ANIMATION, ({ pitchDeg }) =>
      pitchDeg > 0 ? { pitchDeg: reachPitchDeg } : {},
    );

  it.each([
    [10, -1],
    [38, 1],
    [60, 1],
  ])('measures the fingertips past the soles at a trunk pitch of %i°', (pitchDeg, expectedSign) => {
    const animation = createReach(pitchDeg);
    const pose = createPose(sampleAnimation(animation, 3000), { bodyHeight: 170 });
    const expectedCm =
      pose[KEYPOINT.leftWrist].x - pose[KEYPOINT.leftAnkle].x + (HAND_LENGTH - ANKLE_TO_SOLE) * 170;
    expect(Math.sign(expectedCm)).toBe(expectedSign);
    expectDistance(runAnimation('sit-and-reach', animation), expectedCm, 1.5);
    expectDistance(
      runAnimation('sit-and-reach', turnAnimation(animation, -90), { noise: 0.003 }),
      expectedCm,
      2,
    );
  });

  it.each(CAMERAS)(
    'changes by at most 3 cm from a height of $heightM m at a pitch of $pitchDeg°',
    (camera) => {
      const [{ distanceCm }] = runAnimation('sit-and-reach', SIT_AND_REACH_ANIMATION).repetitions;
      expectDistance(
        runDetector('sit-and-reach', createPerspectiveFrames(SIT_AND_REACH_ANIMATION, camera)),
        distanceCm!,
        3,
      );
    },
  );

  it('measures a long hold once', () => {
    expect(runAnimation('sit-and-reach', changeSpeed(SIT_AND_REACH_ANIMATION, 0.3)).repetitions).toHaveLength(
      1,
    );
  });

  it('measures no reach that is held for under 2 s', () => {
    expect(
      runAnimation('sit-and-reach', changeSpeed(SIT_AND_REACH_ANIMATION, 2), { loopCount: 3 }).repetitions,
    ).toEqual([]);
  });

  it.each([
    ['straightenKnees', changePostures(SIT_AND_REACH_ANIMATION, () => setFeet(0.06, 0.05, 0.2))],
    ['turnSideways', turnAnimation(SIT_AND_REACH_ANIMATION, 45)],
  ])('rejects an invalid reach with %s', (reason, animation) => {
    expect(runAnimation('sit-and-reach', animation)).toEqual({ repetitions: [], rejectionReasons: [reason] });
  });
});
