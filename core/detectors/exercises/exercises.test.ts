import { describe, expect, it } from 'vitest';

import { createAnimation, sampleAnimation, type Animation } from '@/core/animation/animation';
import { setFeet, setHands, turnAnimation } from '@/core/animation/keyframeHelpers';
import { MOVEMENTS } from '@/core/animation/movements/registry';
import { SUPINE_POSTURE } from '@/core/animation/movements/sitUp';
import { SQUAT_POSTURE } from '@/core/animation/movements/squat';
import { ANKLE_HEIGHT, createPosture, type Posture } from '@/core/animation/posture';
import { PROPORTIONS } from '@/core/animation/projectPosture';
import { toDegrees, toRadians } from '@/core/math/geometry';
import { getFraction, interpolate } from '@/core/math/scalar';
import {
  changePoses,
  changePostures,
  changeRange,
  changeSpeed,
  createAnimationFrames,
  runAnimation,
  runDetector,
} from '@/dev/testing/detectorRuns';
import { createWalkingPosture } from '@/dev/testing/createWalkingPosture';
import { createFrames, createPose } from '@/dev/testing/syntheticMotion';

import type { DetectorName } from '../registry';
import type { RejectionReason } from '../types';
import { SQUAT_THIGH_DROP } from './squat';

const EXERCISE_NAMES: DetectorName[] = [
  'jumping-jack',
  'squat',
  'squat-jump',
  'sit-up',
  'push-up',
  'high-knees',
  'run-in-place',
  'lunge',
  'toe-touch',
  'knee-to-elbow',
  'glute-bridge',
  'side-bend',
  'leg-raise',
];

/** By detector, the other exercises that contain its whole movement. */
const CONTAINING_EXERCISES: Partial<Record<DetectorName, DetectorName[]>> = {
  squat: ['squat-jump'],
  'high-knees': ['knee-to-elbow'],
  'run-in-place': ['high-knees'],
};

const getAnimation = (name: DetectorName) => MOVEMENTS[name].animation;

describe.each(EXERCISE_NAMES)('%s', (name) => {
  it('counts no other exercise', () => {
    const countedNames = EXERCISE_NAMES.filter(
      (other) =>
        other !== name && runAnimation(name, getAnimation(other), { loopCount: 4 }).repetitions.length > 0,
    );
    expect(countedNames).toEqual(CONTAINING_EXERCISES[name] ?? []);
  });

  it.each([0.6, 1.5])('counts at %f times the usual speed', (speedFactor) => {
    const { repetitions } = runAnimation(name, changeSpeed(getAnimation(name), speedFactor), {
      loopCount: 4,
    });
    expect(repetitions).toHaveLength(4 * MOVEMENTS[name].repetitionCount);
  });

  it('counts no walk across the image', () => {
    const frames = createFrames(3500, (timeMs) => [
      createPose(createWalkingPosture(timeMs, 90), { x: 0.15 + timeMs / 2400 }),
    ]);
    expect(runDetector(name, frames).repetitions).toEqual([]);
  });

  it('counts no walk away from the phone', () => {
    const frames = createFrames(2500, (timeMs) => {
      const bodyHeight = 1.8 / (1.3 + (0.9 * timeMs) / 1000);
      return [createPose(createWalkingPosture(timeMs, 180), { bodyHeight, floorY: 0.6 + bodyHeight / 2 })];
    });
    expect(runDetector(name, frames).repetitions).toEqual([]);
  });
});

describe('rejections', () => {
  it.each<[DetectorName, number, RejectionReason]>([
    ['squat', 0.49, 'goLower'],
    ['push-up', 0.42, 'goLower'],
    ['sit-up', 0.45, 'goHigher'],
    ['jumping-jack', 0.52, 'armsHigher'],
    ['high-knees', 0.45, 'kneesHigher'],
    ['toe-touch', 0.53, 'reachFurther'],
    ['glute-bridge', 0.45, 'hipsHigher'],
    ['side-bend', 0.57, 'bendFurther'],
    ['leg-raise', 0.55, 'legsHigher'],
  ])('rejects %s at %f of its range with %s', (name, fraction, reason) => {
    expect(runAnimation(name, changeRange(getAnimation(name), fraction))).toEqual({
      repetitions: [],
      rejectionReasons: Array(MOVEMENTS[name].repetitionCount).fill(reason),
    });
  });

  const changeForm = (name: DetectorName, getOverrides: (posture: Posture) => Partial<Posture>) =>
    changePostures(getAnimation(name), getOverrides);

  it.each<[DetectorName, RejectionReason, Animation]>([
    ['jumping-jack', 'feetWider', changeForm('jumping-jack', () => setFeet(0.06, ANKLE_HEIGHT, 0))],
    ['squat', 'feetSideBySide', getAnimation('lunge')],
    ['squat-jump', 'jumpUp', getAnimation('squat')],
    ['lunge', 'stepForward', getAnimation('squat')],
    ['lunge', 'goLower', changeForm('lunge', ({ hip: [x, y, z] }) => ({ hip: [x, Math.max(y, 0.43), z] }))],
    [
      'knee-to-elbow',
      'elbowToKnee',
      changeForm('knee-to-elbow', () => ({ ...setHands(0, 0.3, 0), twistDeg: 0 })),
    ],
    ['knee-to-elbow', 'faceCamera', turnAnimation(getAnimation('knee-to-elbow'), 90)],
    [
      'toe-touch',
      'straightenKnees',
      createAnimation(2400, { 0: {}, 1200: { hip: [0, 0.3, -0.14], pitchDeg: 75 } }),
    ],
    [
      'leg-raise',
      'straightenKnees',
      createAnimation(2400, { 0: SUPINE_POSTURE, 1200: { ...SUPINE_POSTURE, ...setFeet(0.05, 0.36, 0.1) } }),
    ],
    [
      'push-up',
      'straightenBody',
      changeForm('push-up', ({ pitchDeg }) => ({
        hip: [0, 0.36, -0.065],
        pitchDeg: 95 + 2.3 * (pitchDeg - 71),
      })),
    ],
  ])('rejects a %s in bad form with %s', (name, reason, animation) => {
    const { repetitions, rejectionReasons } = runAnimation(name, animation, { loopCount: 2 });
    expect(repetitions).toEqual([]);
    expect([...new Set(rejectionReasons)]).toEqual([reason]);
  });
});

describe('squat', () => {
  it('counts once when the knee angle wavers by 3° around the threshold for 2 s', () => {
    const thresholdDeg = 2 * toDegrees(Math.asin(SQUAT_THIGH_DROP / PROPORTIONS.legSegment));
    const frames = createFrames(5000, (timeMs) => {
      const depth = Math.min(getFraction(timeMs, 500, 1300), getFraction(timeMs, 4100, 3300));
      const kneeAngleDeg = interpolate(178, thresholdDeg + 3 * Math.sin(timeMs / 50), depth);
      const legLength = 2 * PROPORTIONS.legSegment * Math.sin(toRadians(kneeAngleDeg / 2));
      return [createPose(createPosture({ yawDeg: 90, hip: [0, ANKLE_HEIGHT + legLength, 0] }))];
    });
    const { repetitions, rejectionReasons } = runDetector('squat', frames);
    expect(repetitions).toHaveLength(1);
    expect(rejectionReasons).toEqual([]);
  });

  it('counts nothing for standing up from a crouch', () => {
    const frames = createFrames(1000, (timeMs) => [
      createPose(sampleAnimation(getAnimation('squat'), 1100 + timeMs)),
    ]);
    expect(runDetector('squat', frames).repetitions).toEqual([]);
  });
});

it.each<DetectorName>(['squat', 'sit-up', 'push-up', 'knee-to-elbow'])(
  '%s keeps its count when every seventh pose jumps to the starting position',
  (name) => {
    const frames = createAnimationFrames(getAnimation(name), { loopCount: 4 });
    const faultyFrames = changePoses(frames, (pose, index) => (index % 7 === 0 ? frames[0].poses[0] : pose));
    expect(runDetector(name, faultyFrames).repetitions).toHaveLength(4 * MOVEMENTS[name].repetitionCount);
  },
);

it.each<DetectorName>(['sit-up', 'squat', 'glute-bridge', 'leg-raise', 'push-up'])(
  '%s counts nothing for lying down',
  (name) => {
    const lyingDown = createAnimation(9000, {
      0: { yawDeg: 90 },
      1000: { ...SQUAT_POSTURE, yawDeg: 90 },
      2000: { ...SUPINE_POSTURE, pitchDeg: 0 },
      3500: SUPINE_POSTURE,
      6000: SUPINE_POSTURE,
    });
    const frames = createFrames(6000, (timeMs) => [createPose(sampleAnimation(lyingDown, timeMs))]);
    expect(runDetector(name, frames).repetitions).toEqual([]);
  },
);

describe.each<DetectorName>(['squat', 'squat-jump', 'high-knees', 'run-in-place', 'lunge', 'toe-touch'])(
  '%s from any side',
  (name) => {
    it.each([0, 45, 90, 180, -90])('counts at a yaw of %i°', (yawDeg) => {
      const { repetitions } = runAnimation(name, turnAnimation(getAnimation(name), yawDeg), { loopCount: 3 });
      expect(repetitions).toHaveLength(3 * MOVEMENTS[name].repetitionCount);
    });
  },
);

it.each<DetectorName>(['high-knees', 'run-in-place', 'lunge', 'knee-to-elbow', 'side-bend'])(
  '%s reports the side of each repetition',
  (name) => {
    const { repetitions } = runAnimation(name, getAnimation(name), { loopCount: 2 });
    expect(repetitions.map(({ side }) => side)).toEqual(['right', 'left', 'right', 'left']);
  },
);
