import {
  ANKLE_HEIGHT,
  createPosture,
  HIP_HEIGHT,
  STANDING_POSTURE,
  type Posture,
} from '@/core/animation/posture';
import { projectPosture, type Placement } from '@/core/animation/projectPosture';
import { GRAVITY } from '@/core/detectors/gravity';
import { createRandom } from '@/core/math/random';
import type { Pose, PoseFrame } from '@/core/pose/types';

export interface FrameOptions {
  poseRateHz?: number;
  /** The largest error of a coordinate, in image heights. */
  noise?: number;
}

export interface JumpSeries {
  count: number;
  /** The rise of the feet, in body heights. */
  height: number;
  periodMs?: number;
  startMs?: number;
}

export const ASPECT_RATIO = 16 / 9;
export const CENTER_X = ASPECT_RATIO / 2;
/** Each frame interval varies by this fraction. */
const INTERVAL_JITTER = 0.15;

export function createPose(posture = STANDING_POSTURE, placement: Partial<Placement> = {}): Pose {
  return projectPosture(posture, { x: CENTER_X, floorY: 0.9, bodyHeight: 0.6, ...placement });
}

/** Samples `getPoses` at slightly irregular intervals, as a camera pipeline does. */
export function createFrames(
  durationMs: number,
  getPoses: (timeMs: number, frameIndex: number) => Pose[],
  { poseRateHz = 30, noise = 0 }: FrameOptions = {},
): PoseFrame[] {
  const random = createRandom(poseRateHz);
  const addNoise = (value: number): number => value + random.getNumber(-noise, noise);
  const frames: PoseFrame[] = [];
  for (let timestampMs = 0; timestampMs <= durationMs;) {
    const poses = getPoses(timestampMs, frames.length).map((pose) =>
      pose.map(({ x, y, score }) => ({ x: addNoise(x), y: addNoise(y), score })),
    );
    frames.push({ timestampMs, aspectRatio: ASPECT_RATIO, poses });
    timestampMs += (1000 / poseRateHz) * random.getNumber(1 - INTERVAL_JITTER, 1 + INTERVAL_JITTER);
  }
  return frames;
}

/** Returns a standing posture with the hips and each foot raised, in body heights. */
export function createRaisedPosture(
  hipRise: number,
  leftRise = Math.max(0, hipRise),
  rightRise = leftRise,
): Posture {
  return createPosture({
    hip: [0, HIP_HEIGHT + hipRise, 0],
    leftFoot: [-0.06, ANKLE_HEIGHT + leftRise, 0],
    rightFoot: [0.06, ANKLE_HEIGHT + rightRise, 0],
  });
}

/** Returns the hips' rise in ballistic jumps, negative while the knees bend between two of them. */
export function getJumpRise(
  timeMs: number,
  { count, height, periodMs = 500, startMs = 1000 }: JumpSeries,
): number {
  if (timeMs < startMs || timeMs >= startMs + count * periodMs) return 0;
  const flightMs = Math.min(2000 * Math.sqrt((2 * height) / GRAVITY), 0.75 * periodMs);
  const phaseMs = (timeMs - startMs) % periodMs;
  if (phaseMs < flightMs) return height * (1 - ((2 * phaseMs) / flightMs - 1) ** 2);
  return (-height / 2) * Math.sin((Math.PI * (phaseMs - flightMs)) / (periodMs - flightMs));
}

export function createJumpingPose(timeMs: number, series: JumpSeries, placement?: Partial<Placement>): Pose {
  return createPose(createRaisedPosture(getJumpRise(timeMs, series)), placement);
}

/** Returns `pose` with the score of each keypoint from `firstIndex` on replaced. */
export function setScores(pose: Pose, firstIndex: number, score: number): Pose {
  return pose.map((keypoint, index) => (index >= firstIndex ? { ...keypoint, score } : keypoint));
}
