import { sampleAnimation, type Animation } from '@/core/animation/animation';
import { interpolatePosture, type Posture } from '@/core/animation/posture';
import type { Placement } from '@/core/animation/projectPosture';
import { DETECTORS, type DetectorName } from '@/core/detectors/registry';
import type { RejectionReason, RepetitionEvent } from '@/core/detectors/types';
import { clamp } from '@/core/math/scalar';
import { createPlayerAssigner } from '@/core/pose/playerAssigner';
import type { Pose, PoseFrame } from '@/core/pose/types';

import { ASPECT_RATIO, createFrames, createPose, type FrameOptions } from './syntheticMotion';

export interface AnimationOptions extends FrameOptions {
  loopCount?: number;
  placement?: Partial<Placement>;
}

export interface DetectorRun {
  repetitions: RepetitionEvent[];
  rejectionReasons: RejectionReason[];
}

/** The first posture is held for this long before and after the loops; twice this is under a hold's second. */
export const REST_DURATION_MS = 400;

export function createAnimationFrames(
  animation: Animation,
  { loopCount = 1, placement, ...frameOptions }: AnimationOptions = {},
): PoseFrame[] {
  const movementMs = loopCount * animation.durationMs;
  const getPoses = (timeMs: number): Pose[] => {
    const animationTimeMs = clamp(timeMs - REST_DURATION_MS, 0, movementMs);
    return [createPose(sampleAnimation(animation, animationTimeMs), placement)];
  };
  return createFrames(movementMs + 2 * REST_DURATION_MS, getPoses, frameOptions);
}

/** Passes `frames` through player assignment and the detector `name`. */
export function runDetector(name: DetectorName, frames: readonly PoseFrame[], heightCm = 170): DetectorRun {
  const assigner = createPlayerAssigner(1);
  const detector = DETECTORS[name]({ heightCm });
  const events = frames.flatMap((frame) => {
    const [pose] = assigner.assignPlayers(frame, true);
    return pose ? detector.processPose(pose, frame.timestampMs) : [];
  });
  return {
    repetitions: events.filter((event) => event.type === 'repetition'),
    rejectionReasons: events.flatMap((event) => (event.type === 'rejection' ? event.reason : [])),
  };
}

export function runAnimation(
  name: DetectorName,
  animation: Animation,
  options?: AnimationOptions,
): DetectorRun {
  return runDetector(name, createAnimationFrames(animation, options));
}

export function changeSpeed(animation: Animation, speedFactor: number): Animation {
  const keyframes = animation.keyframes.map(({ timeMs, posture }) => ({
    timeMs: timeMs / speedFactor,
    posture,
  }));
  return { ...animation, durationMs: animation.durationMs / speedFactor, keyframes };
}

export function changePostures(
  animation: Animation,
  getOverrides: (posture: Posture) => Partial<Posture>,
): Animation {
  const keyframes = animation.keyframes.map(({ timeMs, posture }) => ({
    timeMs,
    posture: { ...posture, ...getOverrides(posture) },
  }));
  return { ...animation, keyframes };
}

/** Returns `animation` with `fraction` of its range of movement from the first posture. */
export function changeRange(animation: Animation, fraction: number): Animation {
  return changePostures(animation, (posture) =>
    interpolatePosture(animation.keyframes[0].posture, posture, fraction),
  );
}

export function changePoses(
  frames: readonly PoseFrame[],
  changePose: (pose: Pose, frameIndex: number) => Pose,
): PoseFrame[] {
  return frames.map((frame, index) => ({
    ...frame,
    poses: frame.poses.map((pose) => changePose(pose, index)),
  }));
}

/** Flips the image horizontally; each keypoint keeps its side of the body. */
export function reflectPose(pose: Pose): Pose {
  return pose.map((keypoint) => ({ ...keypoint, x: ASPECT_RATIO - keypoint.x }));
}
