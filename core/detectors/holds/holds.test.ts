import { describe, expect, it } from 'vitest';

import { sampleAnimation } from '@/core/animation/animation';
import { setFeet, setHands } from '@/core/animation/keyframeHelpers';
import { MOVEMENTS } from '@/core/animation/movements/registry';
import { SUPINE_POSTURE } from '@/core/animation/movements/sitUp';
import { STANDING_POSTURE, type Posture } from '@/core/animation/posture';
import { KEYPOINT } from '@/core/pose/keypoints';
import { changePostures, runAnimation, runDetector } from '@/dev/testing/detectorRuns';
import { createFrames, createPose, setScores } from '@/dev/testing/syntheticMotion';

import type { DetectorName } from '../registry';
import type { RejectionReason } from '../types';
import { createFaultReporter } from './faultReporter';

const HOLD_NAMES: DetectorName[] = ['plank', 'wall-sit', 'tree-pose', 'overhead-reach'];

describe.each(HOLD_NAMES)('%s', (name) => {
  const heldPose = createPose(MOVEMENTS[name].animation.keyframes[0].posture);
  const hiddenLegsPose = setScores(heldPose, KEYPOINT.leftKnee, 0.1);
  const runInterruptedHold = (interruptionMs: number) =>
    runDetector(
      name,
      createFrames(10_200, (timeMs) => [
        timeMs > 3300 && timeMs < 3300 + interruptionMs ? hiddenLegsPose : heldPose,
      ]),
    );

  it('loses no time to a 250 ms interruption', () => {
    const { repetitions, rejectionReasons } = runInterruptedHold(250);
    expect(repetitions).toHaveLength(10);
    expect(rejectionReasons).toEqual([]);
  });

  it('stops during a 3.5 s interruption, names its cause and resumes', () => {
    const { repetitions, rejectionReasons } = runInterruptedHold(3500);
    expect(repetitions).toHaveLength(6);
    expect(rejectionReasons).toEqual(['stayInView']);
  });

  it.each<DetectorName>(['squat', 'push-up', 'high-knees', 'jumping-jack', 'sit-up'])(
    'counts no time during %s',
    (exerciseName) => {
      const { animation } = MOVEMENTS[exerciseName];
      const frames = createFrames(8000, (timeMs) => [createPose(sampleAnimation(animation, timeMs))]);
      expect(runDetector(name, frames).repetitions).toEqual([]);
    },
  );
});

it.each<[DetectorName, RejectionReason, Partial<Posture>]>([
  ['plank', 'getIntoPlank', STANDING_POSTURE],
  ['plank', 'hipsLower', { hip: [0, 0.3, -0.028], pitchDeg: 105, ...setHands(0, -0.22, 0.1) }],
  ['plank', 'hipsHigher', { hip: [0, 0.06, 0.02], pitchDeg: 66 }],
  ['plank', 'straightenKnees', setFeet(0.05, 0.15, -0.39)],
  ['wall-sit', 'goLower', { hip: [0, 0.45, -0.12] }],
  ['wall-sit', 'hipsHigher', { hip: [0, 0.15, -0.12] }],
  ['wall-sit', 'straightenBack', { pitchDeg: 40 }],
  ['wall-sit', 'standUp', SUPINE_POSTURE],
  ['tree-pose', 'liftFoot', STANDING_POSTURE],
  ['tree-pose', 'kneeOut', { yawDeg: 0, twistDeg: 0, rightFoot: [0.05, 0.2, 0] }],
  ['overhead-reach', 'armsHigher', setHands(0.3, 0.1, 0)],
])('%s reports %s and counts nothing', (name, reason, overrides) => {
  const animation = changePostures(MOVEMENTS[name].animation, () => overrides);
  expect(runAnimation(name, animation)).toEqual({ repetitions: [], rejectionReasons: [reason] });
});

it('reports a lasting fault after 1 s and then every 4 s', () => {
  const reportFault = createFaultReporter();
  const events = Array.from({ length: 100 }, (_, index) => reportFault('goLower', index * 100)).flat();
  expect(events.map(({ timestampMs }) => timestampMs)).toEqual([1000, 5000, 9000]);
});
